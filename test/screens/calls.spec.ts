import { seedCalls } from '../../dev/seed/calls';
import type { SeededCompany } from '../../dev/seed/company';
import { seedConversations } from '../../dev/seed/conversations';
import { urlOf } from '../../dev/stack/addresses';
import { cutOffServer } from '../e2e/fixtures';
import { expectRegistered, pbxOf, plainPhone } from '../e2e/phone-lab';
import { addCustomerWithPhone } from '../support/calls';
import { testServer } from '../support/company';
import { testPorts } from '../support/stack';
import { button, capture, expect, test } from './fixtures';

const LONG_NAME = 'Анастасия Константинопольская-Воскресенская';
const [MARIA, ANASTASIA] = ['+79165550142', '+79035550120'];
const contacts = [{ name: 'Oleg Warehouse', numbers: ['+7 (495) 555-01-17'] }];

function actionsOn(page, t) {
  return {
    press: (key: string) => button(page, t(key)).click(),
    see: (key: string) =>
      expect(page.getByText(t(key)).filter({ visible: true }).first()).toBeVisible(),
  };
}

/** Boris's desk phone, as a second caller. */
function openDesk(outside, { domain, employees: { boris } }: SeededCompany) {
  const line = { domain, username: boris.extension, password: boris.sipPassword };
  return plainPhone(outside.page, { ...line, wsUrl: urlOf(testPorts().pbx, 'ws') });
}

test('the log, the dialer and a call from ring to end', async ({
  company,
  openPhone,
  openOutside,
  t,
}) => {
  await seedConversations(testPorts(), company);
  await addCustomerWithPhone(company.id, LONG_NAME, ANASTASIA);
  await seedCalls(testPorts(), company);
  const { anna } = company.employees;
  const [page, outside] = await Promise.all([openPhone(anna, { contacts }), openOutside()]);
  const desk = await openDesk(outside, company);
  const { press, see } = actionsOn(page, t);
  await expectRegistered(company, '101', '102');

  await expect(page.getByLabel(t('calls:customer.cardOf', { name: '' })).first()).toBeAttached();
  await capture(page, 'calls-log');
  await press('calls:log.openDialer');
  await capture(page, 'calls-dialer-empty');
  await page.getByRole('textbox').fill('10');
  await capture(page, 'calls-dialer');
  await page.getByRole('textbox').fill('+7 812 555-01-74 ext. 204');
  await press('calls:dialer.call');
  await see('calls:status.ringback');
  await capture(page, 'calls-ringback');
  await outside.answer();
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'calls-extension');
  await outside.hangUp();

  await outside.call('101', ANASTASIA);
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await capture(page, 'calls-incoming');
  await press('calls:incoming.answer');
  await press('calls:call.hold');
  await see('calls:status.held');
  await capture(page, 'calls-held');
  await press('calls:call.minimise');
  await capture(page, 'calls-return-bar');
  await outside.hangUp();

  await outside.call('101', MARIA);
  await press('calls:incoming.answer');
  await press('calls:call.keypad');
  for (const key of '204#') await button(page, key).click();
  await capture(page, 'calls-keypad');
  await press('common:dismiss');
  await press('calls:call.transfer');
  await page.getByRole('radio', { name: 'Dina' }).click();
  await capture(page, 'calls-transfer');
  await press('common:dismiss');
  await capture(page, 'calls-in-call');
  await desk.call('101');
  await see('calls:incoming.second');
  await capture(page, 'calls-waiting');
  await Promise.all([desk.hangUp(), outside.hangUp()]);

  // This screen leaves by itself, so each width gets a call of its own.
  for (const width of [320, 390]) {
    await page
      .getByRole('button', { name: /^Maria Ivanova, / })
      .first()
      .click();
    await outside.reaches({ state: 'ringing' });
    await outside.hangUp(486);
    await see('calls:ended.busy');
    await capture(page, 'calls-ended', [width]);
  }
});

