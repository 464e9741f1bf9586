import type { CallPush, MessagePush } from '@schemas/push';
import type { Unsubscribe } from './subscription';

/** The phone's half of push. The operator hands in a version for their own push service. */
export interface PushGateway {
  /** Returns the token by which the server's `PushSender` reaches this phone. */
  register(): Promise<string>;
  /** Revokes the token, so that nothing more arrives for the account that is leaving. */
  unregister(): Promise<void>;
  onIncomingCall(handler: (push: CallPush) => void): Unsubscribe;
  onMessage(handler: (push: MessagePush) => void): Unsubscribe;
}
