import { playChat } from '../../dev/seed/chat-script';
import { clientOf } from '../support/client';
import { testServer } from '../support/company';
import { chatSteps } from './chat-steps';
import { button, expect, openTab, signIn, test } from './fixtures';
import { shown } from './inbox-pages';
import { expectRegistered, expectTone, OUTSIDE_TONE } from './phone-lab';

test('a call while typing, an upload during it, a deactivation before its end, then another user', async ({
  company,
  openPhone,
  openOutside,
}) => {
  const { anna, boris, egor } = company.employees;
  const lines = [{ from: boris, text: 'Send me the plan' }];
  await playChat(testServer(), { members: [anna, boris], lines });
  const [page, outside] = await Promise.all([openPhone(anna), openOutside()]);
  const chat = chatSteps(page);
  await chat.open('Boris Lebedev');
  await chat.composer.fill('Here it');
  await chat.press('chat:composer.attach');

  await expectRegistered(company, '101');
  await outside.call('101');
  await button(page, 'Answer').click();
  await expectTone(page, OUTSIDE_TONE);
  await chat.press('calls:call.minimise');
  await button(page, 'Dismiss').click();
  await expect(chat.composer).toHaveValue('Here it');

  const buffer = Buffer.alloc(2_000_000);
  await chat.attach('file', { name: 'plan.pdf', mimeType: 'application/pdf', buffer });
  await expect(button(page, 'Remove plan.pdf')).toBeVisible();
  await chat.send('Here it is');
  await chat.expectState('Here it is', 'sent');
  await expectTone(page, OUTSIDE_TONE);

  await (
    await clientOf(company.admin)
  ).administer('employee.deactivate', { userId: anna.id, successorId: null });
  await expect(page.getByText('Account disabled')).toBeVisible();
  await outside.reaches({ state: 'idle' });

  await signIn(page, egor);
  await expectRegistered(company, '104');
  await expect(shown(page, 'No calls yet')).toBeVisible();
  await openTab(page, 'Team');
  await expect(shown(page, 'No chats — start one')).toBeVisible();
  const records = testServer().db.collection('callRecords').where('companyId', '==', company.id);
  await expect
    .poll(async () => (await records.get()).docs.map((doc) => doc.data()))
    .toMatchObject([{ userId: anna.id, result: 'answered' }]);
});
