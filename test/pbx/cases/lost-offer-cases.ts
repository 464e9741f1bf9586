// The address changes while a re-INVITE is under way.
import { reaches } from '../../engine-contract/phone';
import { conversation, hearEachOther } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase, LabHarness } from '../harness';
import type { Side } from '../lab/network';
import { roam } from './steps';

/** After the TLS handshake, only a message with an offer or an answer is this long. */
const SDP_PACKETS = 'iifname eth0 meta l4proto tcp @th,256,8 23 meta length > 1000';

type Conversation = Awaited<ReturnType<typeof conversation>>;

/** Loses the offer that `cause` brings about on its way to the PBX, or its answer on the way back. */
async function roamDuringOffer(
  harness: LabHarness,
  { phone, farEnd, id }: Conversation,
  lostAt: Side,
  cause: () => unknown,
): Promise<void> {
  const { network } = harness.lab;
  network.drop(SDP_PACKETS, [lostAt]);
  await cause();
  await until('the message to be lost', () => network.hasDropped(lostAt));
  network.changePhoneAddress();
  network.heal();
  phone.changeNetwork();
  await hearEachOther(harness, farEnd);
  await phone.call({ id, held: false, reconnecting: false });
  // The lab's relay finds the new address by itself, so only a hold shows that offers pass again.
  phone.ask(id, { type: 'hold', on: true });
  await reaches(farEnd, 'held');
  await farEnd.hangUp();
  await phone.ended(id, 'remote-hung-up');
}

export const LOST_OFFER_CASES: LabCase[] = [
  {
    title: 'a call resumes although a change of address cut off that re-INVITE',
    async run(harness) {
      const call = await conversation(harness);
      const hold = (on: boolean): void => call.phone.ask(call.id, { type: 'hold', on });
      hold(true);
      await reaches(call.farEnd, 'held');
      await until('the hold to be in force', async () => !(await harness.hearsTone()));
      await roamDuringOffer(harness, call, 'pbx', () => hold(false));
    },
  },
  ...(['pbx', 'phone'] as const).map((lostAt): LabCase => ({
    title: `a call survives a second change of address that cuts off ${lostAt === 'pbx' ? 'its' : 'the answer to its'} re-INVITE`,
    async run(harness) {
      const call = await conversation(harness);
      await roamDuringOffer(harness, call, lostAt, () => roam(harness, call.phone));
    },
  })),
];
