import { useState, type ReactElement } from 'react';
import type { User } from '@schemas/user';
import { CustomerPanel } from '../../channels/customer-panel';
import { ports } from '../ports';
import type { Roster } from '../roster';
import { OutsidePhone } from './outside-phone';
import { PbxCard } from './pbx-card';

const TABS = ['Calls', 'Customer messages'] as const;

interface OutsidePanelProps {
  companyId: string;
  roster: Roster;
  /** Whom the outside phone offers to call. */
  suggested: User | undefined;
}

export function OutsidePanel({ companyId, roster, suggested }: OutsidePanelProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Calls');
  return (
    <section className="outside" aria-label="The outside world">
      <div className="outside-tabs">
        {TABS.map((name) => (
          <button key={name} type="button" aria-pressed={name === tab} onClick={() => setTab(name)}>
            {name}
          </button>
        ))}
      </div>
      <div className="outside-cards" hidden={tab !== 'Calls'}>
        <OutsidePhone roster={roster} suggested={suggested} onRing={() => setTab('Calls')} />
        <PbxCard domain={roster.outside.domain} />
      </div>
      {tab === 'Customer messages' && (
        <div className="outside-cards">
          <div className="card padded">
            <CustomerPanel ports={ports} companyId={companyId} />
          </div>
        </div>
      )}
    </section>
  );
}
