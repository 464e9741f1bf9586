import { UA, type Socket } from 'jssip';
import type { RTCSessionEvent } from 'jssip/lib/UA';
import type { LineError, SipAccount } from '@schemas/sip-account';
import type { EngineHost } from './host';

/** JsSIP announces only a first registration, and the probe must hear of every renewal. */
const REGISTRATION_ACCEPTED = /^SIP\/2\.0 200 .*\r\nCSeq: *\d+ REGISTER\r\n/is;
const PASSWORD_REFUSALS = [401, 403, 407];

interface LinkListener {
  registered(): void;
  failed(error: LineError): void;
  session(event: RTCSessionEvent): void;
}

export interface SipLink {
  ua: UA;
  /** Registers over a new connection. Calls carry over. */
  reconnect(): void;
  disconnect(): void;
  /** Unregisters, and reports nothing more. */
  close(): void;
}

/** JsSIP on a connection that the engine opens and drops by its own schedule. */
export function createSipLink(
  host: EngineHost,
  account: SipAccount,
  renewSec: number,
  listener: LinkListener,
): SipLink {
  // A browser cannot open a TLS socket, so the dev PBX takes SIP over a WebSocket on loopback.
  const url = `ws://${account.server}:${account.port}`;
  let wire: WebSocket | null = null;
  let closed = false;

  function dropWire(): void {
    if (!wire) return;
    wire.onopen = wire.onmessage = wire.onclose = null;
    wire.close();
    wire = null;
  }

  // JsSIP fills in the callbacks.
  const socket = {
    url,
    via_transport: 'WS',
    sip_uri: `sip:${account.server}:${account.port};transport=ws`,
    connect() {},
    disconnect: dropWire,
    send(message: string) {
      if (wire?.readyState !== WebSocket.OPEN) return false;
      wire.send(message);
      return true;
    },
  } as Socket;

  const ua = new UA({
    sockets: [socket],
    uri: `sip:${encodeURIComponent(account.username)}@${account.domain}`,
    password: account.password,
    register: false,
    register_expires: renewSec,
    session_timers: false,
    // The engine's own ring deadline comes first.
    no_answer_timeout: 3600,
  });
  ua.on('newRTCSession', (event: RTCSessionEvent) => listener.session(event));
  ua.on('registrationFailed', ({ response }) => {
    if (!response || closed) return;
    const refused = PASSWORD_REFUSALS.includes(response.status_code);
    listener.failed(refused ? 'password-refused' : 'rejected');
  });
  ua.start();

  function disconnect(): void {
    dropWire();
    if (ua.isConnected()) socket.ondisconnect(false);
  }

  return {
    ua,
    disconnect,
    reconnect() {
      disconnect();
      wire = host.openSocket(url, 'sip');
      wire.onopen = () => {
        socket.onconnect();
        ua.register();
      };
      wire.onmessage = ({ data }: MessageEvent<string>) => {
        socket.ondata(data);
        if (!closed && REGISTRATION_ACCEPTED.test(data)) listener.registered();
      };
      wire.onclose = () => closed || listener.failed('unreachable');
    },
    close() {
      closed = true;
      // A registration that is still on its way would otherwise succeed after the stop.
      if (!ua.isRegistered()) disconnect();
      ua.stop();
    },
  };
}
