import type { Attachment } from './message';

// What the widget and the `webChat` function agree on. It imports no code: the widget stays small.

/** Of one message's files together. They pass through a function, which takes 32 MB. */
export const MAX_VISITOR_MEGABYTES = 25;
export const MAX_VISITOR_BYTES = MAX_VISITOR_MEGABYTES * 1024 * 1024;
/** Of the name, and of the e-mail address, that a visitor may give. */
export const MAX_DETAIL_LENGTH = 120;

/** A message as the visitor may see it. */
export interface VisitorMessage {
  id: string;
  mine: boolean;
  text: string;
  quote: string | null;
  files: (Omit<Attachment, 'url'> & { stored: boolean })[];
  reactions: { emoji: string; count: number; mine: boolean }[];
  sentAt: number;
}

export interface VisitorPage {
  messages: VisitorMessage[];
  /** More messages match than one answer holds. */
  hasMore: boolean;
  /** The `since` of the next poll. */
  cursor: number;
  acceptsFiles: boolean;
}

/** Each request's input and answer. All but `start` need the token that `start` gives. */
export interface VisitorRequests {
  start: [object, { token: string }];
  history: [{ beforeId: string | null }, VisitorPage];
  poll: [{ since: number }, VisitorPage];
  send: [
    { key: string; text: string; name: string; email: string; replyToId: string | null },
    VisitorMessage,
  ];
  react: [{ messageId: string; emoji: string; on: boolean }, VisitorMessage];
  link: [{ messageId: string; fileId: string }, { url: string }];
}
