import type { SipAccount } from '@schemas/sip-account';
import { Phone } from '../../engine-contract/phone';
import { hearEachOther } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';
import type { PbxOptions } from '../lab/kamailio';
import { PBX_ADDRESS } from '../lab/network';

const SETTINGS: [string, Partial<SipAccount>, PbxOptions?][] = [
  [
    'an outbound proxy and a domain of its own',
    { port: 9, outboundProxy: `${PBX_ADDRESS}:5061`, domain: 'office.invalid' },
  ],
  ['a STUN server', { stunServer: `${PBX_ADDRESS}:5060` }],
  ['a STUN server that does not answer', { stunServer: `${PBX_ADDRESS}:9` }],
  ['keys from DTLS', { mediaEncryption: 'dtls' }, { phoneMedia: 'UDP/TLS/RTP/SAVP SDES-off' }],
];

export const ACCOUNT_CASES: LabCase[] = [
  ...SETTINGS.map(([name, settings, pbxOptions]): LabCase => ({
    title: `with ${name}, a call has audio both ways, also after a hold`,
    async run(harness) {
      await harness.pbx.stop();
      await harness.pbx.start(pbxOptions);
      const farEnd = harness.secondEngine();
      const [callee, caller] = [new Phone(harness), new Phone(farEnd)];
      for (const phone of [callee, caller]) phone.start(settings);
      for (const phone of [callee, caller]) await phone.line('registered');

      const dialled = caller.dial(harness.account.username);
      const { id } = await callee.call({ phase: 'offered' });
      callee.answer(id);
      await hearEachOther(harness, farEnd);
      for (const on of [true, false]) {
        callee.ask(id, { type: 'hold', on });
        await caller.call({ heldByRemote: on });
      }
      await hearEachOther(harness, farEnd);
      caller.hangUp(dialled);
      await callee.ended(id, 'remote-hung-up');
    },
  })),
  {
    title: 'a refused password is tried again after its own long wait',
    async run(harness) {
      const phone = new Phone(harness, { backoffMs: [3_600_000], refusedRetryMs: 1000 });
      phone.start({ password: 'mistyped' });
      const refusals = (): unknown[] =>
        phone.eventsOf('line').filter(({ line }) => line.registrationState === 'failed');
      await until('a second refusal', () => refusals()[1]);
      await phone.line('failed', 'password-refused');
    },
  },
  {
    title: 'settings that make no address are reported, and corrected ones register',
    async run(harness) {
      const phone = new Phone(harness);
      phone.start({ server: 'not a host' });
      await phone.line('failed', 'not-configured');
      phone.start();
      await phone.line('registered');
    },
  },
];
