// The shade, the lock screen and the headsets are the dev page's. SIP and the audio are real.
import { localPushSender } from '../../dev/push/push-sender';
import { functionsUrl, urlOf } from '../../dev/stack/addresses';
import { clientOf } from '../support/client';
import { testPorts } from '../support/stack';
import { test as base, appStorage, expect, press, signIn } from './fixtures';
import { expectRegistered, expectTone, heardTone, OUTSIDE_TONE, pbxOf } from './phone-lab';
import { ANNAS_TONE, LAPTOP, openWorld, pushTokenOf } from './world';

const test = base.extend<{ world: Awaited<ReturnType<typeof openWorld>> }>({
  world: async ({ newPage, company }, use) => use(await openWorld(await newPage(LAPTOP), company)),
});

/** Waits until the server knows how to push to the employee's phone. */

test('acceptance 2: a killed app on a locked phone rings full screen, and answering connects the audio', async ({
  world,
  company,
}) => {
  const { app, page, outside, lockScreen, shade, flip } = world;
  await pushTokenOf(company.employees.anna);
  await flip('Kill app');
  await flip('Lock');
  await expectRegistered(company);

  await press(outside, 'Call 101');
  const call = world.part('Full-screen call');
  await expect(call).toContainText('Incoming call');
  await expect(call).toContainText('Oleg Warehouse');
  await expect.poll(() => heardTone(app, 'ringer'), { intervals: [50] }).toBeGreaterThan(1200);
  await press(call, 'Answer');
  await world.hearEachOther();
  await expectTone(app, null, 'ringer');

  await test.step('the locked phone offers the call controls and no way to the chats', async () => {
    const offered = ['Mute', 'Speaker', 'Hold', 'Hang up', 'Unlock'];
    await expect(lockScreen.getByRole('button')).toHaveText(offered);
    await expect(app.locator('#root')).toHaveText('');
    await expect(world.frame).toHaveAttribute('inert');
    await press(call, 'Mute');
    await expectTone(page, null);
    await press(call, 'Hang up');
  });

  await test.step('a missed call waits in the shade, and Call back opens the app and dials', async () => {
    await press(outside, 'Call 101');
    await expect(call).toContainText('Incoming call');
    await press(outside, 'Hang up');
    await expect(lockScreen).toContainText('1 notification');
    await press(lockScreen, 'Unlock');
    await flip('Shade');
    await press(shade, 'Call back');
    await expect(outside).toContainText('101 → +74955550117');
    await expect(app.getByRole('status')).toHaveText('Ringing…');
    await expectTone(app, 425);
  });
});

test('acceptance 3: choosing Bluetooth plays the call through the headset', async ({ world }) => {
  const { app, flip } = world;
  const playsThrough = (device) => expectTone(app, OUTSIDE_TONE, device);
  async function choose(name) {
    await press(app, 'Audio route');
    await app.getByRole('radio', { name }).click();
  }

  await flip('Bluetooth');
  await world.takeCall();
  await playsThrough('bluetooth');
  await choose('Earpiece');
  await playsThrough('earpiece');
  await expectTone(app, null, 'bluetooth');
  await expect(world.part('Proximity sensor on')).toBeVisible();

  await choose('Bluetooth');
  await playsThrough('bluetooth');
  await expectTone(app, null, 'earpiece');
  await expect(world.meter('Bluetooth')).not.toHaveAttribute('aria-valuenow', '0');
  await expect(world.part('Proximity sensor on')).toBeHidden();

  await test.step('headsets take over as they arrive, and give way as they leave', async () => {
    await choose('Speaker');
    await playsThrough('speaker');
    await flip('Wired');
    await playsThrough('wired');
    await flip('Wired');
    await playsThrough('bluetooth');
    await flip('Bluetooth');
    await playsThrough('earpiece');
  });

  await test.step('a link that does not come up falls back and says so', async () => {
    await flip('Faulty kit');
    await press(app, 'Audio route');
    await expect(app.getByText('Old car kit did not connect').first()).toBeVisible();
    await expect(app.getByRole('radio', { name: 'Old car kit' })).toContainText('Did not connect');
    await expect(app.getByRole('radio', { name: 'Earpiece' })).toBeChecked();
    await playsThrough('earpiece');
  });
});

