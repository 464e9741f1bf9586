import { IconLoader2, IconX } from '@tabler/icons-react';
import { useRef, useState, type ReactElement } from 'react';
import type { User } from '@schemas/user';
import { IconButton } from '../../../dashboard/src/ui/button';
import { urlOf } from '../../stack/addresses';
import { ports } from '../ports';
import { AudioMeters } from './audio-meters';
import { CellularNotice } from './call-notices';
import { HomeScreen, LockScreen } from './covers';
import { Rail, type Panel } from './rail';
import { PhoneSettings } from './phone-settings';
import { Shade } from './shade';
import { StatusBar } from './status-bar';
import { useHandset } from './use-handset';

/** The notes of one chord, so that two phones in a call sound well together. */
const TONES = [200, 400, 500, 300, 250];

interface HandsetProps {
  user: User;
  password: string;
  onClose: () => void;
}

/** An employee's phone: the app in a frame, with the phone's own surfaces drawn over it. */
export function Handset({ user, password, onClose }: HandsetProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const remote = useHandset(frame);
  const [panel, setPanel] = useState<Panel>(null);
  const { login, displayName, extension } = user;
  const tone = TONES[Number(extension) % TONES.length] ?? 400;
  const link = new URLSearchParams({ login, password, tone: String(tone) });
  const locked = remote?.view.locked;
  const covered = locked || panel !== null || remote?.view.app !== 'open';
  const closePanel = (): void => setPanel(null);

  return (
    <section className="handset" aria-label={`${displayName}'s phone`}>
      <header>
        <h2>{displayName}</h2>
        <span className="hint">ext. {extension}</span>
      </header>
      <IconButton icon={IconX} label="Put this phone away" onClick={onClose} />
      <div className="bezel">
        <StatusBar view={remote?.view} />
        <div className="glass">
          <iframe
            ref={frame}
            title={`Offhook on ${displayName}'s phone`}
            src={`${urlOf(ports.app)}/?phone=${encodeURIComponent(login)}#${link}`}
            allow="microphone; autoplay; clipboard-read; clipboard-write; fullscreen"
            inert={covered}
          />
          {!remote && (
            <div className="cover centred" role="status">
              <IconLoader2 aria-hidden size={32} className="spin" />
              Signing in…
            </div>
          )}
          {remote && locked && <LockScreen {...remote} />}
          {remote && !locked && (
            <>
              {remote.view.app !== 'open' && <HomeScreen {...remote} inert={panel !== null} />}
              {panel === 'shade' && <Shade {...remote} onClose={closePanel} />}
              {panel === 'settings' && (
                <PhoneSettings {...remote} tone={tone} onClose={closePanel} />
              )}
            </>
          )}
          {remote && <CellularNotice {...remote} />}
        </div>
      </div>
      {remote && <Rail {...remote} panel={panel} onPanel={setPanel} />}
      {remote && <AudioMeters view={remote.view} />}
    </section>
  );
}
