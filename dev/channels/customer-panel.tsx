import { useState, type CSSProperties, type ReactElement } from 'react';
import { CHANNELS, type Channel } from '@schemas/conversation';
import { fills } from '@/constants/colors';
import type { Ports } from '../stack/addresses';
import { demoSiteUrl } from './addresses';
import './customer-panel.css';
import { CustomerThread } from './customer-thread';

const TABS = {
  web: { label: 'Website', fill: fills.info },
  max: { label: 'MAX', fill: fills.violet },
  email: { label: 'E-mail', fill: fills.orange },
};

/** Plays a customer of the company on each of the three channels. */
export function CustomerPanel({
  ports,
  companyId,
}: {
  ports: Ports;
  companyId: string;
}): ReactElement {
  const [shown, setShown] = useState<Channel>('web');
  const style = { '--channel': TABS[shown].fill } as CSSProperties;

  return (
    <div className="customer-panel" style={style}>
      <div className="customer-tabs" role="group" aria-label="Channel">
        {CHANNELS.map((channel) => (
          <button key={channel} aria-pressed={channel === shown} onClick={() => setShown(channel)}>
            {TABS[channel].label}
          </button>
        ))}
      </div>
      <iframe
        hidden={shown !== 'web'}
        title="The company's website"
        src={demoSiteUrl(ports, companyId)}
      />
      <CustomerThread
        isShown={shown === 'max'}
        ports={ports}
        companyId={companyId}
        channel="max"
        address="5550142"
        name="Kirill Zaitsev"
      />
      <CustomerThread
        isShown={shown === 'email'}
        ports={ports}
        companyId={companyId}
        channel="email"
        address="lena@post.example"
        name="Lena Vetrova"
      />
    </div>
  );
}
