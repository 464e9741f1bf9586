import type { Attachment, Message } from './message';

export const CHANNELS = ['web', 'max', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export type ConversationStatus = 'unattended' | 'private' | 'closed';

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
  preview: {
    text: string;
    attachmentType: Attachment['type'] | null;
    authorType: Message['authorType'];
  };
  lastMessageAt: number;
  /** When the customer's oldest unanswered message arrived. */
  unansweredAt: number | null;
  unread: number;
  /** The most that the files of one reply may weigh, where the channel has its own limit. */
  maxReplyBytes: number | null;
}

/** `transferEvents/{id}`. Null stands for the queue. */
export interface TransferEvent {
  id: string;
  companyId: string;
  conversationId: string;
  fromUserId: string | null;
  toUserId: string | null;
  note: string;
  at: number;
}
