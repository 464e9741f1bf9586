import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LineStatus } from '@schemas/sip-account';
import type { Directory } from './directory/directory';
import type { Account } from './session/account';

export interface Calling {
  line: { store: StoreApi<LineStatus>; retry(): void };
  unsentCount(): number;
  sync(): Promise<void>;
}

export function startCalling(_account: Account, _directory: Directory): Calling {
  const store = createStore<LineStatus>(() => ({
    registrationState: 'unregistered',
    lastError: null,
  }));
  return { line: { store, retry() {} }, unsentCount: () => 0, async sync() {} };
}
