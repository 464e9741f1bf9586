import type { EndedCall, EndReason, EngineCall, EngineEvent } from '@/platform/sip-engine';
import { refusalFor } from './end-reasons';
import type { EngineHost } from './host';
import { LiveCall } from './live-call';

const MAX_LIVE_CALLS = 2;

function endedAs(call: EngineCall, reason: EndReason): EndedCall {
  const { id, direction, remoteNumber, startedAt, connectedAt } = call;
  return { id, direction, remoteNumber, startedAt, connectedAt, endedAt: Date.now(), reason };
}

/** The calls that are going on. Each one leaves once, into the journal. */
export class LiveCalls {
  all: LiveCall[] = [];
  journal: EndedCall[];
  /** Calls that have ended. Those whose INVITE is still to come keep their reason for it. */
  readonly past = new Map<string, EndReason | null>();

  constructor(
    private readonly host: EngineHost,
    readonly emit: (event: EngineEvent) => void,
  ) {
    this.journal = host.loadJournal();
  }

  get isFull(): boolean {
    return this.all.length >= MAX_LIVE_CALLS;
  }

  get inProgress(): LiveCall | undefined {
    return this.all.find((call) => !call.isWaiting);
  }

  find(callId: string): LiveCall | undefined {
    return this.all.find(({ view }) => view.id === callId);
  }

  knows(id: string): boolean {
    return !!this.find(id) || this.past.has(id) || this.journal.some((call) => call.id === id);
  }

  add(view: EngineCall): LiveCall {
    const announce = (call: EngineCall): void => {
      this.save();
      this.emit({ type: 'call', call });
    };
    const call = new LiveCall(view, announce);
    this.all = [...this.all, call];
    announce(view);
    return call;
  }

  /** Ends a call, and tells the far end unless the ending came from there. */
  end(call: LiveCall, reason: EndReason): void {
    if (call.over) return;
    call.release();
    this.all = this.all.filter((other) => other !== call);
    this.record(call.view, reason);
    if (call.session?.isEnded() !== false) return;
    call.session.terminate(call.isUnansweredIncoming ? refusalFor(reason) : {});
  }

  /** Also serves a call that is over before it could ring. */
  record(view: EngineCall, reason: EndReason): void {
    const call = endedAs(view, reason);
    this.past.set(view.id, view.phase === 'expected' || reason === 'declined' ? reason : null);
    this.journal = [...this.journal, call];
    this.save();
    this.emit({ type: 'ended', call });
  }

  forget(callIds: string[]): void {
    const forgotten = new Set(callIds);
    this.journal = this.journal.filter(({ id }) => !forgotten.has(id));
    this.save();
  }

  /** If the page dies now, the next start finds the live calls as failed ones. */
  private save(): void {
    const drafts = this.all.map(({ view }) => endedAs(view, 'failed'));
    this.host.saveJournal([...this.journal, ...drafts]);
  }
}
