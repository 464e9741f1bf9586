import type { CallPush } from '@schemas/push';
import type { CallState, Step } from './state';

/** By then the caller has given up, or voicemail has answered. */
const STALE_AFTER_MS = 60_000;
const REMEMBERED = 20;

export function onPush(state: CallState, push: CallPush, now: number): Step {
  const { callId, event } = push;
  if (event !== 'incoming') {
    return {
      state: { ...state, withdrawn: [callId, ...state.withdrawn].slice(0, REMEMBERED) },
      commands: [['withdrawCall', callId, event === 'ended' ? 'remote-hung-up' : event]],
    };
  }
  const over = now - push.startedAt > STALE_AFTER_MS || state.withdrawn.includes(callId);
  // The phone's clock may be wrong, so the line is made ready for an INVITE all the same.
  return { state, commands: [over ? ['probe'] : ['expectCall', callId, push.remoteNumber]] };
}
