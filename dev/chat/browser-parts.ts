import type { Backend } from '@/api-client/backend';
import type { Platform } from '@/platform';
import type { ChatParts } from '@/platform/chat-parts';
import type { Ports } from '../stack/addresses';

export function browserChatParts(
  _ports: Ports,
  _backend: Backend,
): ChatParts & Pick<Platform, 'media'> {
  return { media: null };
}
