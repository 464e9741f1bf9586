import { loginToEmail } from '@schemas/login';
import { PASSWORD as password } from '../../dev/seed/company';
import { readSample } from '../stored-data/sample';
import { clientOf } from '../support/client';
import { testServer } from '../support/company';
import { newcomer } from '../support/employees';
import { chatSteps } from './chat-steps';
import { openDashboard } from './dashboard';
import { button, cutOffServer, expect, openTab, signIn, test } from './fixtures';
import { conversationRows, shown } from './inbox-pages';

let documents: ReturnType<typeof readSample>;
const accountOf = (name: string) => {
  const [path, { login }] = Object.entries(documents).find(
    ([path, { login }]) => /^(users|admins)\//.test(path) && login.startsWith(`${name}@`),
  );
  return { uid: path.split('/')[1], login, email: loginToEmail(login), password };
};

test.beforeAll(async () => {
  documents = readSample(1, 'firestore');
  const { db, auth } = testServer();
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
  await batch.commit();
  const accounts = ['anna', 'admin'].map(accountOf);
  await auth.deleteUsers(accounts.map(({ uid }) => uid));
  for (const { uid, email } of accounts) await auth.createUser({ uid, email, password });
});

/** Ends in the chat with Boris. */
async function expectTheDay(page) {
  await expect(shown(page, '+74950000001')).toBeVisible();
  await openTab(page, 'Clients');
  await expect(conversationRows(page, 'Kirill')).toContainText('Do you deliver?');
  await conversationRows(page, 'Lena Vetrova').click();
  const chat = chatSteps(page);
  await expect(chat.bubble('Is it ready?')).toContainText('A table');
  await expect(chat.bubble('On Friday')).toBeVisible();
  await button(page, 'Back').click();
  await chat.open('Boris Lanin');
  await expect(chat.bubble('The oak has arrived')).toBeVisible();
  return chat;
}

test('Firestore of format 1 opens in the app and the dashboard', async ({ openPhone, newPage }) => {
  expect(Object.keys(documents).filter((path) => documents[path].v !== 1)).toEqual([]);
  const page = await openPhone(accountOf('anna'));
  await expect(button(page, /^Line registered/)).toBeVisible();
  await expectTheDay(page);
  const dashboard = await openDashboard(await newPage(), accountOf('admin'));
  await expect(dashboard.locator('tbody tr')).toHaveText([/Anna Orlova.*101/, /Boris Lanin.*102/]);
  const { administer } = await clientOf(accountOf('admin'));
  await expect(administer('employee.create', newcomer('olga', '101'))).rejects.toMatchObject({
    reason: 'in-use',
  });
});

test('a phone’s storage of format 1 opens with no server, and what waited in it is sent', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await page.evaluate((stored) => void Object.assign(localStorage, stored), readSample(1, 'phone'));
  await cutOffServer(page);
  await page.reload();
  await expect(button(page, /^Line registered/)).toBeVisible();
  await expect(shown(page, '+74950000002')).toBeVisible();
  const chat = await expectTheDay(page);
  await expect(chat.bubble('Written in the lift')).toBeVisible();
  await expect(chat.composer).toHaveValue('Half a thought');

  // The sample holds no sign-in, so the phone asks for one as soon as it reaches the server.
  await page.unrouteAll();
  await page.reload();
  await signIn(page, accountOf('anna'));
  const count = (name, field, value) => async () =>
    (await testServer().db.collection(name).where(field, '==', value).get()).size;
  await expect.poll(count('messages', 'text', 'Written in the lift')).toBe(1);
  await expect.poll(count('callRecords', 'userId', accountOf('anna').uid)).toBe(2);
});
