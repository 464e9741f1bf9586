import type { Locator, Page } from '@playwright/test';
import { act } from '../support/actions';
import { recordsOf } from '../support/calls';
import { button, cutOffServer, expect, press, signIn, test } from './fixtures';
import { expectTone, giveTone, OUTSIDE_TONE, pbxOf } from './phone-lab';

const [ANNA_TONE, BORIS_TONE] = [300, 900];
const STRANGER = '+79035550199';
const OLEG = { name: 'Oleg Zakharchenko', numbers: ['8 (495) 555-01-17'] };
const OLEG_CALLS_FROM = '+74955550117';

const see = (page: Page, text: string) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();
const lineIsUp = (page: Page) =>
  expect(button(page, 'Line registered')).toBeVisible({ timeout: 45_000 });
const isTalking = (page: Page) => expect(button(page, 'Transfer')).toBeEnabled();

/** The second half carries its own time, since a slow machine takes long to draw what it hits. */
async function doubleTap(first: Locator, appearing: Locator) {
  const { x, y, width, height } = await first.boundingBox();
  const tap = (element, { timeStamp, ...place }) => {
    const click = new MouseEvent('click', { bubbles: true, ...place });
    element.dispatchEvent(Object.defineProperty(click, 'timeStamp', { value: timeStamp }));
  };
  const place = { clientX: x + width / 2, clientY: y + height / 2 };
  await first.evaluate(tap, { ...place, timeStamp: 1e9 });
  await appearing.evaluate(tap, { ...place, timeStamp: 1e9 + 150 });
}

async function dial(page: Page, number: string) {
  await press(page, 'Open the dialer');
  await page.getByRole('textbox', { name: 'Number' }).fill(number);
  await press(page, 'Call');
}

/** The whole log from the top, each row as "name, outcome". */
function expectLog(page: Page, ...expected: string[]) {
  const rows = () =>
    page
      .getByRole('button', { name: /, \d+:\d\d [AP]M/ })
      .evaluateAll((found) =>
        found
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel.split(', ').slice(0, 2).join(', ')),
      );
  return expect.poll(rows, { intervals: [100] }).toEqual(expected);
}

function expectRecords(employee, ...expected: string[]) {
  const records = async () =>
    (await recordsOf(employee)).map((call) => `${call.direction} ${call.result}`);
  return expect.poll(records, { intervals: [100] }).toEqual(expected);
}

test('two colleagues hear each other, through mute, hold and a transfer', async ({
  company,
  openPhone,
  openOutside,
}) => {
  const { employees } = company;
  const [anna, boris, outside] = await Promise.all([
    openPhone(employees.anna),
    openPhone(employees.boris),
    openOutside(),
  ]);
  await Promise.all([giveTone(anna, ANNA_TONE), giveTone(boris, BORIS_TONE)]);
  await Promise.all([lineIsUp(anna), lineIsUp(boris), see(anna, 'No calls yet')]);
  const hear = (byAnna, byBoris) =>
    Promise.all([expectTone(anna, byAnna), expectTone(boris, byBoris)]);

  await press(anna, 'Open the dialer');
  for (const key of '267') await press(anna, key);
  await press(anna, /^Boris Lebedev/);
  await expect(boris.getByRole('heading', { name: 'Anna Sokolova' })).toBeVisible();
  await press(boris, 'Decline');
  await see(anna, 'Call declined');

  await press(anna, 'Call again');
  await see(anna, 'Ringing…');
  await press(boris, 'Answer');
  await hear(BORIS_TONE, ANNA_TONE);
  await press(anna, 'Mute');
  await hear(BORIS_TONE, null);
  await press(anna, 'Mute');
  await hear(BORIS_TONE, ANNA_TONE);

  await press(boris, 'Hold');
  await Promise.all([see(boris, 'On hold'), see(anna, 'You have been put on hold')]);
  await hear(null, null);
  await press(boris, 'Minimise the call');
  await press(boris, 'Return to call');
  await press(boris, 'Resume');
  await hear(BORIS_TONE, ANNA_TONE);
  await expect(anna.getByRole('img', { name: / connection$/ })).toBeVisible();

  await press(boris, 'Transfer');
  await boris.getByRole('radio', { name: 'Number' }).click();
  await boris.getByRole('textbox').fill('+7 903 555-01-99');
  await press(boris, 'Transfer now');
  await outside.reaches({ state: 'ringing' });
  await outside.hangUp(486);
  await see(boris, 'The transfer failed. You are still on the call.');
  await hear(BORIS_TONE, ANNA_TONE);
  for (const name of ['Transfer', 'Transfer now']) await press(boris, name);
  await outside.answer();
  await Promise.all([expectTone(anna, OUTSIDE_TONE), expectTone(outside.page, ANNA_TONE)]);
  await outside.reaches({ to: STRANGER });
  await press(anna, 'Hang up');

  await expectLog(boris, 'Anna Sokolova, Incoming', 'Anna Sokolova, Declined');
  await expectLog(anna, 'Boris Lebedev, Outgoing', 'Boris Lebedev, Declined');
  await expectRecords(employees.boris, 'in answered', 'in declined');
  await expectRecords(employees.anna, 'out answered', 'out declined');
});

