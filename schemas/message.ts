export const MAX_ATTACHMENT_BYTES = 50 * 1024 * 1024;

export interface Attachment {
  id: string;
  type: 'image' | 'video' | 'file';
  name: string;
  sizeBytes: number;
  /** Where the media store keeps it. Empty while a customer's file is not stored. */
  url: string;
}

export interface Reaction {
  emoji: string;
  userIds: string[];
}

export type SendState = 'pending' | 'sent' | 'failed';

/** What a system message tells. People are named by id, and the phone words it. */
export interface SystemEvent {
  type: 'taken' | 'transferred' | 'taken-over' | 'closed' | 'reopened' | 'released';
  fromUserId: string | null;
  toUserId: string | null;
}

/** How far an employee's reply has come on its way to the customer. */
export interface Delivery {
  state: 'queued' | 'sending' | 'delivered' | 'failed' | 'unconfirmed';
  reason: 'not-configured' | 'unreachable' | 'refused' | 'too-large' | 'blocked' | 'bounced' | null;
}

/** `messages/{id}`. An employee creates their own; the optional fields are the server's. */
export interface Message {
  id: string;
  companyId: string;
  conversationId: string;
  kind: 'client' | 'team';
  authorId: string;
  authorType: 'customer' | 'employee' | 'system';
  /** For a system message, the note that came with it. */
  text: string;
  subject: string | null;
  replyToId: string | null;
  quote: string | null;
  attachments: Attachment[];
  reactions: Reaction[];
  /** Arrival at the server. It decides order and what is unread. */
  sentAt: number;
  /** The customer's own time, shown when a channel delivers late. */
  writtenAt?: number;
  /** The earlier mail that an e-mail quotes, shown folded. */
  quotedHistory?: string;
  /** The kind of content that a channel sent and Offhook cannot show, such as `sticker`. */
  unsupported?: string;
  /** An out-of-office or other machine-written mail. */
  automatic?: boolean;
  event?: SystemEvent;
  delivery?: Delivery;
}
