import type { RTCSession } from 'jssip/lib/RTCSession';
import { shallow } from 'zustand/vanilla/shallow';
import type { EngineCall } from '@/platform/sip-engine';
import { Timer } from './timer';

export function newCall(
  call: Pick<EngineCall, 'id' | 'direction' | 'remoteNumber' | 'phase'>,
): EngineCall {
  return {
    ...call,
    answerWanted: false,
    muted: false,
    held: false,
    heldByRemote: false,
    transferring: false,
    reconnecting: false,
    startedAt: Date.now(),
    connectedAt: null,
  };
}

/** A call from its first sign to its end. */
export class LiveCall {
  /** A call known only by push has none. */
  session: RTCSession | null = null;
  microphone: Promise<MediaStream> | null = null;
  /** What the far end sends. */
  sound: MediaStream | null = null;
  /** A hold or resume is on its way, and the next one must wait for its answer. */
  negotiating = false;
  /** Bounds the present wait: for the INVITE, for an answer or for a transfer. */
  readonly deadline = new Timer();
  readonly followUp = new Timer();
  readonly mediaCheck = new Timer();
  over = false;

  constructor(
    public view: EngineCall,
    private readonly announce: (call: EngineCall) => void,
  ) {}

  get isConnected(): boolean {
    return this.view.phase === 'connected';
  }

  get isUnansweredIncoming(): boolean {
    return this.view.direction === 'in' && !this.isConnected;
  }

  get isWaiting(): boolean {
    return this.isUnansweredIncoming && !this.view.answerWanted;
  }

  change(changes: Partial<EngineCall>): void {
    const view = { ...this.view, ...changes };
    if (this.over || shallow(view, this.view)) return;
    this.view = view;
    this.announce(view);
  }

  release(): void {
    this.over = true;
    for (const timer of [this.deadline, this.followUp, this.mediaCheck]) timer.cancel();
    this.microphone?.then(
      (stream) => stream.getTracks().forEach((track) => track.stop()),
      () => undefined,
    );
  }
}
