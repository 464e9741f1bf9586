import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { startChannelStandIns } from '../channels/service';
import { startDashboardPage } from '../dashboard/service';
import { startMediaServer } from '../media/service';
import { startWorld } from '../world/service';
import type { Ports } from './addresses';
import { startAppPage } from './app-page';
import { STATE_ROOT, type StackContext } from './context';
import { startEmulators } from './emulators';

const SERVICES: ((context: StackContext) => Promise<void>)[] = [
  startEmulators,
  startAppPage,
  startDashboardPage,
  startWorld,
  startMediaServer,
  startChannelStandIns,
];

interface Stack {
  /** Rejects as soon as one service fails, having stopped the others. */
  ready: Promise<void>;
  /** May be called at any moment, and more than once. */
  stop: () => Promise<void>;
}

/** Starts the emulators, the stand-ins and the pages on loopback. */
export function startStack(ports: Ports, pages: StackContext['pages']): Stack {
  const stateDir = path.join(STATE_ROOT, String(ports.world));
  const removeState = (): Promise<void> =>
    rm(stateDir, { recursive: true, force: true, maxRetries: 3 });
  const cleanUps: (() => unknown)[] = [];
  let stopping: Promise<void> | undefined;

  async function cleanUp(): Promise<void> {
    await Promise.allSettled(cleanUps.splice(0).map(async (each) => await each()));
    await removeState();
  }
  const stop = (): Promise<void> => (stopping ??= cleanUp());

  function onStop(each: () => unknown): void {
    cleanUps.push(each);
    // A service that was still starting when the stack stopped.
    if (stopping) void cleanUp();
  }

  async function start(): Promise<void> {
    await removeState();
    await mkdir(stateDir, { recursive: true });
    try {
      await Promise.all(SERVICES.map((service) => service({ ports, pages, stateDir, onStop })));
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { ready: start(), stop };
}
