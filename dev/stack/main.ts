// `npm run dev`. It runs on `node --import tsx`, because the `tsx` command kills a script that is
// busy when Ctrl-C comes, which would leave the emulators running.
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { seed } from '../seed';
import { urlOf, type Ports } from './addresses';
import { STATE_ROOT } from './context';
import { describeStack } from './describe';
import { requirePorts, requirePrograms } from './prerequisites';
import { startStack } from './start-stack';

const STACK_FILE = path.join(STATE_ROOT, 'stack.json');

async function seedAndAnnounce(ports: Ports): Promise<void> {
  const stack = describeStack(ports, await seed(ports));
  writeFileSync(STACK_FILE, JSON.stringify(stack, null, 2));
  process.on('exit', () => rmSync(STACK_FILE, { force: true }));

  console.table(stack.accounts, ['login', 'password', 'role', 'extension']);
  console.log(`
  Start here     ${urlOf(ports.world)}   the app beside the outside world
  App alone      ${stack.appUrl}
  Dashboard      ${stack.dashboardUrl}
  Demo website   ${urlOf(ports.site)}

Logs are in dev/.state/. Ctrl-C stops everything.`);
}

async function main(): Promise<void> {
  requirePrograms();
  const ports = await requirePorts(process.env.OFFHOOK_PORT);
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });

  console.log('Starting Offhook. The first start takes a few minutes.');
  rmSync(STACK_FILE, { force: true });
  const { ready, stop } = startStack(ports, 'live');
  const served = ready.then(() => seedAndAnnounce(ports)).then(() => interrupted);
  await Promise.race([served, interrupted]).finally(stop);
}

main().then(
  () => process.exit(),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  },
);
