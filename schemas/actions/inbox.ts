import { z } from 'zod';
import { cardSchema, MAX_CONTACTS } from '../customer';
import { idSchema, timeSchema } from '../document';
import { takes } from './action';

export const MAX_NOTE_LENGTH = 1000;

const conversation = z.strictObject({ conversationId: idSchema });
const shown = z.array(z.string().max(1000)).max(MAX_CONTACTS);

export const inboxActions = {
  'inbox.take': takes(conversation).returns(),
  'inbox.transfer': takes(
    conversation.extend({ toUserId: idSchema, note: z.string().trim().max(MAX_NOTE_LENGTH) }),
  ).returns(),
  /** `seenAt` is the `previewAt` on the agent's screen: a later question keeps it open. */
  'inbox.close': takes(conversation.extend({ seenAt: timeSchema })).returns(),
  'inbox.reopen': takes(conversation).returns(),
  'inbox.markRead': takes(conversation.extend({ seenAt: timeSchema })).returns(),

  /** Answers with the new customer's id. */
  'inbox.createCustomer': takes(cardSchema).returns<string>(),
  /** `before` is the card as the form showed it, so that a colleague's changes since then stay. */
  'inbox.editCustomer': takes(
    cardSchema.extend({
      customerId: idSchema,
      before: z.strictObject({ name: z.string().max(1000), phones: shown, emails: shown }),
    }),
  ).returns(),
  'inbox.mergeCustomers': takes(
    z.strictObject({ customerId: idSchema, duplicateId: idSchema }),
  ).returns(),
};
