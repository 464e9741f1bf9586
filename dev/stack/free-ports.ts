import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { HOST, PORT_NAMES, portsFrom, type Ports } from './addresses';

function isFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().on('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

export async function firstBusyPort(ports: Ports): Promise<number | undefined> {
  for (const port of Object.values(ports)) if (!(await isFree(port))) return port;
  return undefined;
}

/** Ports for a test run, so that it can go on beside `npm run dev`. */
export async function findFreePorts(): Promise<Ports> {
  // Below the range from which the system picks ports for outgoing connections.
  const ports = portsFrom(20_000 + randomInt(600) * PORT_NAMES.length);
  return (await firstBusyPort(ports)) ? findFreePorts() : ports;
}
