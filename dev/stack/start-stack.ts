import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { settleAll } from '../../functions/src/core/settle-all';
import { startChannelStandIns } from '../channels/service';
import { startDashboardPage } from '../dashboard/service';
import { startMediaServer } from '../media/service';
import { startWorld } from '../world/service';
import type { Ports } from './addresses';
import { startAppPage } from './app-page';
import { STATE_ROOT, type StackContext } from './context';
import { startEmulators } from './emulators';
import { firstBusyPort } from './free-ports';
import { requireProgram } from './programs';

const SERVICES: ((context: StackContext) => Promise<void>)[] = [
  startEmulators,
  startAppPage,
  startDashboardPage,
  startWorld,
  startMediaServer,
  startChannelStandIns,
];

/** Starts the emulators, the stand-ins and the pages on loopback. Returns what stops them. */
export async function startStack(
  ports: Ports,
  pages: StackContext['pages'],
): Promise<() => Promise<void>> {
  requireProgram('java', ['-version'], 'Java is not installed. The Firestore emulator needs it.');
  requireProgram('which', ['firebase'], 'The Firebase CLI is missing: npm i -g firebase-tools@14');
  const busy = await firstBusyPort(ports);
  if (busy) throw new Error(`Port ${busy} is in use. Free it, or set OFFHOOK_PORT to another.`);

  const stateDir = path.join(STATE_ROOT, String(ports.world));
  const removeState = (): Promise<void> => rm(stateDir, { recursive: true, force: true });
  await removeState();
  await mkdir(stateDir, { recursive: true });

  const cleanUps: (() => unknown)[] = [];
  const context: StackContext = { ports, pages, stateDir, onStop: (fn) => cleanUps.push(fn) };
  async function stop(): Promise<void> {
    await Promise.allSettled(cleanUps.splice(0).map(async (cleanUp) => await cleanUp()));
    await removeState();
  }

  try {
    await settleAll(SERVICES.map((start) => start(context)));
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