test('busy, cancel, keypad tones and "End and answer" each leave one right row', async ({
  company,
  openPhone,
  openOutside,
}) => {
  const { employees } = company;
  const maria = { name: 'Maria Ivanova', phones: [STRANGER], emails: [] };
  await act(employees.anna, 'inbox.createCustomer', maria);
  const [anna, boris, outside] = await Promise.all([
    openPhone(employees.anna),
    openPhone(employees.boris),
    openOutside(),
  ]);
  await Promise.all([giveTone(boris, BORIS_TONE), lineIsUp(anna), lineIsUp(boris)]);

  await anna.context().grantPermissions(['clipboard-read', 'clipboard-write', 'microphone']);
  await anna.evaluate(() => navigator.clipboard.writeText('\u202a+7 (903) 555–01–99\u202c'));
  // The second halves of these double taps land on "#" and on "Hang up".
  await doubleTap(button(anna, 'Open the dialer'), button(anna, '#'));
  await press(anna, 'Paste');
  await doubleTap(button(anna, 'Call'), button(anna, 'Hang up'));
  await outside.reaches({ state: 'ringing', to: STRANGER });
  await outside.hangUp(486);
  await see(anna, 'The line is busy');

  await press(anna, 'Call again');
  await outside.reaches({ state: 'ringing' });
  await press(anna, 'Hang up');
  await outside.reaches({ state: 'idle' });

  await dial(anna, `${STRANGER} ext. 20`);
  await outside.answer();
  await expectTone(anna, OUTSIDE_TONE);
  for (const name of ['Dial extension 20', 'Keypad', '5', '*', '#']) await press(anna, name);
  await outside.reaches({ digits: '205*#' });

  // The keypad is still open, and must give way to the second call.
  await dial(boris, '101');
  await press(anna, 'End and answer');
  await Promise.all([outside.reaches({ state: 'idle' }), expectTone(anna, BORIS_TONE)]);
  await press(boris, 'Hang up');
  const outgoing = ['Outgoing', 'Cancelled', 'Busy'].map((word) => `Maria Ivanova, ${word}`);
  await expectLog(anna, 'Boris Lebedev, Incoming', ...outgoing);

  await outside.call('101', STRANGER);
  await press(anna, 'Answer');
  await press(anna, 'Customer history');
  await see(anna, 'Outgoing call · Busy');
  await press(anna, 'Back');
  await press(anna, 'Transfer');
  await anna.getByRole('radio', { name: 'Boris Lebedev' }).click();
  await press(anna, 'Transfer now');
  await press(boris, 'Answer');
  await Promise.all([expectTone(boris, OUTSIDE_TONE), expectTone(outside.page, BORIS_TONE)]);

  await expectLog(anna, 'Maria Ivanova, Incoming', 'Boris Lebedev, Incoming', ...outgoing);
  await expectRecords(
    employees.anna,
    'in answered',
    'in answered',
    'out answered',
    'out missed',
    'out declined',
  );
});

test('acceptance 5: a missed call shows the contact’s name, which never leaves the phone', async ({
  company,
  openPhone,
  openOutside,
}) => {
  const contacts = [OLEG, { name: 'Aunt Yevdokiya', numbers: ['+79990001234'] }];
  const [anna, outside] = await Promise.all([openPhone(undefined, { contacts }), openOutside()]);
  const sent = [];
  anna.on('request', (request) =>
    sent.push(request.url(), request.postData(), JSON.stringify(request.headers())),
  );
  anna.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
  await signIn(anna, company.employees.anna);
  await lineIsUp(anna);

  await dial(anna, OLEG_CALLS_FROM);
  await outside.reaches({ state: 'ringing' });
  await press(anna, 'Hang up');
  await outside.call('101', OLEG_CALLS_FROM);
  await expect(button(anna, 'Answer')).toBeVisible();
  await expect(anna.getByRole('heading', { name: OLEG.name })).toBeVisible();
  await outside.hangUp();
  await expectLog(anna, `${OLEG.name}, Missed`, `${OLEG.name}, Cancelled`);
  await anna.getByRole('radio', { name: 'Missed' }).click();
  await expectLog(anna, `${OLEG.name}, Missed`);
  await expectRecords(company.employees.anna, 'in missed', 'out missed');

  await press(anna, /, Missed, /);
  await outside.reaches({ state: 'ringing', to: OLEG_CALLS_FROM });
  const traffic = sent.join('\n');
  for (const watched of ['calls.report', 'INVITE sip:', 'callRecords'])
    expect(traffic).toContain(watched);
  expect(traffic).not.toMatch(/Zakharchenko|Yevdokiya|990001234/i);
});

