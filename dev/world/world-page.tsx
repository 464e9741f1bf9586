import { IconExternalLink } from '@tabler/icons-react';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Wordmark } from '../../dashboard/src/shell/wordmark';
import { Banner } from '../../dashboard/src/ui/banner';
import { Button } from '../../dashboard/src/ui/button';
import { hasMicrophone } from '../browser/sound/has-microphone';
import { urlOf } from '../stack/addresses';
import { EmployeePicker } from './employee-picker';
import { Handset } from './handset/handset';
import { OutsidePanel } from './outside/outside-panel';
import { ports } from './ports';
import { post } from './post';
import type { Roster } from './roster';

/** A browser opens six connections to the Firestore emulator, and each handset keeps two. */
const MAX_HANDSETS = 2;

const LINKS = { Dashboard: ports.dashboard, 'Demo website': ports.site, 'App alone': ports.app };

/** The logins whose phones are on the page. The address keeps them across a reload. */
function useOpenLogins(): [string[], (logins: string[]) => void] {
  const [logins, setLogins] = useState(() => new URL(location.href).searchParams.getAll('as'));
  function open(next: string[]): void {
    const url = new URL(location.href);
    url.searchParams.delete('as');
    for (const login of next) url.searchParams.append('as', login);
    history.replaceState(null, '', url);
    setLogins(next);
  }
  return [logins, open];
}

function Desk({ companyId, roster }: { companyId: string; roster: Roster }): ReactElement {
  const [logins, setLogins] = useOpenLogins();
  const holders = logins.flatMap((login) => roster.staff.filter((user) => user.login === login));
  return (
    <main className="desk">
      <div className="handsets">
        {holders.map((user) => (
          <Handset
            key={user.id}
            user={user}
            password={roster.password}
            onClose={() => setLogins(logins.filter((login) => login !== user.login))}
          />
        ))}
        {holders.length < MAX_HANDSETS && (
          <EmployeePicker
            first={holders.length === 0}
            staff={roster.staff.filter((user) => !holders.includes(user))}
            onPick={({ login }) => {
              // Without the permission, a browser connects calls only over multicast DNS.
              void hasMicrophone();
              setLogins([...logins, login]);
            }}
          />
        )}
      </div>
      <OutsidePanel companyId={companyId} roster={roster} suggested={holders[0]} />
    </main>
  );
}

export function WorldPage({ companyId }: { companyId: string }): ReactElement {
  const { data, error, refetch } = useQuery({
    queryKey: ['roster', companyId],
    queryFn: () => post<Roster>(`${urlOf(ports.pbx)}/roster`, { companyId }),
  });
  return (
    <div className="world">
      <header className="world-header">
        <Wordmark />
        <h1>{data?.name ?? 'Loading…'}</h1>
        <nav aria-label="The stack's other pages">
          {Object.entries(LINKS).map(([name, port]) => (
            <a key={name} className="button ghost" href={urlOf(port)} target="_blank">
              {name}
              <IconExternalLink aria-hidden size={16} />
            </a>
          ))}
        </nav>
      </header>
      {error && (
        <Banner
          accent="danger"
          text={`Check that "npm run dev" has finished starting. ${error.message}`}
          action={<Button variant="outline" label="Try again" onClick={() => void refetch()} />}
        />
      )}
      {data && <Desk companyId={companyId} roster={data} />}
    </div>
  );
}
