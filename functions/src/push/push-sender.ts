import type { Push } from '@schemas/push';

/** The server's half of push. The operator hands in a version for their own push service. */
export interface PushSender {
  /** A call's `incoming` must go at high priority. `gone` says that the token is revoked. */
  send(token: string, push: Push): Promise<'sent' | 'gone'>;
}
