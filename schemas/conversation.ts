import type { Message, Preview, SystemEvent } from './message';

export const CHANNELS = ['web', 'max', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export const STATUSES = ['unattended', 'private', 'closed'] as const;
export type ConversationStatus = (typeof STATUSES)[number];

/** Stands in `viewers` for every employee of the company. */
export const EVERYONE = '*';

/** `clientConversations/{id}`: one customer on one channel. Written by the server alone. */
export interface ClientConversation {
  id: string;
  companyId: string;
  customerId: string;
  customerName: string;
  channel: Channel;
  /** Where replies go: the visitor's id, the MAX user's id or the e-mail address. */
  address: string;
  status: ConversationStatus;
  assigneeId: string | null;
  /** `[EVERYONE]`, or the assignee and their supervisor while it is private. */
  viewers: string[];
  /** The latest message of the customer or an employee. */
  preview: Preview & { messageId: string; authorType: Message['authorType'] };
  previewAt: number;
  /** Orders the list. A hand-over counts too, so that its receiver finds it on top. */
  lastMessageAt: number;
  /** The message with which it got its present status and assignee. */
  turn: { messageId: string; type: SystemEvent['type'] | 'queued' };
  /** When the customer's oldest unanswered message arrived. */
  unansweredAt: number | null;
  unread: number;
  /** The most that the files of one reply may weigh, where the channel has its own limit. */
  maxReplyBytes: number | null;
}

/** `transferEvents/{id}`, named like its system message. Null stands for the queue. */
export interface TransferEvent {
  id: string;
  companyId: string;
  conversationId: string;
  customerId: string;
  type: SystemEvent['type'];
  fromUserId: string | null;
  toUserId: string | null;
  note: string;
  at: number;
}
