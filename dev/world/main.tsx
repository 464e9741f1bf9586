import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { applyTokens } from '../../dashboard/src/lib/tokens';
import { NORTHLINE } from '../seed/plans';
import { HOST } from '../stack/addresses';
import { WorldPage } from './world-page';

// The handsets talk only to the stack's own address, and "localhost" is another origin.
if (location.hostname !== HOST) location.hostname = HOST;

const companyId = new URLSearchParams(location.search).get('company') ?? NORTHLINE.id;
// The stack is on this machine, so it answers with no network too.
const always = { networkMode: 'always' } as const;
const queries = new QueryClient({ defaultOptions: { queries: always, mutations: always } });

applyTokens();
createRoot(document.body.appendChild(document.createElement('div'))).render(
  <QueryClientProvider client={queries}>
    <WorldPage companyId={companyId} />
  </QueryClientProvider>,
);
