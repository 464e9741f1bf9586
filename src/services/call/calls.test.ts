import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { testAccount } from '../../../test/support/account';
import { modelEngine } from '../../../test/support/model-engine';
import { startCallLog } from '../call-log/call-log';
import { startCalls } from './calls';
import { endAllCalls } from './end-all-calls';
import { isRinging, liveCalls } from './state';
import { endingOf, gradeOf, statusOf } from './status';

function startApp(model = modelEngine(), { storage, ...overrides }: any = {}) {
  const phone = testAccount({ storage, online: false });
  let deliver;
  const calls = startCalls({
    engine: model.engine,
    line: { getState: () => ({ registrationState: 'registered' }) },
    userId: 'anna',
    push: { onIncomingCall: (handler) => ((deliver = handler), () => {}) },
    log: phone.log,
    newCallId: () => `out${model.given('dial').length}`,
    hasMicrophone: () => true,
    record: startCallLog(phone, {} as any).record,
    ...overrides,
  });
  const push = (callId, event = 'incoming', rest = {}) =>
    deliver({ userId: 'anna', callId, event, remoteNumber: '102', startedAt: Date.now(), ...rest });
  return { ...calls, push, model, storage: phone.storage, state: calls.store.getState };
}

const pick = (items, n) => items[n % items.length];
const shown = ({ app }, n) => pick(liveCalls(app.state()), n)?.id;
const live = ({ model }, n) => pick([...model.calls.keys()], n);
const WISHES = [
  { type: 'hang-up' },
  { type: 'hold', on: true },
  { type: 'mute', on: true },
  { type: 'transfer', number: '103' },
];

const STEPS = {
  dial: ({ app }) => app.place('102'),
  answer: (world, n) => world.app.answer(shown(world, n)),
  wish: (world, n) => world.app.ask(shown(world, n), pick(WISHES, n)),
  push: ({ app }, n) => app.push(`in${n}`),
  pushEnd: ({ app }, n) => app.push(`in${n}`, pick(['ended', 'answered-elsewhere'], n)),
  catchUp: ({ app }) => void app.catchUp(),
  invite: ({ model }, n) => model.invite(`in${n}`),
  connect: ({ model }) => model.connect(),
  loseMedia: (world, n) => world.model.change(live(world, n), { reconnecting: true }),
  farEndHangsUp: (world, n) => world.model.end(live(world, n), 'remote-hung-up'),
  shadeAnswer: (world, n) => world.model.shade.answer(live(world, n)),
  runCommands: ({ model }, n) => model.queues.commands.splice(0, n + 1).forEach((run) => run()),
  hearEvents: ({ model }, n) => model.queues.events.splice(0, n + 1).forEach((run) => run()),
  hearReplies: ({ model }, n) => model.queues.replies.splice(0, n + 1).forEach((run) => run()),
  restartJavaScript(world) {
    world.app.close();
    world.app = startApp(world.model, { storage: world.app.storage });
  },
};

async function drain({ queues }) {
  const all = Object.values<(() => void)[]>(queues);
  do {
    all.forEach((queue) => queue.splice(0).forEach((run) => run()));
    await settle();
  } while (all.flat().length > 0);
}

test('in any order of events: one active call, none stuck, and one record for each', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(3));
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const model = modelEngine({ lagging: true });
      const world = { model, app: startApp(model) };
      for (const [name, n] of steps) {
        const [wasBusy, dials] = [world.app.state().active, model.given('dial').length];
        STEPS[name](world, n);
        await settle();
        expect(world.app.state().ringing.every(isRinging)).toBe(true);
        if (wasBusy) expect(model.given('dial')).toHaveLength(dials);
      }

      await drain(model);
      const { app } = world;
      const byId = (calls) => [...calls].sort((a, b) => a.id.localeCompare(b.id));
      expect(byId(liveCalls(app.state()))).toMatchObject(byId(model.calls.values()));

      for (const call of liveCalls(app.state())) app.ask(call.id, { type: 'hang-up' });
      await drain(model);
      expect([...liveCalls(app.state()), ...model.calls, ...model.journal]).toEqual([]);
      const stored = [...app.storage.data.values()].map((text) => JSON.parse(text).data.callId);
      expect(stored.sort()).toEqual([...model.everEnded.keys()].sort());
    },
  );
  await fc.assert(property, { numRuns: 600 });
});

