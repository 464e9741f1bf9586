import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Ended } from '@/components/calls/call/ended';
import { InCall } from '@/components/calls/call/in-call';
import { Incoming } from '@/components/calls/call/incoming';
import { useWorkspace } from '@/hooks/use-services';
import { AlwaysDark } from '@/navigation/always-dark';
import { isIdle, type CallState } from '@/services/call/state';

function CurrentCall({ active, ringing: [first, second], ended }: CallState): ReactElement | null {
  if (active) return <InCall key={active.id} call={active} waiting={first} />;
  if (first) return <Incoming call={first} waiting={second} />;
  return ended && <Ended call={ended} />;
}

/** Dark in both themes, like the lock screen's call: a call wakes the phone, often at night. */
export function CallScreen(): ReactElement {
  const state = useStore(useWorkspace().calling.calls.store);
  // The last picture stays while the screen slides away.
  const [shown, setShown] = useState(state);
  if (state !== shown && !isIdle(state)) setShown(state);

  return (
    <AlwaysDark>
      <CurrentCall {...shown} />
    </AlwaysDark>
  );
}
