import type { Line } from './line';
import type { LiveCall } from './live-call';
import type { LiveCalls } from './live-calls';

const CHECK_EVERY_MS = 1000;

interface Reading {
  received: number;
  lost: number;
  jitterMs: number;
  roundTripMs: number;
}

const NOTHING: Reading = { received: 0, lost: 0, jitterMs: 0, roundTripMs: 0 };

async function read({ session }: LiveCall): Promise<Reading> {
  const reading = { ...NOTHING };
  const report = await session?.connection.getStats();
  report?.forEach((stats: RTCInboundRtpStreamStats & RTCIceCandidatePairStats) => {
    if (stats.type === 'inbound-rtp') {
      reading.received = stats.packetsReceived ?? 0;
      reading.lost = stats.packetsLost ?? 0;
      reading.jitterMs = (stats.jitter ?? 0) * 1000;
    } else if (stats.type === 'candidate-pair' && stats.nominated) {
      reading.roundTripMs = (stats.currentRoundTripTime ?? 0) * 1000;
    }
  });
  return reading;
}

/** Notices when a call's media stops, ends the call if it stays away, and reports its quality. */
export function watchMedia(call: LiveCall, line: Line, calls: LiveCalls): void {
  let aliveAt = Date.now();

  async function check(before: Reading): Promise<void> {
    const now = await read(call);
    if (call.over || !line.schedule) return;
    checkLater(now);

    const { id, held, heldByRemote, transferring, reconnecting } = call.view;
    const expectsAudio = !held && !heldByRemote && !transferring;
    const received = now.received - before.received;
    const goneMs = Date.now() - aliveAt;
    if (expectsAudio ? received > 0 && line.online : line.isRegistered) {
      aliveAt = Date.now();
      call.change({ reconnecting: false });
      if (!expectsAudio) return;
      const lost = Math.max(0, now.lost - before.lost);
      const { jitterMs, roundTripMs } = now;
      const quality = { lossPercent: (100 * lost) / (lost + received), jitterMs, roundTripMs };
      calls.emit({ type: 'quality', callId: id, quality });
    } else if (goneMs >= line.schedule.mediaTimeoutMs) {
      calls.end(call, 'media-lost');
    } else if (goneMs >= line.schedule.mediaTimeoutMs / 4 && !reconnecting) {
      call.change({ reconnecting: true });
      line.probe();
    }
  }

  function checkLater(last: Reading): void {
    call.mediaCheck.after(CHECK_EVERY_MS, () => void check(last));
  }

  checkLater(NOTHING);
}
