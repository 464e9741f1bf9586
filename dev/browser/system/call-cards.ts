import type { EngineCall } from '@/platform/sip-engine';
import { isRinging } from '@/services/call/state';

/** Each button names the state that it leads to, so a second press changes nothing. */
export type CallButton =
  | 'Answer'
  | 'End and answer'
  | 'Decline'
  | 'Hang up'
  | 'Hold'
  | 'Resume'
  | 'Mute'
  | 'Unmute'
  | 'Speaker'
  | 'Speaker off';

/** One call as the shade and the lock screen draw it. */
export interface CallCard {
  callId: string;
  title: string;
  status: string;
  rings: boolean;
  connectedAt: number | null;
  /** The buttons that take or end the call. */
  main: CallButton[];
  toggles: CallButton[];
}

function statusOf(call: EngineCall): string {
  if (call.phase !== 'connected') return call.answerWanted ? 'Connecting…' : 'Calling…';
  if (call.reconnecting) return 'Reconnecting…';
  if (call.transferring) return 'Transferring…';
  if (call.held) return 'On hold';
  return call.heldByRemote ? 'You are on hold' : 'Work call';
}

export function callCards(
  calls: EngineCall[],
  names: Record<string, string>,
  speakerOn: boolean,
): CallCard[] {
  const lineBusy = !calls.every(isRinging);
  return calls.map((call) => {
    const { id: callId, connectedAt } = call;
    const card = { callId, connectedAt, title: names[callId] ?? call.remoteNumber };
    if (isRinging(call)) {
      const status = lineBusy ? 'Answering ends the current call' : 'Incoming call';
      const main: CallButton[] = ['Decline', lineBusy ? 'End and answer' : 'Answer'];
      return { ...card, status, rings: true, main, toggles: [] };
    }
    const toggles: CallButton[] = [
      call.muted ? 'Unmute' : 'Mute',
      speakerOn ? 'Speaker off' : 'Speaker',
    ];
    if (connectedAt) toggles.push(call.held ? 'Resume' : 'Hold');
    return { ...card, status: statusOf(call), rings: false, main: ['Hang up'], toggles };
  });
}
