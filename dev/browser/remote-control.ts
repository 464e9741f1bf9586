import type { MessagePush } from '@schemas/push';
import type { SystemRequest } from '@/platform/system-calls';
import { messageShade, tapNotice } from '../chat/notifications';
import { handsetSettings, type HandsetSettings } from './handset';
import type { AudioSystemState } from './system/audio-system';
import type { CallButton, CallCard } from './system/call-cards';
import type { CallSystemState, CellularCall } from './system/call-system';
import { audioSystem, callSystem, outputs } from './telephony';

const METER_MS = 100;

/** What the handset tells the page that frames it. */
export interface HandsetView extends HandsetSettings, CallSystemState, AudioSystemState {
  cards: CallCard[];
  messages: MessagePush[];
  /** How loud each audio device is, by its id. */
  levels: Record<string, number>;
}

export type HandsetCommand =
  | { type: 'change'; settings: Partial<HandsetSettings> }
  | { type: 'press'; button: CallButton; callId: string }
  | { type: 'cellular'; call: CellularCall }
  | { type: 'tap-call'; request: SystemRequest }
  | { type: 'tap-message'; message: MessagePush };

function view(): HandsetView {
  return {
    ...handsetSettings.getState(),
    ...callSystem.store.getState(),
    ...audioSystem.store.getState(),
    cards: callSystem.cards(),
    messages: messageShade.getState().notices,
    levels: Object.fromEntries([...outputs].map(([id, output]) => [id, output.level()])),
  };
}

function obey(command: HandsetCommand): void {
  switch (command.type) {
    case 'change':
      return void handsetSettings.setState(command.settings);
    case 'press':
      return callSystem.press(command.button, command.callId);
    case 'cellular':
      return callSystem.setCellular(command.call);
    case 'tap-call':
      handsetSettings.setState({ app: 'open' });
      return callSystem.request(command.request);
    case 'tap-message':
      handsetSettings.setState({ app: 'open' });
      return tapNotice(command.message);
  }
}

/** Lets the framing page, if it is at `origin`, draw the handset's system and work its switches. */
export function serveFramingPage(origin: string): void {
  if (parent === window) return;
  let sent = '';
  function report(): void {
    const now = view();
    const text = JSON.stringify(now);
    if (text !== sent) parent.postMessage(now, origin);
    sent = text;
  }

  addEventListener('message', (event: MessageEvent<HandsetCommand>) => {
    if (event.origin === origin) obey(event.data);
  });
  for (const store of [handsetSettings, callSystem.store, audioSystem.store])
    store.subscribe(report);
  setInterval(report, METER_MS);
}