test('acceptance 4: Hold in the shade holds the far end, and the screen shows "On hold"', async ({
  world,
  openOutside,
}) => {
  const { app, page, outside, shade, flip } = world;
  const onHold = app.getByText('On hold', { exact: true }).filter({ visible: true });
  await world.takeCall();

  await flip('Shade');
  await press(shade, 'Hold');
  await expect(outside).toContainText('You have been put on hold');
  await expectTone(page, null);
  await flip('Shade');
  await expect(onHold).toBeVisible();
  await press(app, 'Resume');
  await world.hearEachOther();

  await test.step('a cellular call holds the customer only once it is answered', async () => {
    await flip('Cellular');
    await world.hearEachOther();
    await expect(onHold).toBeHidden();
    await press(world.part('Cellular call'), 'Answer');
    await expect(outside).toContainText('You have been put on hold');
    await press(world.part('Cellular call'), 'Hang up');
    await expect(onHold).toBeVisible();
    await flip('Shade');
    await press(shade, 'Resume');
    await world.hearEachOther();
  });

  await test.step('"End and answer" in the shade leaves the new call with live audio', async () => {
    const second = await openOutside(800);
    await second.call('101', '+79160001122');
    await press(shade, 'End and answer');
    await expect(outside).toContainText('Ended');
    await Promise.all([expectTone(app, 800), expectTone(second.page, ANNAS_TONE)]);
    await press(shade, 'Speaker');
    await expectTone(app, 800, 'speaker');
    await expect(app.getByRole('button', { name: 'Speaker', pressed: true })).toBeVisible();
    await press(shade, 'Speaker off');
    await second.hangUp();
  });

  await test.step('the ending releases the notification, the audio and the sensor', async () => {
    await expect(shade.getByRole('article')).toHaveText([/Ready for calls/]);
    await expect(world.part('Proximity sensor on')).toBeHidden();
    await expectTone(app, null);
  });
});

test('with no screen mounted, the line follows a new SIP account, a PBX restart and a deactivation', async ({
  world,
  company,
  openOutside,
}) => {
  const { app, shade, flip } = world;
  await flip('Swipe off');
  await flip('Shade');
  await expect(app.locator('#root')).toHaveText('');

  const { administer } = await clientOf(company.admin);
  const { id: userId, displayName, login, role, supervisorId } = company.employees.anna;
  const line = { extension: '150', sipUser: 'anna.desk', sipPassword: 'a new password' };
  const rest = { displayName, login, role, supervisorId, successorId: null };
  await administer('employee.update', { userId, ...line, ...rest });
  await expectRegistered(company, '150');

  await pbxOf(company, { running: false, webhook: false });
  await expect(shade).toContainText('Line not registered – retrying');
  await pbxOf(company, { running: true });
  await expectRegistered(company, '150');
  const outside = await openOutside();
  await outside.call('150', '+79160001122');
  await press(shade, 'Answer');
  await Promise.all([expectTone(app, OUTSIDE_TONE), expectTone(outside.page, ANNAS_TONE)]);

  expect(await appStorage(app)).not.toEqual([]);
  await administer('employee.deactivate', { userId, successorId: null });
  await expectRegistered(company);
  await outside.reaches({ state: 'idle' });
  await expect(shade).toContainText('No notifications');
  await expect.poll(() => appStorage(app)).toEqual([]);

  await flip('Swipe off');
  await expect(app.getByText('Account disabled')).toBeVisible();
});

test('airplane mode cuts everything off, and a push waits until it ends', async ({
  world,
  company,
}) => {
  const { app, flip } = world;
  const servers = [urlOf(testPorts().firestore), functionsUrl(testPorts())];
  const reachable = () =>
    app.evaluate(async (urls) => {
      const tries = await Promise.allSettled(urls.map((url) => fetch(url, { mode: 'no-cors' })));
      return tries.filter(({ status }) => status === 'fulfilled').length;
    }, servers);
  const { anna, boris } = company.employees;
  const ring = (token, { id: userId }, remoteNumber, event: 'incoming' | 'ended' = 'incoming') =>
    localPushSender(testPorts()).send(token, {
      type: 'call',
      event,
      userId,
      callId: remoteNumber,
      remoteNumber,
      startedAt: Date.now(),
    });
  const annasToken = await pushTokenOf(anna);

  await flip('Airplane');
  await ring(annasToken, anna, '5550001');
  await expectRegistered(company);
  expect(await reachable()).toBe(0);
  await expect(world.part('Call in progress')).toBeHidden();
  await flip('Airplane');
  await press(app, 'Decline');
  await expectRegistered(company, '101');
  expect(await reachable()).toBe(2);

  await test.step('a withheld caller who gave up cannot be called again', async () => {
    await ring(annasToken, anna, 'anonymous');
    await press(app, 'Answer');
    await expect(app.getByRole('status')).toHaveText('Connecting…');
    await ring(annasToken, anna, 'anonymous', 'ended');
    await expect(app.getByRole('button', { name: /^(Close|Call again)$/ })).toHaveText(['Close']);
  });

  await test.step('a call falls silent with no network, and comes back with it', async () => {
    await world.takeCall();
    await flip('Airplane');
    await expect(app.getByRole('status')).toHaveText('Reconnecting…');
    await Promise.all([expectTone(app, null), expectTone(world.page, null)]);
    await flip('Airplane');
    await world.hearEachOther();
    await press(world.outside, 'Hang up');
  });

  await test.step("after a change of employee, the last one's pushes ring nothing", async () => {
    await press(app, 'Profile');
    await press(app, 'Sign out');
    await press(app.getByRole('dialog'), 'Sign out');
    await signIn(app, boris);
    await expectRegistered(company, '102');
    const borisToken = await pushTokenOf(boris);

    expect(await ring(annasToken, anna, '5550002')).toBe('gone');
    await ring(borisToken, anna, '5550003');
    await ring(borisToken, boris, '5550004');
    await flip('Shade');
    await expect(world.shade.getByRole('article')).toHaveText([/5550004/, /Ready for calls/]);
  });
});
