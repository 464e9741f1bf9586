import type { callActions } from '@schemas/actions/calls';
import type { User } from '@schemas/user';
import { collection, one } from '../core/documents';
import type { Handlers } from '../core/serve-actions';
import { addReport } from './facts';
import { settleLeg } from './records';

/** Less than this may be the request's own journey, and not a wrong clock. */
const CLOCK_TOLERANCE_MS = 2 * 60_000;

export const callHandlers: Handlers<typeof callActions, User> = {
  async 'calls.report'({ db }, { id: userId, companyId }, { deviceId, sentAt, calls }) {
    const now = Date.now();
    const shift = Math.abs(now - sentAt) > CLOCK_TOLERANCE_MS ? now - sentAt : 0;
    const device = await collection(db, 'devices').doc(deviceId).get();
    const created = one(device)?.userId === userId ? device.createTime : undefined;
    const reporter = { deviceId, knownSince: created?.toMillis() ?? null, now };

    const settled = await Promise.all(
      calls.map((call) => {
        const startedAt = Math.min(Math.max(call.startedAt + shift, 0), now);
        return settleLeg(db, { companyId, userId, callId: call.callId }, (facts) =>
          addReport(facts, { ...call, startedAt }, reporter),
        );
      }),
    );
    return settled.flatMap(({ row }) => row ?? []);
  },
};
