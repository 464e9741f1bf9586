import type { ChatParts } from '../chat-parts';

export const phoneChatParts: ChatParts = {};
