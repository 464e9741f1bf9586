import { randomUUID } from 'node:crypto';
import { Call } from './call';
import { Peer } from './peer';
import {
  addressIn,
  byeAfter,
  followUp,
  header,
  methodOf,
  responseTo,
  statusOf,
  withHeader,
  type SipMessage,
} from './sip-message';
import type { CallNotice, PbxHost, PbxLine, Wire } from './types';

/** The phones and calls of one SIP domain. Audio goes straight from phone to phone. */
export class Exchange {
  private readonly peers = new Map<string, Peer>();
  private readonly calls = new Map<string, Call>();
  running = true;

  constructor(
    readonly domain: string,
    private readonly host: PbxHost,
  ) {}

  get registered(): Peer[] {
    return [...this.peers.values()].filter((peer) => peer.registered);
  }

  /** Stopping closes every connection, and so forgets every registration. */
  setRunning(running: boolean): void {
    this.running = running;
    if (!running) for (const { wire } of this.peers.values()) wire?.close();
  }

  admit(line: PbxLine, request: SipMessage, wire: Wire): Peer {
    const contact = addressIn(header(request, 'Contact')).uri;
    const key = `${line.id} ${contact}`;
    const peer = this.peers.get(key) ?? new Peer(line, contact);
    this.peers.set(key, peer);
    // The administrator may have given the account another extension.
    peer.line.owner = line.owner;
    peer.attach(wire);
    return peer;
  }

  disconnect(wire: Wire): void {
    for (const peer of this.peers.values()) {
      if (peer.wire !== wire) continue;
      peer.detach();
      for (const call of this.calls.values()) call.lose(peer);
    }
  }

  /** A registration lasts as long as its connection. */
  register(peer: Peer, request: SipMessage): void {
    const Contact = header(request, 'Contact');
    peer.registered = !/;expires=0\b/.test(Contact) && header(request, 'Expires') !== '0';
    peer.send(responseTo(request, '200 OK', peer.registered ? { Contact } : {}));
    if (peer.registered) for (const call of this.calls.values()) call.offerTo(peer);
  }

  async invite(caller: Peer, invite: SipMessage): Promise<void> {
    const reply = (status: string): void => caller.send(responseTo(invite, status));
    reply('100 Trying');
    const line = await this.host.route(this.domain, addressIn(invite.firstLine).user, caller.line);
    if (!line) return reply('404 Not Found');
    const { owner } = line;
    if (owner && line.id === caller.line.id) return reply('486 Busy Here');
    const webhook = owner && this.host.webhook(this.domain, owner.companyId);
    const phones = this.registered.filter((peer) => peer.line.id === line.id && peer !== caller);
    if (phones.length === 0 && !webhook) return reply('480 Temporarily Unavailable');

    // An employee's calls show their extension, whatever their phone claims.
    const claimed = header(invite, 'From');
    const from = caller.line.owner?.extension ?? addressIn(claimed).user;
    const shown = caller.line.owner ? claimed.replace(/sip:[^@]+@/, `sip:${from}@`) : claimed;
    const callId = randomUUID();
    const offer = withHeader(withHeader(invite, 'From', shown), 'X-Offhook-Call', callId);

    const dialog = header(invite, 'Call-ID');
    const report = (event: CallNotice['event']): void => {
      if (event === 'ended') this.calls.delete(dialog);
      if (owner) webhook?.({ event, callId, extension: owner.extension, from });
    };
    const call = new Call({ caller, invite, offer, lineId: line.id, report });
    this.calls.set(dialog, call);
    for (const peer of phones) call.offerTo(peer);
  }

  /** Everything but a REGISTER and a call's first INVITE. */
  relay(sender: Peer, message: SipMessage): void {
    const [method, status] = [methodOf(message), statusOf(message)];
    const taken = this.calls.get(header(message, 'Call-ID'))?.receive(sender, message);
    if (method === 'INVITE' && status >= 300) return sender.send(followUp(message, 'ACK'));
    if (taken) return;

    if (method === 'INVITE' && status >= 200) {
      // The answer crossed a CANCEL.
      sender.send(followUp(message, 'ACK'));
      sender.send(byeAfter(message));
    } else if (!status && method !== 'ACK') {
      sender.send(responseTo(message, method === 'OPTIONS' ? '200 OK' : '481 No Such Call'));
    }
  }
}
