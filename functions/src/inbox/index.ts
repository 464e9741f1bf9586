import type { inboxActions } from '@schemas/actions/inbox';
import type { Message } from '@schemas/message';
import type { User } from '@schemas/user';
import type { Handlers } from '../core/serve-actions';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { closeUploads } from '../media/open-uploads';
import { announce } from './announce';
import { claim, close, markRead, take, transfer } from './conversations';
import { mergeCustomers, saveCustomer } from './customers';
import { handOver } from './hand-over';
import { linkPendingCalls } from './link-calls';
import { noteReply } from './note-reply';

export { settleConversationsOf } from './settle';
export { conversationIdOf, readThread, receiveInThread } from './thread';

export const inboxHandlers: Handlers<typeof inboxActions, User> = {
  'inbox.take': ({ db }, user, { conversationId }) =>
    handOver(db, user, conversationId, take(user)),
  'inbox.reopen': ({ db }, user, { conversationId }) =>
    handOver(db, user, conversationId, claim(user)),
  'inbox.transfer': ({ db }, user, { conversationId, toUserId, note }) =>
    handOver(db, user, conversationId, transfer(user, toUserId, note)),
  'inbox.close': ({ db }, user, { conversationId, seenAt }) =>
    handOver(db, user, conversationId, close(user, seenAt)),
  'inbox.markRead': ({ db }, user, { conversationId, seenAt }) =>
    markRead(db, user, conversationId, seenAt),

  'inbox.createCustomer': ({ db }, { companyId }, card) => saveCustomer(db, companyId, card, null),
  async 'inbox.editCustomer'({ db }, { companyId }, { customerId, before, ...card }) {
    await saveCustomer(db, companyId, card, { customerId, before });
  },
  'inbox.mergeCustomers': ({ db }, { companyId }, { customerId, duplicateId }) =>
    mergeCustomers(db, companyId, customerId, duplicateId),
};

/** What the inbox does after any message of a client conversation is stored. Repeatable. */
export function followConversation(server: Server, message: Message): Promise<void> {
  return message.authorType === 'employee'
    ? settleAll([noteReply(server.db, message), closeUploads(server.db, message)])
    : announce(server, message);
}

/** Finishes what was left half done: linking a number's calls. */
export function sweepInbox(server: Server): Promise<void> {
  return linkPendingCalls(server.db);
}
