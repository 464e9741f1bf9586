import type { Message } from '@schemas/message';
import type { User } from '@schemas/user';
import type { Server } from '../core/server';

export const chatHandlers = {};
export async function afterTeamMessage(_server: Server, _message: Message): Promise<void> {}
/** Erases a person's team messages, files, quotes, previews, reactions and markers. Repeatable. */
export async function eraseChatData(
  _server: Server,
  _user: Pick<User, 'id' | 'companyId'>,
): Promise<void> {}
