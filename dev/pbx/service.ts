import { WebSocketServer } from 'ws';
import { createSerial } from '@/utils/serial';
import { pbxWebhook, type Webhook } from '../seed/company';
import type { StackContext } from '../stack/context';
import { listen } from '../stack/listen';
import { jsonServer, type Routes } from '../world/json-server';
import type { PbxStatus, PbxSwitches } from './control';
import { emulatorDirectory } from './directory';
import { createPbx } from './pbx';
import type { CallNotice } from './types';

const MAX_MESSAGE_BYTES = 64 * 1024;

/** Posts one call's notices in order, and never makes the call wait for them. */
function noticePoster({ url, headers }: Webhook, stop: AbortSignal): (notice: CallNotice) => void {
  const inTurn = createSerial();
  return (notice) => {
    const request = {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...notice, at: Date.now() }),
    };
    inTurn(async () => {
      const response = await fetch(url, request);
      if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
    }).catch((error: unknown) => {
      if (!stop.aborted) console.warn(`The PBX webhook missed "${notice.event}": ${String(error)}`);
    });
  };
}

/** SIP over WebSocket, with the PBX's switches and `routes` over HTTP on the same port. */
export async function startPbx(context: StackContext, routes: Routes): Promise<void> {
  const { ports } = context;
  const stopping = new AbortController();
  const withoutWebhook = new Set<string>();
  const pbx = createPbx({
    ...emulatorDirectory(ports),
    webhook: (domain, companyId) =>
      withoutWebhook.has(domain)
        ? null
        : noticePoster(pbxWebhook(ports, companyId), stopping.signal),
  });

  const server = jsonServer({
    ...routes,
    control({ domain, running, webhook }: { domain: string } & Partial<PbxSwitches>): PbxStatus {
      const exchange = pbx.exchange(domain);
      if (running !== undefined) exchange.setRunning(running);
      if (webhook === true) withoutWebhook.delete(domain);
      if (webhook === false) withoutWebhook.add(domain);
      return {
        running: exchange.running,
        webhook: !withoutWebhook.has(domain),
        registered: exchange.registered.flatMap(({ line }) => line.owner?.extension ?? []),
      };
    },
  });

  const sockets = new WebSocketServer({ server, maxPayload: MAX_MESSAGE_BYTES });
  sockets.on('connection', (socket) => {
    const close = (): void => socket.terminate();
    const connection = pbx.connect({ send: (text) => socket.send(text), close });
    socket.on('message', (data: Buffer) => connection.receive(data.toString()));
    socket.on('close', () => connection.closed());
    socket.on('error', close);
  });
  context.onStop(() => {
    stopping.abort();
    for (const socket of sockets.clients) socket.terminate();
  });
  await listen(context, server, ports.pbx);
}