test('acceptance 6: without the contacts permission the log shows the raw number', async ({
  company,
  openPhone,
  openOutside,
}) => {
  const permissions = { contacts: 'blocked', microphone: 'blocked' } as const;
  const [anna, outside] = await Promise.all([
    openPhone(company.employees.anna, { contacts: [OLEG], permissions }),
    openOutside(),
  ]);
  await lineIsUp(anna);

  await test.step('without the microphone, calling and answering lead to Settings', async () => {
    await dial(anna, STRANGER);
    await see(anna, 'Calls need the microphone');
    await outside.call('101', OLEG_CALLS_FROM);
    await expect(button(anna, 'Answer')).toBeDisabled();
    const second = await openOutside();
    await second.call('101', STRANGER);
    await expect(anna.getByRole('button', { name: 'Answer', disabled: true })).toHaveCount(2);
    await second.hangUp();
    await expect(button(anna, 'Answer')).toHaveCount(1);
    await press(anna, 'Open Settings');
    await press(anna, 'Answer');
    await isTalking(anna);
    await outside.hangUp();
    await expect(anna.getByRole('textbox', { name: 'Number' })).toHaveValue(STRANGER);
    await press(anna, 'Back');
  });
  await expectLog(anna, `${STRANGER}, Missed`, `${OLEG_CALLS_FROM}, Incoming`);
});

test('a call is logged with the server out of reach, and reported after a restart', async ({
  company,
  openPhone,
  openOutside,
}) => {
  await pbxOf(company, { webhook: false });
  const [anna, outside] = await Promise.all([openPhone(company.employees.anna), openOutside()]);
  await lineIsUp(anna);
  await cutOffServer(anna);

  await outside.call('101', STRANGER);
  await press(anna, 'Decline');
  await expectLog(anna, `${STRANGER}, Declined`);
  await anna.reload();
  await Promise.all([lineIsUp(anna), expectLog(anna, `${STRANGER}, Declined`)]);
  expect(await recordsOf(company.employees.anna)).toEqual([]);

  await anna.context().setOffline(true);
  await press(anna, 'Open the dialer');
  await button(anna, '0').hover();
  await anna.mouse.down();
  const field = anna.getByRole('textbox', { name: 'Number' });
  await expect(field).toHaveValue('+');
  await anna.mouse.up();
  for (const name of ['7', '9', 'Delete a digit', '4']) await press(anna, name);
  await expect(field).toHaveValue('+74');
  await see(anna, 'Line not registered – retrying');
  await expect(button(anna, 'Call')).toBeDisabled();

  await anna.unrouteAll();
  await anna.context().setOffline(false);
  await expect(button(anna, 'Call')).toBeEnabled();
  await expectRecords(company.employees.anna, 'in declined');
});

test('a call that signing out cuts short still reaches the company’s records', async ({
  company,
  openPhone,
  openOutside,
}) => {
  await pbxOf(company, { webhook: false });
  const [anna, outside] = await Promise.all([openPhone(company.employees.anna), openOutside()]);
  await lineIsUp(anna);
  await outside.call('101', STRANGER);
  await press(anna, 'Answer');
  await isTalking(anna);

  for (const name of ['Minimise the call', 'Profile', 'Sign out']) await press(anna, name);
  await see(anna, 'Your current call will end.');
  await anna.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await Promise.all([outside.reaches({ state: 'idle' }), see(anna, 'Ask your administrator')]);
  await expectRecords(company.employees.anna, 'in answered');
});

test('a paused line turns callers away as missed, also after a restart', async ({
  company,
  openPhone,
  openOutside,
}) => {
  const [anna, outside] = await Promise.all([openPhone(company.employees.anna), openOutside()]);
  for (const name of ['Profile', /^Pause my line/, /^For 1 hour/]) await press(anna, name);
  await expect(button(anna, /Line paused until/)).toBeVisible();
  await anna.reload();
  await expect(button(anna, 'Line registered, Paused')).toBeVisible();

  await outside.call('101', STRANGER);
  await expectLog(anna, `${STRANGER}, Missed`);
  for (const name of ['Profile', 'Will my phone ring?']) await press(anna, name);
  await see(anna, 'No, your line is paused');
  await press(anna, 'Fix: Work line');
  await see(anna, 'Yes, it will ring');
  await outside.call('101', STRANGER);
  await press(anna, 'Decline');
  await expectRecords(company.employees.anna, 'in declined', 'in missed');

  await test.step('a line that stays down says so in words, until it is back', async () => {
    for (const name of ['Back', 'Back']) await press(anna, name);
    await anna.clock.install();
    await pbxOf(company, { running: false });
    const notice = anna.getByText('Your line is down');
    await expect(async () => {
      await anna.clock.fastForward(5000);
      expect(await notice.isVisible()).toBe(true);
    }).toPass({ intervals: [50], timeout: 20_000 });
    await pbxOf(company, { running: true });
    await press(anna, /^Line /);
    await expect(notice).toBeHidden();
  });
});
