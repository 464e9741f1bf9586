/// <reference types="vite/client" />
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { DashboardContext, type DashboardParts } from './lib/context';
import { createDashboardI18n } from './lib/i18n';
import { applyPreferences, savedLanguage } from './lib/preferences';
import { startSession } from './lib/session';
import { applyTokens } from './lib/tokens';
import { Root } from './shell/root';
import { Toasts } from './ui/toast';
import './styles/index.css';

/** Draws the dashboard into `#root`, on the parts that an entry hands in. */
export function createDashboard(parts: DashboardParts): void {
  const queries = new QueryClient({
    defaultOptions: {
      // Without a network a request fails at once and says so, instead of waiting unseen.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 15_000 },
      // An answer may hold a password that is shown once.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const session = startSession(parts, () => queries.clear());
  applyTokens();
  applyPreferences();

  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <DashboardContext value={{ ...parts, session }}>
        <I18nextProvider i18n={createDashboardI18n(savedLanguage())}>
          <QueryClientProvider client={queries}>
            <Root />
            <Toasts />
          </QueryClientProvider>
        </I18nextProvider>
      </DashboardContext>
    </StrictMode>,
  );
}
