import type { CallPush } from '@schemas/push';
import type { DialString } from '@schemas/phone-number';
import type {
  CallQuality,
  EndedCall,
  EngineCall,
  EngineEvent,
  SipEngine,
} from '@/platform/sip-engine';

/** The engine's view of a call, and what only the app knows of it. */
export interface Call extends EngineCall {
  quality: CallQuality | null;
  /** The extension that came with the dialled number, until it has been sent. */
  extension: string | null;
  transferFailed: boolean;
}

export interface CallState {
  /** The one call in progress: dialled or answered. */
  active: Call | null;
  /** Incoming calls that nobody has answered, oldest first. */
  ringing: Call[];
  /** The last call in progress, until the screen has shown why it ended. */
  ended: EndedCall | null;
  /** The latest calls that the server said were over. Pushes arrive in any order. */
  withdrawn: string[];
}

export const NO_CALLS: CallState = { active: null, ringing: [], ended: null, withdrawn: [] };

/** What the user asks of one call. */
export type Wish =
  | { type: 'answer' }
  | { type: 'hang-up' }
  | { type: 'mute'; on: boolean }
  | { type: 'hold'; on: boolean }
  | { type: 'digit'; digit: string }
  | { type: 'send-extension' }
  | { type: 'transfer'; number: string };

export type CallEvent =
  | Exclude<EngineEvent, { type: 'line' }>
  | { type: 'dial'; callId: string; to: DialString; now: number }
  | { type: 'wish'; callId: string; wish: Wish }
  | { type: 'push'; push: CallPush; now: number }
  /** `overtaken` names the calls that have had news since the snapshot was asked for. */
  | { type: 'snapshot'; calls: EngineCall[]; overtaken: ReadonlySet<string> }
  | { type: 'dismiss' };

type EngineCommand = {
  [Name in keyof SipEngine]: [Name, ...Parameters<SipEngine[Name]>];
}[Exclude<keyof SipEngine, 'subscribe' | 'sendDigit'>];

export type Command = EngineCommand | ['sendDigits', callId: string, digits: string];

export interface Step {
  state: CallState;
  commands: Command[];
}

/** What a phase does with a wish. A wish that does not fit the phase gives null. */
export type Phase = (call: Call, wish: Wish) => Command | null;

export function isRinging(call: EngineCall): boolean {
  return call.direction === 'in' && call.phase !== 'connected' && !call.answerWanted;
}

export function liveCalls({ active, ringing }: CallState): Call[] {
  return active ? [active, ...ringing] : ringing;
}

/** Whether the call screen has nothing to show. */
export function isIdle(state: CallState): boolean {
  return liveCalls(state).length === 0 && !state.ended;
}
