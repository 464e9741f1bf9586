import type { LineSchedule } from '@/platform/sip-engine';
import type { Ear, FarEnd, Harness } from './harness';
import { Phone } from './phone';
import { until } from './until';

export async function hearEachOther(one: Ear, other: Ear): Promise<void> {
  await Promise.all([
    until('the first side to hear the tone', () => one.hearsTone()),
    until('the second side to hear the tone', () => other.hearsTone()),
  ]);
}

interface Pair {
  phone: Phone;
  farEnd: FarEnd;
}

/** A registered phone and one far end. */
export async function pair(harness: Harness, schedule?: Partial<LineSchedule>): Promise<Pair> {
  const [phone, farEnd] = await Promise.all([
    Phone.registered(harness, schedule),
    harness.farEnd(),
  ]);
  return { phone, farEnd };
}

/** The same, in a call that the phone has placed, with audio both ways. */
export async function conversation(
  harness: Harness,
  schedule?: Partial<LineSchedule>,
): Promise<Pair & { id: string }> {
  const { phone, farEnd } = await pair(harness, schedule);
  const id = await phone.talkTo(farEnd);
  await hearEachOther(harness, farEnd);
  return { phone, farEnd, id };
}

/** Has a far end call the phone, and returns the id that the PBX gives the push. */
export async function announcedCall(harness: Harness, farEnd: FarEnd): Promise<string> {
  await farEnd.call(harness.account.username);
  const notice = await until('the PBX to announce the call', async () =>
    (await harness.pbx.notices()).find(
      ({ event, from }) => event === 'incoming' && from === farEnd.number,
    ),
  );
  return notice.callId;
}
