import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { signIn } from '@/api-client/auth';
import { callFunction } from '@/api-client/call-function';
import { connectEmulators } from '../../dev/emulator-backend';
import { testPorts } from './stack';

/** The app's own API client in Node, signed out. Failures are `RefusalError`s. */
export function newClient() {
  const backend = connectEmulators(testPorts(), inMemoryPersistence, randomUUID());
  const through =
    (name: 'employee' | 'admin') =>
    (action: string, input: unknown = {}): Promise<any> =>
      callFunction(backend.functions, name, { action, input }, 80_000);
  return { backend, perform: through('employee'), administer: through('admin') };
}

export async function clientOf({ login, password }) {
  const client = newClient();
  await signIn(client.backend.auth, login, password);
  return client;
}