test('a call is refused for a bad number, a busy phone, no line and no microphone', () => {
  const app = startApp();
  expect(app.place('call me')).toBe('not-a-number');
  expect([app.place('+7 (495) 555-01-17'), app.place('103')]).toEqual([null, 'in-call']);
  expect(app.model.given('dial')).toEqual([['out0', '+74955550117']]);

  const line = { getState: () => ({ registrationState: 'registering' }) };
  expect(startApp(undefined, { line }).place('102')).toBe('not-registered');

  const mute = startApp(undefined, { hasMicrophone: () => false });
  expect(mute.place('102')).toBe('no-microphone');
  mute.model.invite('a');
  expect(mute.answer('a')).toBe('no-microphone');
  expect([...mute.model.given('dial'), ...mute.model.given('answer')]).toEqual([]);
});

test('a push rings only if it is fresh, for this account, and not already withdrawn', () => {
  const { push, model } = startApp();
  push('theirs', 'incoming', { userId: 'boris' });
  push('stale', 'incoming', { startedAt: Date.now() - 300_000 });
  push('overtaken', 'ended');
  push('overtaken');
  push('fresh');
  expect(model.given('expectCall')).toEqual([['fresh', '102']]);
  expect(model.given('probe')).toHaveLength(2);
});

test('an answer before the INVITE shows as connecting, and says so if it came too late', () => {
  const app = startApp();
  app.push('a');
  app.answer('a');
  expect(statusOf(app.state().active)).toBe('connecting');
  app.push('a', 'ended');
  expect(endingOf(app.state().ended)).toBe('too-late');
});

test('an extension is offered once the call connects, and sent once', async () => {
  const { place, ask, model } = startApp();
  place('555-0132 ext. 20');
  ask('out0', { type: 'send-extension' });
  model.connect();
  ask('out0', { type: 'send-extension' });
  ask('out0', { type: 'send-extension' });
  ask('out0', { type: 'digit', digit: '#' });
  const sent = () => model.given('sendDigit').map(([, digit]) => digit);
  await vi.waitFor(() => expect(sent()).toEqual(['2', '0', '#']), 20_000);
});

test('a dial that the engine never took does not stay on screen', async () => {
  const app = startApp();
  app.model.engine.dial = () => Promise.reject(new Error('bridge'));
  app.place('102');
  expect(app.state().active).not.toBeNull();
  await settle();
  expect(app.state().active).toBeNull();
});

test('the engine keeps an ended call until the phone has room to store it', async () => {
  const { model, storage, catchUp } = startApp();
  storage.capacity = 0;
  model.invite('a');
  model.end('a', 'remote-hung-up');
  await settle();
  expect(model.journal.size).toBe(1);
  storage.capacity = Infinity;
  await catchUp();
  expect([model.journal.size, storage.data.size]).toEqual([0, 1]);
});

test('a call cut short by a password reset is logged after the next sign-in', async () => {
  const { model, storage, place, close } = startApp();
  place('102');
  model.connect();
  close();
  expect(await endAllCalls(model.engine)).toMatchObject([{ id: 'out0', reason: 'hung-up' }]);

  startApp(model, { storage });
  await settle();
  const stored = [...storage.data.values()].map((text) => JSON.parse(text).data);
  expect(stored).toMatchObject([{ callId: 'out0', result: 'answered' }]);
});

test.each([
  [{}, 'good'],
  [{ lossPercent: 5 }, 'fair'],
  [{ roundTripMs: 400 }, 'fair'],
  [{ jitterMs: 120 }, 'poor'],
  [{ lossPercent: 15 }, 'poor'],
])('a connection with %j is %s', (figures, grade) => {
  expect(gradeOf({ lossPercent: 0.5, jitterMs: 10, roundTripMs: 80, ...figures })).toBe(grade);
});
