// `npm run dev`
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { seed } from '../seed';
import { FIRST_PORT, portsFrom, urlOf } from './addresses';
import { STATE_ROOT } from './context';
import { describeStack } from './describe';
import { startStack } from './start-stack';

const STACK_FILE = path.join(STATE_ROOT, 'stack.json');

async function main(): Promise<void> {
  const ports = portsFrom(Number(process.env.OFFHOOK_PORT ?? FIRST_PORT));
  let stop = (): Promise<void> => Promise.resolve();
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit())));
  }

  console.log('Starting Offhook. The first start takes a few minutes.');
  rmSync(STACK_FILE, { force: true });
  stop = await startStack(ports, 'live');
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

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
