import type { OutgoingEvent, RTCSession } from 'jssip/lib/RTCSession';
import type { EngineCall } from '@/platform/sip-engine';
import { endReasonOf } from './end-reasons';
import type { EngineHost } from './host';
import type { Line } from './line';
import { newCall, type LiveCall } from './live-call';
import type { LiveCalls } from './live-calls';
import { watchMedia } from './media-watch';
import { followSession, soundOf } from './sessions';

const DIALABLE = /^[0-9*#+]+$/;
const BUSY_DIALOG_RETRY_MS = 100;

/** What the user asks of a call. A wish shows at once and is carried out when the dialog allows. */
export class CallControl {
  constructor(
    private readonly host: EngineHost,
    private readonly line: Line,
    private readonly calls: LiveCalls,
  ) {}

  dial(id: string, remoteNumber: string): void {
    const { calls, line } = this;
    if (calls.knows(id)) return;
    const view = newCall({ id, direction: 'out', remoteNumber, phase: 'dialing' });
    if (!DIALABLE.test(remoteNumber) || !line.isRegistered || calls.isFull || calls.inProgress) {
      return calls.record(view, 'failed');
    }
    const call = calls.add(view);
    this.withMicrophone(call, (mediaStream) => {
      if (line.ua) this.attach(call, line.ua.call(remoteNumber, { mediaStream }));
    });
  }

  attach(call: LiveCall, session: RTCSession): void {
    call.session = session;
    session.on('progress', ({ response }: OutgoingEvent) => {
      if (call.view.direction === 'in' || call.isConnected) return;
      if (response.body) call.sound ??= soundOf(session);
      call.change({ phase: call.sound ? 'early-media' : 'ringback' });
    });
    followSession(session, {
      replaced: (next) => (call.session = next),
      answered: (answered) => this.connect(call, answered),
      heldByRemote: (heldByRemote) => call.change({ heldByRemote }),
      ended: (event) => this.calls.end(call, endReasonOf(call.view, event)),
    });
    this.carryOut(call);
  }

  answer(call: LiveCall): void {
    if (!call.isWaiting) return;
    if (this.calls.inProgress) this.hangUp(this.calls.inProgress);
    this.wish(call, { answerWanted: true });
  }

  hangUp(call: LiveCall): void {
    this.calls.end(call, call.isUnansweredIncoming ? 'declined' : 'hung-up');
  }

  wish(call: LiveCall, changes: Partial<EngineCall>): void {
    call.change(changes);
    this.carryOut(call);
  }

  /** As SIP INFO, because a browser at the far end cannot see RFC 4733 events. */
  sendDigit({ session, sound }: LiveCall, digit: string): void {
    if (/^[0-9*#]$/.test(digit) && sound && this.line.isRegistered) {
      session?.sendDTMF(digit, { interToneGap: 50 });
    }
  }

  /** The call stays ours until the far end reports that the new one is answered. */
  transfer(call: LiveCall, number: string): void {
    const { calls, line } = this;
    if (!line.schedule || !call.isConnected || call.view.transferring) return;
    const failed = (): void => {
      if (call.over || !call.view.transferring) return;
      call.deadline.cancel();
      call.change({ transferring: false });
      calls.emit({ type: 'transfer-failed', callId: call.view.id });
    };
    call.change({ transferring: true });
    if (!DIALABLE.test(number) || !line.isRegistered) return failed();
    call.deadline.after(line.schedule.ringTimeoutMs, failed);
    const accepted = (): void => calls.end(call, 'transferred');
    call.session?.refer(number, { eventHandlers: { accepted, failed, requestFailed: failed } });
  }

  /** Plays the call in progress. Audio does not pass the PBX, so "no network" is applied here. */
  play(): void {
    const call = this.calls.inProgress;
    if (!call || call.view.held || !this.line.online) return this.host.play(null);
    this.host.play(call.view.phase === 'ringback' ? 'ringback' : call.sound);
  }

  /** Brings the session in line with the wishes. */
  carryOut(call: LiveCall): void {
    const { session, view } = call;
    if (!session || call.over) return;
    if (view.answerWanted && !call.microphone) {
      this.withMicrophone(call, (mediaStream) => session.answer({ mediaStream }));
    }
    if (!call.isConnected) return;

    // Someone who sees "On hold" must not be overheard while the hold waits for its turn.
    if (view.muted || view.held || !this.line.online) session.mute();
    else session.unmute();

    if (session.isOnHold().local === view.held) return;
    const settled = session.status === session.C.STATUS_CONFIRMED && !call.negotiating;
    if (settled && this.line.isRegistered) {
      const done = (): void => void (call.negotiating = false);
      call.negotiating = view.held ? session.hold({}, done) : session.unhold({}, done);
    }
    call.followUp.after(BUSY_DIALOG_RETRY_MS, () => this.carryOut(call));
  }

  private connect(call: LiveCall, session: RTCSession): void {
    call.deadline.cancel();
    call.sound = soundOf(session);
    call.negotiating = false;
    const connectedAt = call.view.connectedAt ?? Date.now();
    this.wish(call, { phase: 'connected', answerWanted: false, connectedAt });
    this.play();
    watchMedia(call, this.line, this.calls);
  }

  private withMicrophone(call: LiveCall, proceed: (stream: MediaStream) => void): void {
    call.microphone = this.host.openMicrophone();
    call.microphone
      .then((stream) => call.over || proceed(stream))
      .catch(() => this.calls.end(call, 'failed'));
  }
}
