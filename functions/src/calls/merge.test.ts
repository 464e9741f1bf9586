import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addPbxEvent, addReport, addSharedEvent, NO_LEG_FACTS, NO_SHARED_FACTS } from './facts';
import { mergeCall } from './merge';

const timed = (event, second): any => ({ event, callId: 'c', from: '555', at: second * 1000 });
const own = (event, second) => (facts) => ({
  ...facts,
  leg: addPbxEvent(facts.leg, timed(event, second)),
});
const anyone = (event, second) => (facts) => ({
  ...facts,
  shared: addSharedEvent(facts.shared, timed(event, second)),
});
const phone =
  (deviceId, result, durationSec = 0) =>
  (facts) => {
    const call: any = {
      direction: 'in',
      result,
      remoteNumber: '555',
      startedAt: 11_500,
      durationSec,
    };
    return { ...facts, leg: addReport(facts.leg, call, { deviceId, knownSince: 0, now: 1 }) };
  };
const row = (result, durationSec = 0, startedAt = 10_000) => ({ result, durationSec, startedAt });
const rang = own('incoming', 10);

test.each([
  ['still ringing', [rang], null],
  ['never seen by the phone', [rang, own('ended', 30)], row('missed')],
  ['ended for everyone', [rang, anyone('ended', 30), phone('a', 'declined')], row('declined')],
  ['claimed against the PBX', [rang, own('ended', 30), phone('a', 'answered', 9)], row('missed')],
  [
    'disowned against the PBX',
    [rang, own('ended', 30), phone('a', 'answered-elsewhere')],
    row('missed'),
  ],
  [
    'timed by the PBX',
    [
      rang,
      own('answered', 15),
      anyone('answered', 15),
      own('ended', 75),
      phone('a', 'answered', 58),
    ],
    row('answered', 60),
  ],
  [
    'answered on the hunt’s second round',
    [rang, own('ended', 20), own('incoming', 40), own('answered', 45), own('ended', 50)],
    row('answered', 5),
  ],
  [
    'left without its end',
    [rang, own('answered', 15), phone('a', 'answered', 58)],
    row('answered', 58),
  ],
  [
    'answered by a colleague',
    [rang, own('ended', 15), anyone('answered', 15), phone('a', 'missed')],
    null,
  ],
  [
    'answered on a second phone',
    [phone('a', 'missed'), phone('b', 'answered', 7)],
    row('answered', 7, 11_500),
  ],
])('a call %s gives one result in any order, repeats included', (_, heard, expected) => {
  const twice = [...heard, ...heard];
  fc.assert(
    fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (order) => {
      const nothing = { leg: NO_LEG_FACTS, shared: NO_SHARED_FACTS };
      const { leg, shared } = order.reduce((facts, hear) => hear(facts), nothing);
      expect(mergeCall('c', leg, shared)).toEqual(expected && expect.objectContaining(expected));
    }),
  );
});
