import { findFreePorts } from '../../dev/stack/free-ports';
import { startStack } from '../../dev/stack/start-stack';

/** Starts one empty stack for the whole run, and returns what stops it. */
export async function startTestStack(pages: 'live' | 'built' | 'none') {
  if (process.env.OFFHOOK_TEST_PORT) return async () => {};
  const ports = await findFreePorts();
  process.env.OFFHOOK_TEST_PORT = String(ports.world);
  return startStack(ports, pages);
}
