import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCallRoute } from '@/components/calls/use-call-route';
import { showToast } from '@/components/ui/toast';
import { useLinkFailureToast } from '@/hooks/use-audio-route';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useWorkspace } from '@/hooks/use-services';
import type { SystemRequest } from '@/platform/system-calls';
import { isIdle, liveCalls, NO_CALLS, type CallState } from '@/services/call/state';
import { endedAsMeant, endingOf } from '@/services/call/status';

const GOODBYE_MS = 1500;
/** Long enough to read what went wrong and to call again. */
const EXPLANATION_MS = 8000;

/** Brings the call screen up for each new call, and takes it away after the last. */
function useCallScreen(): void {
  const { t } = useTranslation('calls');
  const { calls } = useWorkspace().calling;
  const route = useCallRoute();
  const ended = useStore(calls.store, (state) => state.ended);

  const follow = useEffectEvent((state: CallState, before: CallState) => {
    const known = liveCalls(before).map((call) => call.id);
    const fresh = liveCalls(state).find((call) => !known.includes(call.id));
    if (fresh) return route.show(fresh.direction === 'out' ? 'Dialer' : undefined);
    if (isIdle(state)) return route.remove();
    if (state.ended && (!route.isShown() || state.ringing.length > 0)) {
      if (!endedAsMeant(state.ended)) showToast(t(`ended.${endingOf(state.ended)}`), 'danger');
      calls.dismiss();
    }
  });

  useEffect(() => {
    follow(calls.store.getState(), NO_CALLS);
    return calls.store.subscribe((state, before) => follow(state, before));
  }, [calls]);

  useEffect(() => {
    if (!ended) return;
    const timer = setTimeout(calls.dismiss, endedAsMeant(ended) ? GOODBYE_MS : EXPLANATION_MS);
    return () => clearTimeout(timer);
  }, [calls, ended]);
}

/** Carries out what was tapped in the shade. */
function useSystemRequests(): void {
  const navigation = useNavigation();
  const { calls, requests } = useWorkspace().calling;
  const { request } = useStore(requests);
  const route = useCallRoute();
  const placeCall = usePlaceCall();

  const carryOut = useEffectEvent((asked: SystemRequest) => {
    const idle = isIdle(calls.store.getState());
    if (asked.type === 'show-call') return idle ? undefined : route.show();
    // If the call back is refused, the missed call is there to try again.
    navigation.navigate('Home', { screen: 'Calls', params: { filter: 'missed' } }, { pop: true });
    if (asked.type === 'call-back') placeCall(asked.number);
  });

  useEffect(() => {
    if (!request) return;
    requests.setState({ request: null });
    carryOut(request);
  }, [request, requests]);
}

function StartedEffects(): null {
  const { contacts } = useWorkspace().calling;
  useEffect(() => void contacts.load(), [contacts]);
  useCallScreen();
  useSystemRequests();
  useLinkFailureToast();
  return null;
}

/** It starts one frame late: by then the navigator takes orders and the first screen is drawn. */
export function CallEffects(): ReactElement | null {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setStarted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return started ? <StartedEffects /> : null;
}
