import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectBackend, type Backend } from '@/api-client/backend';
import { DEMO_PROJECT, HOST, type Ports } from './stack/addresses';

export function connectEmulators(ports: Ports, persistence: Persistence, name?: string): Backend {
  const backend = connectBackend(DEMO_PROJECT, persistence, name);
  connectAuthEmulator(backend.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, HOST, ports.firestore);
  connectFunctionsEmulator(backend.functions, HOST, ports.functions);
  return backend;
}
