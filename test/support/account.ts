import { createStore } from 'zustand/vanilla';
import { createDiagnosticLog } from '@/services/diagnostics/diagnostic-log';
import { openSavedData } from '@/services/storage/saved-data';
import { memoryStorage } from './memory-storage';

/** As much of Anna's account as a service needs. A second one on the same storage is a restart. */
export function testAccount({ storage = memoryStorage() as any, online = true } = {}) {
  const shown = createStore(() => ({ active: true }));
  const cleanUps = [];
  const close = () => Promise.all(cleanUps.map((cleanUp) => cleanUp()));
  let killed = false;
  // A killed process finishes none of the writes that it had queued.
  const whileAlive = new Proxy(storage, {
    get: (_, method) => (killed ? () => new Promise(() => {}) : storage[method]),
  });
  return {
    userId: 'anna',
    storage,
    saved: openSavedData(whileAlive),
    network: createStore(() => ({ online, path: '' })),
    log: createDiagnosticLog(),
    foreground: {
      isActive: () => shown.getState().active,
      subscribe: (listener) => shown.subscribe(({ active }) => listener(active)),
    },
    noteRefusal() {},
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    returnToApp: () => shown.setState({ active: true }),
    close,
    kill() {
      killed = true;
      void close();
    },
  };
}
