import { once } from 'node:events';
import type { Server } from 'node:http';
import { HOST } from './addresses';
import type { StackContext } from './context';

/** Puts a stand-in's HTTP server on loopback until the stack stops. */
export async function listen(context: StackContext, server: Server, port: number): Promise<void> {
  await once(server.listen(port, HOST), 'listening');
  context.onStop(() => {
    server.close();
    server.closeAllConnections();
  });
}
