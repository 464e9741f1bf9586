import { isMissed, leavesRow, type CallReport, type LoggedCall } from '@schemas/call-record';
import type { LegFacts, SharedFacts } from './facts';

/** Of two phones of one employee, the one that knows more of the call comes first. */
const MOST_TELLING: CallReport['result'][] = [
  'answered',
  'answered-elsewhere',
  'declined',
  'missed',
  'failed',
];

function bestReport({ reports }: LegFacts): CallReport | undefined {
  const rank = (call: CallReport): number => MOST_TELLING.indexOf(call.result);
  const calls = reports.map((report) => report.call);
  return calls.sort((a, b) => rank(a) - rank(b) || a.startedAt - b.startedAt)[0];
}

function byPhones(report: CallReport | undefined): LoggedCall | null {
  return report && leavesRow(report) ? report : null;
}

/** The PBX wins on the result and the times. The phones fill in what it has not said. */
function byPbx(
  { from, rangAt, answeredAt, endTimes }: NonNullable<LegFacts['pbx']>,
  shared: SharedFacts,
  report: CallReport | undefined,
): Omit<LoggedCall, 'callId'> | null {
  const ends = [...endTimes, shared.endedAt].filter((at) => at !== null).sort((a, b) => a - b);
  const heardAt = report?.startedAt ?? ends[0];
  if (heardAt === undefined) return null;
  const call = {
    direction: 'in',
    detail: null,
    remoteNumber: from || (report?.remoteNumber ?? ''),
    startedAt: rangAt ?? Math.min(answeredAt ?? heardAt, heardAt),
  } as const;

  if (answeredAt !== null) {
    const end = ends.find((at) => at >= answeredAt);
    const seconds = end === undefined ? report?.durationSec : Math.round((end - answeredAt) / 1000);
    return { ...call, result: 'answered', durationSec: seconds ?? 0 };
  }
  if (ends.length > 0) {
    const result = report?.result === 'declined' ? 'declined' : 'missed';
    return { ...call, result, durationSec: 0 };
  }
  const reported = byPhones(report);
  return reported && { ...reported, ...call };
}

/**
 * The row that the facts add up to, in whatever order they came. Null while the call goes on,
 * and for a call that somebody else answered.
 */
export function mergeCall(callId: string, leg: LegFacts, shared: SharedFacts): LoggedCall | null {
  const report = bestReport(leg);
  const call = leg.pbx ? byPbx(leg.pbx, shared, report) : byPhones(report);
  if (!call || (isMissed(call) && shared.answeredAt !== null)) return null;
  return { ...call, callId };
}
