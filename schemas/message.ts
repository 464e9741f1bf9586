import { cutText } from './cut-text';

// firestore.rules holds messages to the same four limits.
export const MAX_ATTACHMENT_BYTES = 50 * 1024 * 1024;
export const MAX_ATTACHMENTS = 5;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_QUOTE_LENGTH = 1000;

/** The server deletes an uploaded file that no message has carried for this long. */
export const UNSENT_UPLOAD_KEPT_MS = 30 * 24 * 3_600_000;

export const REACTION_EMOJI = ['👍', '❤️', '🤣', '🎉', '🤔', '🙏'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJI)[number];

const PREVIEW_LENGTH = 200;

export interface Attachment {
  id: string;
  type: 'image' | 'video' | 'file';
  name: string;
  sizeBytes: number;
  /** Where the media store keeps it. Empty while a customer's file is not stored. */
  url: string;
}

export function totalBytes(files: Pick<Attachment, 'sizeBytes'>[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** Leave to upload one file: `PUT` its bytes to `uploadUrl` with `headers`. */
export interface UploadGrant {
  uploadUrl: string;
  headers: Record<string, string>;
  /** Becomes the attachment's `url`. It names the file and does not open it. */
  url: string;
}

interface Reaction {
  emoji: ReactionEmoji;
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
  /** Everyone in `reactions`, so that erasure can find them. */
  reactorIds?: string[];
  /** When the server last changed what a website visitor sees of it. */
  changedAt?: number;
}

/** What a list row or a notification shows of a message. */
export interface Preview {
  text: string;
  attachmentType: Attachment['type'] | null;
}

export function previewOf({ text, attachments }: Pick<Message, 'text' | 'attachments'>): Preview {
  const start = cutText(text.trim(), PREVIEW_LENGTH);
  return { text: start.replace(/\s+/g, ' '), attachmentType: attachments[0]?.type ?? null };
}

/** Whether the customer has a message before them. A note never is. */
export function customerHasSeen({ authorType, delivery }: Message): boolean {
  return (
    authorType === 'customer' || (authorType === 'employee' && delivery?.state === 'delivered')
  );
}

/** The reactions with one person's emoji switched on or off. Doing it twice changes nothing. */
export function withReaction(
  reactions: Reaction[],
  { emoji, userId, on }: { emoji: ReactionEmoji; userId: string; on: boolean },
): Reaction[] {
  const userIds = new Map(reactions.map((entry) => [entry.emoji, entry.userIds]));
  const others = (userIds.get(emoji) ?? []).filter((id) => id !== userId);
  userIds.set(emoji, on ? [...others, userId] : others);
  return [...userIds]
    .map(([emoji, userIds]) => ({ emoji, userIds }))
    .filter((entry) => entry.userIds.length > 0);
}
