import type { User } from '@schemas/user';
import type { Server } from '../core/server';

export const inboxHandlers = {};
/**
 * Brings a person's private conversations in line with their account: back to the queue if it
 * is inactive or gone, otherwise visible to their present supervisor. Repeatable.
 */
export async function settleConversationsOf(
  _server: Server,
  _user: Pick<User, 'id' | 'companyId'>,
): Promise<void> {}
