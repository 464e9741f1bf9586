import type { Network } from '@/platform/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const report = (): void => listener({ online: navigator.onLine, path: 'browser' });
    const listening = new AbortController();
    for (const type of ['online', 'offline']) addEventListener(type, report, listening);
    report();
    return () => listening.abort();
  },
};
