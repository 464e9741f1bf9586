import type { RTCSessionEvent } from 'jssip/lib/UA';
import type { EndReason, EnginePhase } from '@/platform/sip-engine';
import { LINE_SCHEDULE } from '@/services/line/schedule';
import type { CallControl } from './call-control';
import { refusalFor } from './end-reasons';
import type { Line } from './line';
import { newCall, type LiveCall } from './live-call';
import type { LiveCalls } from './live-calls';

/** Makes one ringing call of a push and an INVITE, whichever comes first. */
export class IncomingCalls {
  pausedUntil: number | null = null;

  constructor(
    private readonly line: Line,
    private readonly calls: LiveCalls,
    private readonly control: CallControl,
  ) {}

  expect(callId: string, remoteNumber: string): void {
    if (this.calls.knows(callId)) return;
    const call = this.admit(callId, remoteNumber, 'expected');
    if (call) this.giveUpAfter(call, (this.line.schedule ?? LINE_SCHEDULE).inviteTimeoutMs);
    this.line.wakeForCall();
  }

  /** Runs inside JsSIP's callback, so that a refusal goes out in place of the 180. */
  onInvite(invite: RTCSessionEvent): void {
    const refusal = this.ring(invite);
    if (refusal) invite.session.terminate(refusalFor(refusal));
  }

  /** Returns why the call may not ring, if so. */
  private ring({ session, request }: RTCSessionEvent): EndReason | null {
    const { calls, line } = this;
    if (!line.schedule) return 'unavailable';
    const callId = request.getHeader('X-Offhook-Call') || request.getHeader('Call-ID');
    const endedBefore = calls.past.get(callId);
    if (endedBefore) return endedBefore;

    // A hunt group may offer a call again under its old id. It rings again, as a new call.
    const unusedId = calls.knows(callId) ? crypto.randomUUID() : callId;
    const number = session.remote_identity.uri.user ?? '';
    const call = calls.find(callId) ?? this.admit(unusedId, number, 'offered');
    if (!call || call.session) return 'turned-away';
    call.change({ phase: 'offered' });
    this.giveUpAfter(call, call.view.startedAt + line.schedule.ringTimeoutMs - Date.now());
    this.control.attach(call, session);
    return null;
  }

  private admit(id: string, remoteNumber: string, phase: EnginePhase): LiveCall | null {
    const view = newCall({ id, direction: 'in', remoteNumber, phase });
    const paused = view.startedAt < (this.pausedUntil ?? 0);
    if (!paused && !this.calls.isFull) return this.calls.add(view);
    this.calls.record(view, 'turned-away');
    return null;
  }

  private giveUpAfter(call: LiveCall, ms: number): void {
    call.deadline.after(ms, () => this.calls.end(call, 'no-answer'));
  }
}
