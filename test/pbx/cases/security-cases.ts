import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Phone } from '../../engine-contract/phone';
import { pair } from '../../engine-contract/steps';
import { until } from '../../engine-contract/until';
import type { LabCase } from '../harness';
import {
  mayReceive,
  OUTSIDE_NUMBER,
  receive,
  request,
  respond,
  response,
  runTrunk,
} from '../lab/trunk';

export const SECURITY_CASES: LabCase[] = [
  ...(['wrong-authority', 'wrong-host'] as const).map((certificate): LabCase => ({
    title: `a certificate with the ${certificate.replace('-', ' ')} is refused as such`,
    async run(harness) {
      const { pbx } = harness;
      await pbx.stop();
      await pbx.start({ certificate });
      const phone = new Phone(harness);
      phone.start();
      await phone.line('failed', 'certificate');
      assert.equal(await pbx.registrations(), 0);

      await pbx.stop();
      await phone.line('failed', 'unreachable');
    },
  })),
  {
    title: "the company's own authority is trusted only while it is set",
    async run(harness) {
      const phone = await Phone.registered(harness);
      phone.start({ caCertificate: null });
      await phone.line('failed', 'certificate');
      phone.start();
      await phone.line('registered');
    },
  },
  {
    title: 'an offer without SRTP never rings, and is logged as not encrypted',
    async run(harness) {
      await harness.pbx.stop();
      await harness.pbx.start({ phoneMedia: 'RTP/AVP' });
      const phone = await Phone.registered(harness);
      const steps = [request('INVITE'), response(100, true), response(488), request('ACK')];
      const trunkPassed = await runTrunk(harness.lab.network, steps);
      await trunkPassed();

      const { call } = await until('the call to end', () => phone.eventsOf('ended')[0]);
      assert.equal((await phone.ended(call.id, 'not-encrypted')).remoteNumber, OUTSIDE_NUMBER);
      assert.deepEqual(phone.eventsOf('call'), []);
    },
  },
  {
    title: 'an answer without SRTP is hung up on, and logged as not encrypted',
    async run(harness) {
      await harness.pbx.stop();
      await harness.pbx.start({ withoutRelay: true });
      const phone = await Phone.registered(harness);
      const trunkPassed = await runTrunk(harness.lab.network, [
        ...[receive('INVITE', 'RTP/SAVP'), respond('INVITE', 200)],
        // Before 5.4, liblinphone leaves the ACK out.
        ...[mayReceive('ACK'), receive('BYE'), respond('BYE', 200)],
      ]);
      await phone.ended(phone.dial(OUTSIDE_NUMBER), 'not-encrypted');
      await trunkPassed();
    },
  },
  {
    title: 'the engine listens on no port, so only the PBX can reach it',
    async run(harness) {
      await Phone.registered(harness);
      const sockets = ['tcp', 'tcp6', 'udp', 'udp6'].flatMap((table) =>
        readFileSync(`/proc/${harness.hosted.program.pid}/net/${table}`, 'utf8')
          .trim()
          .split('\n')
          .slice(1),
      );
      const withoutPeer = sockets.filter((socket) => / 0+:0000 /.test(socket));
      assert.deepEqual([sockets.length > 0, withoutPeer], [true, []]);
    },
  },
  {
    title: 'the password is in none of the files and logs that the engine writes',
    async run(harness) {
      const { phone, farEnd } = await pair(harness);
      const id = await phone.talkTo(farEnd);
      phone.hangUp(id);
      await phone.ended(id, 'hung-up');
      await harness.hosted.relaunch();

      const written = readdirSync(harness.hosted.folder, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
        .join();
      assert.ok(written.includes(id));
      assert.ok(!written.includes(harness.account.password));
    },
  },
];
