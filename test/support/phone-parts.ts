import { createStore } from 'zustand/vanilla';
import { createDiagnosticLog } from '@/services/diagnostics/diagnostic-log';
import { openSavedData } from '@/services/storage/saved-data';
import { memoryStorage } from './memory-storage';

/** What the calling services need of a phone. A second one on the same storage is a restart. */
export function phoneParts({ storage = memoryStorage(), online = true } = {}) {
  const shown = createStore(() => ({ active: true }));
  const cleanUps = [];
  return {
    storage,
    saved: openSavedData(storage),
    network: createStore(() => ({ online, path: '' })),
    log: createDiagnosticLog(),
    foreground: {
      isActive: () => shown.getState().active,
      subscribe: (listener) => shown.subscribe(({ active }) => listener(active)),
    },
    noteRefusal() {},
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    returnToApp: () => shown.setState({ active: true }),
    close: () => Promise.all(cleanUps.map((cleanUp) => cleanUp())),
  };
}
