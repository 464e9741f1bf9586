import type { CallDirection } from '@schemas/call-record';
import type { LineStatus, SipAccount } from '@schemas/sip-account';
import type { Unsubscribe } from './subscription';

/** Every wait of the engine. It is passed as data because JavaScript timers sleep on a phone. */
export interface LineSchedule {
  /** The registration's lifetime. The engine renews it before it runs out. */
  renewSec: number;
  /** The waits after each failure in a row. The last one repeats. */
  backoffMs: number[];
  /** A registration attempt with no answer by then has failed. */
  attemptTimeoutMs: number;
  /** Silence from the PBX for this long sends a probe. */
  probeAfterMs: number;
  /** A probe with no answer by then drops the connection and registers at once. */
  probeTimeoutMs: number;
  /** Replaces the back-off after a refused password, since a PBX bans repeated failures. */
  refusedRetryMs: number;
  /** An incoming call that nobody answers stops ringing this long after its push or INVITE. */
  ringTimeoutMs: number;
  /** How long a call known by push waits for its INVITE. */
  inviteTimeoutMs: number;
  /** A call whose media has been gone for this long ends as `media-lost`. */
  mediaTimeoutMs: number;
}

export type EnginePhase =
  /** Incoming, known by push only. */
  | 'expected'
  /** Incoming, INVITE received and answered with 180. */
  | 'offered'
  | 'dialing'
  /** The far end rings (180); the engine plays the ringback tone. */
  | 'ringback'
  /** The far end plays an announcement (183 with SDP). */
  | 'early-media'
  | 'connected';

export interface EngineCall {
  /** Outgoing: the id given to `dial`. Incoming: the `X-Offhook-Call` header, else the Call-ID. */
  id: string;
  direction: CallDirection;
  /** The user part of the far end's address. */
  remoteNumber: string;
  phase: EnginePhase;
  /** The user has answered, and the call is not connected yet. */
  answerWanted: boolean;
  muted: boolean;
  held: boolean;
  heldByRemote: boolean;
  transferring: boolean;
  /** The network changed or media stopped, and the engine is restoring the call. */
  reconnecting: boolean;
  startedAt: number;
  connectedAt: number | null;
}

export type EndReason =
  /** Our side ended a connected call, or gave up an outgoing one. */
  | 'hung-up'
  /** The far end ended a connected call, or gave up before we answered. */
  | 'remote-hung-up'
  /** We refused an incoming call. */
  | 'declined'
  /** An incoming call met a paused line, or a line with two calls already. */
  | 'turned-away'
  /** Another phone took the call, or its caller lost the connection and placed it again. */
  | 'answered-elsewhere'
  /** A ring or INVITE deadline passed, or the far end timed out (408). */
  | 'no-answer'
  | 'busy'
  /** The far end declined (603). */
  | 'remote-declined'
  | 'not-found'
  | 'unavailable'
  | 'transferred'
  | 'not-encrypted'
  | 'media-lost'
  | 'failed';

export interface EndedCall extends Pick<
  EngineCall,
  'id' | 'direction' | 'remoteNumber' | 'startedAt' | 'connectedAt'
> {
  endedAt: number;
  reason: EndReason;
}

export interface CallQuality {
  lossPercent: number;
  jitterMs: number;
  roundTripMs: number;
}

export type EngineEvent =
  | { type: 'line'; line: LineStatus }
  /** The whole call, after any change to it, whoever caused the change. */
  | { type: 'call'; call: EngineCall }
  /** Sent once per call, after the call is in the journal. */
  | { type: 'ended'; call: EndedCall }
  | { type: 'quality'; callId: string; quality: CallQuality }
  /** The call goes on as it was before the transfer. */
  | { type: 'transfer-failed'; callId: string };

export interface EngineSnapshot {
  line: LineStatus;
  calls: EngineCall[];
  /** Ended calls, kept across restarts until `forget` names them. */
  journal: EndedCall[];
}

/**
 * The SIP stack. It keeps the line registered and calls alive with no JavaScript running.
 * Commands run in the order given. One that names an unknown call, or does not fit the call's
 * phase, does nothing. At most two calls are live: one in progress and one waiting.
 */
export interface SipEngine {
  /** Registers and stays registered. With the same account and schedule it changes nothing. */
  start(account: SipAccount, schedule: LineSchedule): Promise<void>;
  /** Ends every call, unregisters and forgets the account and the pause. The journal stays. */
  stop(): Promise<void>;
  /** Registers at once and restarts the back-off, also after a refused password. */
  retry(): Promise<void>;
  /** Checks a registered line now; a failed one is retried, unless its password was refused. */
  probe(): Promise<void>;
  /** Drops the old connection, registers at once if online, and moves live calls over. */
  networkChanged(online: boolean): Promise<void>;
  /** Until this time, incoming calls end as `turned-away` without ringing. Null ends the pause. */
  pauseUntil(time: number | null): Promise<void>;

  /**
   * A push announced a call: rings and registers afresh. It does nothing for a call that is
   * live or has lately ended, and it may come before `start`.
   */
  expectCall(callId: string, remoteNumber: string): Promise<void>;
  /** The server says that a call is over. It ends the call only while that is `expected`. */
  withdrawCall(callId: string, reason: 'remote-hung-up' | 'answered-elsewhere'): Promise<void>;

  /** `number` holds only `0-9*#+`. A call that cannot be placed ends as `failed`. */
  dial(callId: string, number: string): Promise<void>;
  /** Ends the call in progress, if any. Given before the INVITE, the answer is kept for it. */
  answer(callId: string): Promise<void>;
  /** Declines, cancels or ends. A late or repeated INVITE of a declined call is declined too. */
  hangUp(callId: string): Promise<void>;
  setHeld(callId: string, held: boolean): Promise<void>;
  setMuted(callId: string, muted: boolean): Promise<void>;
  sendDigit(callId: string, digit: string): Promise<void>;
  /** A blind transfer. The call ends as `transferred`, or `transfer-failed` follows. */
  transfer(callId: string, number: string): Promise<void>;

  snapshot(): Promise<EngineSnapshot>;
  /** Removes calls from the journal, once the call log has stored them. */
  forget(callIds: string[]): Promise<void>;
  subscribe(listener: (event: EngineEvent) => void): Unsubscribe;
}
