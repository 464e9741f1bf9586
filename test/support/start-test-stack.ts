import { findFreePorts } from '../../dev/stack/free-ports';
import { requirePrograms } from '../../dev/stack/prerequisites';
import { startStack } from '../../dev/stack/start-stack';

/** Starts one empty stack for the whole run, and returns what stops it. */
export async function startTestStack(pages: 'built' | 'none') {
  if (process.env.OFFHOOK_TEST_PORT) return async () => {};
  requirePrograms();
  const ports = await findFreePorts();
  process.env.OFFHOOK_TEST_PORT = String(ports.world);
  const { ready, stop } = startStack(ports, pages);
  await ready;
  return stop;
}
