import type { Message } from './message';

/** Wakes a phone for a call, or tells it to stop ringing. */
export interface CallPush {
  type: 'call';
  /** A phone drops a push that is meant for another account. */
  userId: string;
  event: 'incoming' | 'ended' | 'answered-elsewhere';
  /** The PBX puts the same id in the INVITE's `X-Offhook-Call` header. */
  callId: string;
  remoteNumber: string;
  startedAt: number;
}

/** Announces a message, worded in the language of the device that it goes to. */
export interface MessagePush {
  type: 'message';
  userId: string;
  kind: Message['kind'];
  conversationId: string;
  messageId: string;
  title: string;
  body: string;
}

export type Push = CallPush | MessagePush;
