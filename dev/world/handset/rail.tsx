import {
  IconAntennaBars5,
  IconBell,
  IconLock,
  IconPlane,
  IconPower,
  IconSettings,
  IconSwipeUp,
  type TablerIcon,
} from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { HEADSET_LOOKS } from './devices';
import type { HandsetRemote } from './use-handset';

export type Panel = 'shade' | 'settings' | null;

interface Key {
  label: string;
  hint: string;
  icon: TablerIcon;
  on: boolean;
  set: (on: boolean) => void;
  disabled?: boolean;
}

type RailProps = HandsetRemote & { panel: Panel; onPanel: (panel: Panel) => void };

function keysOf({ view, change, send, panel, onPanel }: RailProps): Key[][] {
  const opens = (which: Panel): Pick<Key, 'on' | 'set' | 'disabled'> => ({
    on: panel === which,
    set: (on) => onPanel(on ? which : null),
    disabled: view.locked,
  });
  const leavesApp = (app: typeof view.app): Pick<Key, 'on' | 'set'> => ({
    on: view.app === app,
    set: (on) => change({ app: on ? app : 'open' }),
  });
  return [
    [
      { label: 'Shade', hint: 'Pull down the notifications', icon: IconBell, ...opens('shade') },
      {
        label: 'Lock',
        hint: 'Lock the phone',
        icon: IconLock,
        on: view.locked,
        set(locked) {
          onPanel(null);
          change({ locked });
        },
      },
      {
        label: 'Swipe off',
        hint: 'Close the screens and leave the background service running',
        icon: IconSwipeUp,
        ...leavesApp('background'),
      },
      {
        label: 'Kill app',
        hint: 'Stop the app and its line, until a push wakes it',
        icon: IconPower,
        ...leavesApp('killed'),
      },
    ],
    HEADSET_LOOKS.map(({ id, ...look }) => ({
      ...look,
      on: view.headsets.includes(id),
      set: (on) =>
        change({ headsets: on ? [...view.headsets, id] : view.headsets.filter((it) => it !== id) }),
    })),
    [
      {
        label: 'Airplane',
        hint: 'Cut off the server, the PBX and push',
        icon: IconPlane,
        on: view.airplane,
        set: (airplane) => change({ airplane }),
      },
      {
        label: 'Cellular',
        hint: "Ring the phone's own number",
        icon: IconAntennaBars5,
        on: view.cellular !== 'none',
        set: (on) => send({ type: 'cellular', call: on ? 'ringing' : 'none' }),
      },
      {
        label: 'Settings',
        hint: 'Microphone, permissions and contacts',
        icon: IconSettings,
        ...opens('settings'),
      },
    ],
  ];
}

/** What a person can do to the phone itself. */
export function Rail(props: RailProps): ReactElement {
  return (
    <div className="rail" role="group" aria-label="Handset">
      {keysOf(props).map((keys, group) => (
        <div key={group} className="card">
          {keys.map(({ label, hint, icon: Icon, on, set, disabled }) => (
            <button
              key={label}
              type="button"
              title={hint}
              aria-pressed={on}
              disabled={disabled}
              onClick={() => set(!on)}
            >
              <Icon aria-hidden size={20} />
              {label}
            </button>
          ))}
        </div>
      ))}
    </div>
  );
}
