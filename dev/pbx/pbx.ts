import { randomUUID } from 'node:crypto';
import { createSerial } from '@/utils/serial';
import { challenge, parseCredentials, provesPassword } from './digest';
import { Exchange } from './exchange';
import type { Peer } from './peer';
import {
  addressIn,
  formatSip,
  header,
  methodOf,
  parseSip,
  responseTo,
  statusOf,
  type SipMessage,
} from './sip-message';
import type { PbxHost, Wire } from './types';

interface Connection {
  receive(text: string): void;
  closed(): void;
}

export interface Pbx {
  exchange(domain: string): Exchange;
  connect(wire: Wire): Connection;
}

/** A small registrar and proxy for phones that each keep one connection to it. */
export function createPbx(host: PbxHost): Pbx {
  const exchanges = new Map<string, Exchange>();

  function exchangeOf(domain: string): Exchange {
    const exchange = exchanges.get(domain) ?? new Exchange(domain, host);
    exchanges.set(domain, exchange);
    return exchange;
  }

  function connect(wire: Wire): Connection {
    const nonce = randomUUID();
    // Looking up an account takes a moment, and a CANCEL must not overtake its INVITE.
    const inTurn = createSerial();
    let exchange: Exchange | undefined;
    let peer: Peer | undefined;

    async function authenticate(at: Exchange, request: SipMessage): Promise<Peer | undefined> {
      const given = parseCredentials(header(request, 'Authorization'));
      if (given.nonce !== nonce) {
        const headers = { 'WWW-Authenticate': challenge(at.domain, nonce) };
        return void wire.send(formatSip(responseTo(request, '401 Unauthorized', headers)));
      }
      const accounts = await host.accounts(at.domain, given.username ?? '');
      const line = accounts.find((it) => provesPassword(given, methodOf(request), it.password));
      if (line) return at.admit(line, request, wire);
      at.disconnect(wire);
      return void wire.send(formatSip(responseTo(request, '403 Forbidden')));
    }

    async function handle(text: string): Promise<void> {
      if (!text.trim()) return wire.send('\r\n');
      const message = parseSip(text);
      exchange ??= exchangeOf(addressIn(message.firstLine).host);
      if (!exchange.running) return wire.close();

      const request = statusOf(message) ? null : methodOf(message);
      if (request === 'REGISTER') {
        peer = await authenticate(exchange, message);
        if (peer) exchange.register(peer, message);
      } else if (request === 'INVITE' && !header(message, 'To').includes(';tag=')) {
        peer ??= await authenticate(exchange, message);
        if (peer) await exchange.invite(peer, message);
      } else if (peer) {
        exchange.relay(peer, message);
      }
    }

    return {
      receive(text) {
        inTurn(() => handle(text)).catch((error: unknown) => {
          console.warn(`The PBX dropped a connection: ${String(error)}`);
          wire.close();
        });
      },
      closed: () => void inTurn(async () => exchange?.disconnect(wire)),
    };
  }

  return { exchange: exchangeOf, connect };
}
