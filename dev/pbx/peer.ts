import { formatSip, methodOf, statusOf, type SipMessage } from './sip-message';
import type { PbxLine, Wire } from './types';

/** One phone, known by its Contact address, so that its calls outlast a connection. */
export class Peer {
  registered = false;
  wire: Wire | null = null;
  private readonly unsent: string[] = [];

  constructor(
    readonly line: PbxLine,
    private readonly contact: string,
  ) {}

  send(message: SipMessage): void {
    const requestLine = `${methodOf(message)} ${this.contact} SIP/2.0`;
    const text = formatSip(statusOf(message) ? message : { ...message, firstLine: requestLine });
    if (this.wire) this.wire.send(text);
    else this.unsent.push(text);
  }

  attach(wire: Wire): void {
    this.wire = wire;
    for (const text of this.unsent.splice(0)) wire.send(text);
  }

  detach(): void {
    this.wire = null;
    this.registered = false;
  }
}
