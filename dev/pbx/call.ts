import { setTimeout as sleep } from 'node:timers/promises';
import type { Peer } from './peer';
import { followUp, methodOf, responseTo, statusOf, type SipMessage } from './sip-message';
import type { CallNotice } from './types';

/** How long an INVITE is kept for a sleeping phone, and how long an awake one may ring. */
const PARK_MS = 30_000;
const RING_MS = 120_000;

const ANSWERED_ELSEWHERE = { Reason: 'SIP;cause=200;text="Call completed elsewhere"' };

interface CallPlan {
  caller: Peer;
  /** As the caller sent it, and as the callee's phones get it. */
  invite: SipMessage;
  offer: SipMessage;
  lineId: string;
  report: (event: CallNotice['event']) => void;
}

/** Rings every phone of a line, then relays between the caller and the one that answers. */
export class Call {
  private readonly offered = new Set<Peer>();
  private readonly ringing = new Set<Peer>();
  private callee: Peer | null = null;
  private deadline: Promise<void> | null = null;

  constructor(private readonly plan: CallPlan) {
    this.giveUpAfter(PARK_MS, '480 Temporarily Unavailable');
    plan.report('incoming');
  }

  /** Also serves a phone that registers while the call waits. */
  offerTo(peer: Peer): void {
    if (this.callee || peer.line.id !== this.plan.lineId) return;
    if (peer === this.plan.caller || this.offered.has(peer)) return;
    this.offered.add(peer);
    this.ringing.add(peer);
    this.giveUpAfter(RING_MS, '408 Request Timeout');
    peer.send(this.plan.offer);
  }

  /** Returns false for a message from a phone that has no part in the call. */
  receive(sender: Peer, message: SipMessage): boolean {
    const { caller } = this.plan;
    if (this.ringing.has(sender)) this.fromRinging(sender, message);
    else if (sender === this.callee) this.relay(message, caller);
    else if (sender !== caller) return false;
    else if (methodOf(message) === 'CANCEL') this.cancel(message);
    else if (this.callee) this.relay(message, this.callee);
    return true;
  }

  /** An answered call waits for its phone to come back. */
  lose(peer: Peer): void {
    if (peer === this.plan.caller) this.refuse('480 Temporarily Unavailable');
  }

  private cancel(request: SipMessage): void {
    this.plan.caller.send(responseTo(request, '200 OK'));
    this.refuse('487 Request Terminated');
  }

  private relay(message: SipMessage, to: Peer): void {
    to.send(message);
    if (methodOf(message) !== 'BYE') return;
    (to === this.callee ? this.plan.caller : this.callee)?.send(responseTo(message, '200 OK'));
    this.plan.report('ended');
  }

  private fromRinging(peer: Peer, response: SipMessage): void {
    const status = statusOf(response);
    if (methodOf(response) !== 'INVITE' || status <= 100) return;
    if (status < 200) return this.plan.caller.send(response);

    this.ringing.delete(peer);
    if (status < 300) this.callee = peer;
    const othersRing = [...this.ringing].some(({ wire }) => wire);
    if (this.callee || status >= 600 || !othersRing) this.settle(response);
  }

  private refuse(status: string): void {
    if (!this.callee) this.settle(responseTo(this.plan.invite, status));
  }

  private settle(response: SipMessage): void {
    this.deadline = null;
    const cancel = followUp(this.plan.offer, 'CANCEL', this.callee ? ANSWERED_ELSEWHERE : {});
    for (const peer of this.ringing) peer.send(cancel);
    this.ringing.clear();
    this.plan.caller.send(response);
    this.plan.report(this.callee ? 'answered' : 'ended');
  }

  private giveUpAfter(ms: number, status: string): void {
    const deadline = sleep(ms, null, { ref: false }).then(() => {
      if (this.deadline === deadline) this.refuse(status);
    });
    this.deadline = deadline;
  }
}
