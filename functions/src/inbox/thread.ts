import type { FieldValue, Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';
import { EVERYONE, type ClientConversation } from '@schemas/conversation';
import { emailSchema, MAX_NAME_LENGTH } from '@schemas/customer';
import { cutText } from '@schemas/cut-text';
import { FORMAT_VERSION } from '@schemas/document';
import type { Message } from '@schemas/message';
import { collection, one } from '../core/documents';
import { sha256 } from '../core/secrets';
import { ownerRef, setOwner, type Contact } from './contacts';
import { blankCustomer, readCustomer, writeCustomer, type CustomerFacts } from './customer-record';
import { conversationPreview } from './preview';

/** Who is writing, as their channel knows them. */
export type Identity = Pick<ClientConversation, 'companyId' | 'channel' | 'address'>;

/** Where an identity's messages belong. */
interface Thread {
  identity: Identity;
  conversationId: string;
  customerId: string;
  /** Null before the first message. */
  conversation: ClientConversation | null;
  /** Before the first message: the card that already lists this e-mail address. */
  card: CustomerFacts | null;
}

interface Arrival extends Pick<Message, 'text' | 'subject' | 'attachments'> {
  messageId: string;
  sentAt: Timestamp | FieldValue;
  /** Names a new customer. It never renames a known one. */
  name: string;
  claimedEmail?: string | null;
  maxReplyBytes: number | null;
}

function mailbox({ companyId, address }: Identity): Contact {
  return { companyId, kind: 'email', key: address.toLowerCase() };
}

/** An identity has one conversation for good, whichever card it is merged into. */
export function conversationIdOf(identity: Identity): string {
  const { companyId, channel, address } = identity;
  const key = channel === 'email' ? mailbox(identity).key : address;
  return sha256(JSON.stringify([companyId, channel, key])).slice(0, 32);
}

/** The reads of an ingest transaction. */
export async function readThread(
  db: Firestore,
  tx: Transaction,
  identity: Identity,
): Promise<Thread> {
  const conversationId = conversationIdOf(identity);
  const conversation = one(await tx.get(collection(db, 'clientConversations').doc(conversationId)));
  const isFirstMail = !conversation && identity.channel === 'email';
  const ownerId = isFirstMail && one(await tx.get(ownerRef(db, mailbox(identity))))?.customerId;
  const card = ownerId ? await readCustomer(db, tx, identity.companyId, ownerId) : null;
  const customerId = conversation?.customerId ?? card?.id ?? conversationId;
  return { identity, conversationId, customerId, conversation, card };
}

/** One line that cannot reverse the text around it. Empty if nothing of it would show. */
function asName(text: string): string {
  const line = text.replace(/\p{Bidi_Control}/gu, '').replace(/[\s\p{Cc}]+/gu, ' ');
  const name = cutText(line.trim(), MAX_NAME_LENGTH);
  return /[^ \p{Default_Ignorable_Code_Point}]/u.test(name) ? name : '';
}

/** Puts a new conversation on its customer's card, making the card if need be. Gives the name. */
function introduce(db: Firestore, tx: Transaction, thread: Thread, arrival: Arrival): string {
  const { companyId, channel, address } = thread.identity;
  const emails = channel === 'email' ? [mailbox(thread.identity).key] : [];
  const claimed = emailSchema().safeParse(arrival.claimedEmail).data;
  const card = thread.card ?? {
    ...blankCustomer(thread.customerId, companyId),
    name: asName(arrival.name) || asName(emails[0] ?? ''),
    emails,
    claimedEmails: claimed ? [claimed] : [],
  };
  const outline = { channel, address, assigneeId: null };
  const conversations = { ...card.conversations, [thread.conversationId]: outline };
  writeCustomer(db, tx, { ...card, conversations });
  if (channel === 'email') setOwner(db, tx, mailbox(thread.identity), card.id);
  return card.name;
}

/** The writes that a customer's message causes, apart from the message itself. */
export function receiveInThread(
  db: Firestore,
  tx: Transaction,
  thread: Thread,
  arrival: Arrival,
): void {
  const { conversation, customerId } = thread;
  const { messageId, sentAt, maxReplyBytes } = arrival;
  const ref = collection(db, 'clientConversations').doc(thread.conversationId);
  const latest = {
    preview: conversationPreview({ ...arrival, id: messageId, authorType: 'customer' }),
    previewAt: sentAt,
    lastMessageAt: sentAt,
    unread: (conversation?.unread ?? 0) + 1,
    maxReplyBytes,
  };
  const queued = {
    status: 'unattended' as const,
    assigneeId: null,
    viewers: [EVERYONE],
    turn: { messageId, type: 'queued' as const },
    unansweredAt: sentAt,
  };

  if (!conversation) {
    const { companyId, channel, address } = thread.identity;
    const customerName = introduce(db, tx, thread, arrival);
    const who = { companyId, channel, address, customerId, customerName };
    tx.set(ref, { v: FORMAT_VERSION, ...who, ...latest, ...queued });
  } else if (conversation.status === 'closed') {
    tx.update(ref, { ...latest, ...queued });
  } else {
    tx.update(ref, conversation.unansweredAt ? latest : { ...latest, unansweredAt: sentAt });
  }
}
