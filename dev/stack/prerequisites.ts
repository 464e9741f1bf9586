import { spawnSync } from 'node:child_process';
import { FIRST_PORT, PORT_NAMES, portsFrom, type Ports } from './addresses';
import { firstBusyPort } from './free-ports';

const LOWEST_PORT = 1024;
const HIGHEST_PORT = 65_536 - PORT_NAMES.length;

function requireProgram(command: string, args: string[], advice: string): void {
  if (spawnSync(command, args, { stdio: 'ignore' }).status !== 0) throw new Error(advice);
}

export function requirePrograms(): void {
  requireProgram('java', ['-version'], 'Java is not installed. The Firestore emulator needs it.');
  requireProgram('which', ['firebase'], 'The Firebase CLI is missing: npm i -g firebase-tools@14');
}

/** The ports of `npm run dev`, given OFFHOOK_PORT. Rejects if it cannot have them. */
export async function requirePorts(setting: string | undefined): Promise<Ports> {
  const first = Number(setting || FIRST_PORT);
  if (!Number.isInteger(first) || first < LOWEST_PORT || first > HIGHEST_PORT) {
    throw new Error(`OFFHOOK_PORT must be a number from ${LOWEST_PORT} to ${HIGHEST_PORT}.`);
  }
  const ports = portsFrom(first);
  const busy = await firstBusyPort(ports);
  if (busy) throw new Error(`Port ${busy} is in use. Free it, or set OFFHOOK_PORT to another.`);
  return ports;
}
