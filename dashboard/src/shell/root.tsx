import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ImportPage } from '../import/import-page';
import { useAnswer } from '../lib/actions';
import { CompanyContext, useDashboard } from '../lib/context';
import { Loaded } from '../ui';
import { SECTIONS } from './pages';
import { Sidebar } from './sidebar';
import { SignIn } from './sign-in';
import { useRoute } from './use-route';
import { Wordmark } from './wordmark';

function SignedIn(): ReactElement {
  const company = useAnswer('company.get', {});
  const route = useRoute();
  const { name, Content } = SECTIONS.find((section) => section.name === route) ?? SECTIONS[0];

  if (!company.data) {
    return (
      <main className="doorway stack">
        <Wordmark />
        <Loaded query={company}>{() => null}</Loaded>
      </main>
    );
  }
  return (
    <div className="shell">
      <Sidebar company={company.data} current={name} />
      <main>
        <CompanyContext value={company.data}>
          {route === 'import' ? <ImportPage /> : <Content />}
        </CompanyContext>
      </main>
    </div>
  );
}

export function Root(): ReactElement | null {
  const { phase, notice } = useStore(useDashboard().session.store);
  if (phase === 'starting') return null;
  return phase === 'signed-in' ? <SignedIn /> : <SignIn notice={notice} />;
}
