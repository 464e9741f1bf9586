import type { EngineCall, SipEngine } from '@/platform/sip-engine';
import type { Unsubscribe } from '@/platform/subscription';
import { isRinging } from '../call/state';

/** A call that only rings leaves the audio to the ringtone. */
const hasAudio = (call: EngineCall): boolean => !isRinging(call);

/** Reports whether any call has audio, also one that began before JavaScript started. */
export function followCallAudio(
  engine: Pick<SipEngine, 'subscribe' | 'snapshot'>,
  report: (audible: boolean) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const audible = new Set<string>();
  // What an event has said about a call is newer than the snapshot.
  let announced: Set<string> | null = new Set();

  function note(callId: string, withAudio: boolean): void {
    announced?.add(callId);
    if (withAudio) audible.add(callId);
    else audible.delete(callId);
    report(audible.size > 0);
  }

  const unsubscribe = engine.subscribe((event) => {
    if (event.type === 'call') note(event.call.id, hasAudio(event.call));
    if (event.type === 'ended') note(event.call.id, false);
  });
  engine
    .snapshot()
    .then(({ calls }) => {
      for (const call of calls)
        if (announced?.has(call.id) === false) note(call.id, hasAudio(call));
      announced = null;
    })
    .catch(onError);

  return () => {
    unsubscribe();
    announced = null;
    report(false);
  };
}