test('an empty log, a paused line, a line that is down and no microphone', async ({
  company,
  openPhone,
  t,
}) => {
  const { egor } = company.employees;
  const page = await openPhone(egor, { permissions: { microphone: 'blocked' } });
  const { press, see } = actionsOn(page, t);
  await expectRegistered(company, '104');

  await press('account:profile.title');
  await page.getByRole('button', { name: t('calls:pause.title') }).click();
  await capture(page, 'calls-pause');
  await page.getByRole('button', { name: t('calls:pause.choices.hour') }).click();
  await press('account:readiness.title');
  await see('account:readiness.paused');
  await capture(page, 'readiness-paused');
  await press('common:back');
  await press('common:back');
  await see('calls:log.empty.all');
  await capture(page, 'calls-paused');

  await press('calls:log.openDialer');
  await page.getByRole('textbox').fill('101');
  await press('calls:dialer.call');
  await see('calls:microphone.title');
  await capture(page, 'calls-microphone');
  await press('common:back');
  await pbxOf(company, { running: false });
  await page.getByRole('textbox').fill('1-800-FLOWERS');
  await see('calls:refusals.not-registered');
  await capture(page, 'calls-dialer-blocked');

  await press('common:back');
  await see('calls:line.down');
  await capture(page, 'calls-line-down');
  await testServer().db.doc(`sipAccounts/${egor.id}`).delete();
  await testServer().db.doc(`users/${egor.id}`).update({ lineRevision: 2 });
  await see('common:lineErrors.not-configured');
  await capture(page, 'calls-line-fault');
});

test('two calls at once, a poor connection and a lost one', async ({
  company,
  openPhone,
  openOutside,
  t,
}) => {
  await addCustomerWithPhone(company.id, LONG_NAME, ANASTASIA);
  const [page, outside] = await Promise.all([openPhone(company.employees.anna), openOutside()]);
  const desk = await openDesk(outside, company);
  const { press, see } = actionsOn(page, t);
  await expectRegistered(company, '101', '102');

  await outside.call('101', ANASTASIA);
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await desk.call('101');
  await see('calls:incoming.second');
  await capture(page, 'calls-two-ringing');
  await button(page, t('calls:incoming.answer')).last().click();
  await see('calls:incoming.endAndAnswer');
  await press('calls:incoming.decline');

  // A click fails on a button that a sheet covers.
  for (const sheet of ['calls:call.keypad', 'audio:title', 'calls:call.transfer']) {
    await press(sheet);
    await desk.call('101');
    await press('calls:incoming.decline');
    await press('common:dismiss');
  }

  await page.evaluate(() => {
    RTCPeerConnection.prototype.getStats = async () =>
      new Map([['audio', { type: 'inbound-rtp', packetsReceived: Date.now(), jitter: 0.2 }]]);
  });
  await see('calls:quality.poor');
  await capture(page, 'calls-poor');
  await page.context().setOffline(true);
  await see('calls:status.reconnecting');
  await capture(page, 'calls-reconnecting');
});

test('the log when its listener fails, while it loads, and offline', async ({
  company,
  openPhone,
  t,
}) => {
  await seedCalls(testPorts(), company);
  const { anna, boris } = company.employees;
  const page = await openPhone(anna);
  const { see } = actionsOn(page, t);
  await expect(page.getByText(/^\+7/).first()).toBeAttached();

  // The rules refuse a listener on a colleague's calls.
  await page.route(/Firestore\/Listen/, (route) => {
    const sent = route.request().postData();
    const postData = sent?.includes('callRecords') ? sent.replaceAll(anna.id, boris.id) : undefined;
    return route.continue({ postData });
  });
  await page.getByRole('radio', { name: t('calls:log.missed') }).click();
  await see('common:stale');
  await capture(page, 'calls-log-stale');

  await cutOffServer(page);
  await page.evaluate(() => localStorage.removeItem('storage:main:offhook/cache/calls'));
  await page.reload();
  await expect(page.getByRole('progressbar', { name: t('common:loading') })).toBeVisible();
  await capture(page, 'calls-log-loading');
  await page.context().setOffline(true);
  await see('common:notSaved');
  await capture(page, 'calls-log-offline');
});
