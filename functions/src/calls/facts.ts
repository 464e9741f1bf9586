import type { CallReport } from '@schemas/call-record';
import type { PbxEvent } from '@schemas/pbx-event';

/** Bounds what repeats can pile up in one document. */
const MOST_KEPT = 10;

/** Everything that has been said about one employee's part in one call. */
export interface LegFacts {
  /** The first word of each of the employee's phones. */
  reports: { deviceId: string; receivedAt: number; call: CallReport }[];
  pbx: {
    from: string;
    rangAt: number | null;
    answeredAt: number | null;
    /** A hunt group may ring one extension, give up and come back to it. */
    endTimes: number[];
  } | null;
}

/** What the PBX has said that bears on everyone whom the call rang. */
export interface SharedFacts {
  answeredAt: number | null;
  endedAt: number | null;
}

export const NO_LEG_FACTS: LegFacts = { reports: [], pbx: null };
export const NO_SHARED_FACTS: SharedFacts = { answeredAt: null, endedAt: null };

type TimedEvent = PbxEvent & { at: number };

interface Reporter {
  deviceId: string;
  /** When the server first heard of this phone. Null if it never has. */
  knownSince: number | null;
  now: number;
}

const earliest = (known: number | null, at: number): number => Math.min(known ?? at, at);

/**
 * A phone cannot take back what it said. Another phone of the same employee may have answered
 * the call, but only one that was signed in by then is believed.
 */
export function addReport(leg: LegFacts, call: CallReport, from: Reporter): LegFacts {
  const { deviceId, knownSince, now } = from;
  const isWitness = leg.reports.every(
    (report) =>
      report.deviceId !== deviceId &&
      report.call.direction === call.direction &&
      (knownSince ?? Infinity) <= report.receivedAt,
  );
  if (!isWitness || leg.reports.length >= MOST_KEPT) return leg;
  return { ...leg, reports: [...leg.reports, { deviceId, receivedAt: now, call }] };
}

export function addPbxEvent(leg: LegFacts, { event, from, at }: TimedEvent): LegFacts {
  const pbx = { from: '', rangAt: null, answeredAt: null, endTimes: [], ...leg.pbx };
  if (from && (event === 'incoming' || !pbx.from)) pbx.from = from;
  if (event === 'incoming') pbx.rangAt = earliest(pbx.rangAt, at);
  if (event === 'answered') pbx.answeredAt = earliest(pbx.answeredAt, at);
  if (event === 'ended') pbx.endTimes = [...new Set([...pbx.endTimes, at])].slice(-MOST_KEPT);
  return { ...leg, pbx };
}

export function concernsEveryone({ event, extension }: PbxEvent): boolean {
  return event === 'answered' || !extension;
}

export function addSharedEvent(shared: SharedFacts, { event, at }: TimedEvent): SharedFacts {
  return event === 'answered'
    ? { ...shared, answeredAt: earliest(shared.answeredAt, at) }
    : { ...shared, endedAt: earliest(shared.endedAt, at) };
}
