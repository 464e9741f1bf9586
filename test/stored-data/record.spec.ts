// Run once for each new format version: `npx playwright test -c test/stored-data`.
import { FORMAT_VERSION } from '@schemas/document';
import { chatSteps } from '../e2e/chat-steps';
import { button, expect, openTab, test } from '../e2e/fixtures';
import { conversationRows } from '../e2e/inbox-pages';
import { expectRegistered, outsidePhone, pbxOf } from '../e2e/phone-lab';
import { playChat } from '../../dev/seed/chat-script';
import { channelCompany } from '../support/channels';
import { clientOf } from '../support/client';
import { testServer } from '../support/company';
import { writeSample } from './sample';

test('records what a day leaves in Firestore and on a phone', async ({ openPhone, newPage }) => {
  const company = await channelCompany();
  const { anna, boris } = company.employees;
  const lines = [{ from: boris, text: 'The oak has arrived' }];
  await playChat(testServer(), { members: [anna, boris], lines });
  const customer = company.customer('email');
  await customer.write({
    name: 'Lena Vetrova',
    subject: 'A table',
    text: 'Is it ready?',
    files: [],
  });
  await company.customer('max').write({ name: 'Kirill', text: 'Do you deliver?', files: [] });

  const page = await openPhone(anna);
  const chat = chatSteps(page);
  await openTab(page, 'Clients');
  await conversationRows(page, 'Lena Vetrova').click();
  await button(page, 'Take').click();
  await chat.send('On Friday');
  await expect.poll(customer.read).toHaveLength(2);
  await button(page, 'Back').click();

  const caller = await outsidePhone(await newPage(), company.domain);
  await expectRegistered(company, '101');
  await caller.call('101', '+74950000001');
  await button(page, 'Decline').click();
  await expect.poll(() => company.documents('callRecords')).toMatchObject([{ result: 'declined' }]);
  await chat.open('Boris Lanin');
  await expect(chat.bubble('The oak has arrived')).toBeVisible();
  await (await clientOf(company.admin)).administer('employee.resetPassword', { userId: boris.id });

  // From here on, the phone is the only witness.
  await pbxOf(company, { webhook: false });
  await page.route(/employee$|Write\/channel/, (route) => route.abort());
  await caller.call('101', '+74950000002');
  await button(page, 'Decline').click();
  await page.context().setOffline(true);
  await chat.send('Written in the lift');
  await chat.composer.fill('Half a thought');
  const stored = () => page.evaluate(() => Object.entries(localStorage));
  await expect.poll(async () => String(await stored())).toContain('Half a thought');

  const documents = {};
  for (const collection of await testServer().db.listCollections()) {
    for (const doc of (await collection.get()).docs) documents[doc.ref.path] = doc.data();
  }
  const ofTheApp = (await stored()).filter(
    ([key]) => key.includes(':offhook') && !key.startsWith('firebase'),
  );
  writeSample(FORMAT_VERSION, 'firestore', documents);
  writeSample(FORMAT_VERSION, 'phone', Object.fromEntries(ofTheApp.sort()));
});
