import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import ipaddr from 'ipaddr.js';
import { ChannelError, connectionError } from '../channel-error';

const CONNECT_TIMEOUT_MS = 8000;
const ADDRESSES_TRIED = 3;

interface Target {
  host: string;
  port: number;
  /** Whether the caller will speak TLS on the socket. */
  encrypted: boolean;
}

/** The only way to a host that a company or a payload names. */
export type Dialer = (target: Target) => Promise<Socket>;

interface Network {
  resolve(host: string): Promise<string[]>;
  open(address: string, port: number): Promise<Socket>;
}

const systemNetwork: Network = {
  async resolve(host) {
    const found = await lookup(host, { all: true });
    return found.sort((a, b) => a.family - b.family).map(({ address }) => address);
  },
  async open(address, port) {
    const socket = connect(port, address);
    try {
      await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
      return socket;
    } catch (error) {
      socket.destroy();
      throw error;
    }
  },
};

/** The release's rule: TLS, to an address of the public internet. */
export function isPublicTls(address: string, encrypted: boolean): boolean {
  const ip = ipaddr.process(address);
  const routed =
    ip instanceof ipaddr.IPv4
      ? !ip.match(ipaddr.IPv4.parseCIDR('198.18.0.0/15'))
      : ip.match(ipaddr.IPv6.parseCIDR('2000::/3'));
  return encrypted && routed && ip.range() === 'unicast';
}

/** It connects to the very address that it checked, so a second DNS answer changes nothing. */
export function createDialer(allows: typeof isPublicTls, network = systemNetwork): Dialer {
  return async ({ host, port, encrypted }) => {
    let failure: unknown;
    const addresses = await network.resolve(host).catch((error: unknown) => {
      throw connectionError(error);
    });
    if (!addresses.every((address) => allows(address, encrypted))) {
      throw new ChannelError('not-public', host);
    }
    for (const address of addresses.slice(0, ADDRESSES_TRIED)) {
      try {
        return await network.open(address, port);
      } catch (error) {
        failure = error;
      }
    }
    throw connectionError(failure);
  };
}
