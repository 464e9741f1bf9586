import { readFile } from 'node:fs/promises';
import { demoSiteUrl } from '../../dev/channels/addresses';
import { channelCompany, textFile } from '../support/channels';
import { testPorts } from '../support/stack';
import { chatSteps } from './chat-steps';
import { button, expect, openTab, test } from './fixtures';
import { composer, conversationRows, shown } from './inbox-pages';

const PLAN = textFile('план.txt', 'Two rooms');
const OFFER = textFile('offer.txt', 'Oak, 180 cm');
const toPick = ({ base64, ...file }) => ({ ...file, buffer: Buffer.from(base64, 'base64') });

async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return readFile(await file.path(), 'utf8');
}

/** Anna takes the customer's conversation, reads their file and answers with one. */
async function answerWithFile(phone, customerName) {
  await openTab(phone, 'Clients');
  await conversationRows(phone, customerName).click();
  await button(phone, 'Take').click();
  const anna = chatSteps(phone);
  await expect(anna.composer).toBeVisible();
  expect(await download(phone, PLAN.name)).toBe('Two rooms');
  await anna.attach('file', toPick(OFFER));
  await expect(button(phone, `Remove ${OFFER.name}`)).toBeVisible();
  await anna.send('Here is our offer');
  return anna;
}

for (const channel of ['max', 'email'] as const) {
  test(`a message with a file makes the round trip by ${channel}, and a refused reply can be sent again`, async ({
    openPhone,
  }) => {
    const company = await channelCompany();
    const customer = company.customer(channel);
    await customer.write({
      name: 'Lena Vetrova',
      subject: 'Table',
      text: 'My room',
      files: [PLAN],
    });
    const phone = await openPhone(company.employees.anna);
    const anna = await answerWithFile(phone, 'Lena Vetrova');
    await expect
      .poll(customer.read)
      .toMatchObject([{}, { text: 'Here is our offer', files: [OFFER] }]);

    await customer.failNext('refuse');
    await anna.send('Valid for a week');
    await expect(shown(phone, 'Not delivered')).toBeVisible();
    await phone.getByRole('button', { name: 'Send again' }).click();
    await expect.poll(customer.read).toMatchObject([{}, {}, { text: 'Valid for a week' }]);
    await expect(shown(phone, 'Not delivered')).toBeHidden();
  });
}

test('the website chat carries files, replies and reactions both ways, and has its history after a reload', async ({
  openPhone,
  newPage,
}) => {
  const company = await channelCompany();
  const site = await newPage();
  await site.goto(demoSiteUrl(testPorts(), company.id));
  await button(site, 'Open chat').click();
  await site.getByLabel('Name (optional)').fill('Lena Vetrova');
  const address = site.getByLabel('E-mail (optional)');
  await address.fill('lena@post');
  await address.blur();
  await expect(address).toHaveAccessibleDescription('Enter an address such as name@example.com');
  await address.fill('lena@post.example');
  await expect(address).toHaveAccessibleDescription('');
  const [chooser] = await Promise.all([
    site.waitForEvent('filechooser'),
    button(site, 'Attach files').click(),
  ]);
  await chooser.setFiles(toPick(PLAN));
  await composer(site).fill('My <b>room</b>');
  await button(site, 'Send').click();

  const anna = await answerWithFile(await openPhone(company.employees.anna), 'Lena Vetrova');
  await anna.openMenu('My <b>room</b>');
  await anna.page.getByRole('checkbox', { name: '👍' }).click();
  await expect(button(site, '👍 1')).toBeVisible();
  expect(await download(site, OFFER.name)).toBe('Oak, 180 cm');

  for (const choice of ['🙏', 'Reply']) {
    await button(site, 'Reply or react').last().click();
    await button(site, choice).click();
  }
  await site.keyboard.type('Agreed\n');
  await expect(anna.bubble('Agreed')).toContainText('Here is our offer');
  await expect(shown(anna.page, '🙏')).toBeVisible();

  await site.reload();
  await anna.send('Thank you');
  await button(site, 'Open chat, new messages: 1').click();
  await expect(site.locator('.bubble p')).toHaveText([
    'My <b>room</b>',
    'Here is our offer',
    'Agreed',
    'Thank you',
  ]);
});

test('the website chat works by keyboard on a hostile page, and neither loses nor repeats a message', async ({
  newPage,
}) => {
  const company = await channelCompany();
  const site = await newPage();
  await site.goto(demoSiteUrl(testPorts(), company.id));
  await site.addStyleTag({
    content: 'button, textarea { display: none !important } * { letter-spacing: 9px !important }',
  });
  await site.evaluate(() =>
    addEventListener('keydown', (event) => event.key === 'e' && event.preventDefault()),
  );

  // The server gets every request, and no answer to a send comes back.
  await site.route('**/webChat?*', async (route) => {
    const response = await route.fetch();
    await (route.request().postDataJSON().do === 'send'
      ? route.abort()
      : route.fulfill({ response }));
  });
  await expect(button(site, 'Open chat')).toBeVisible();
  for (const key of ['Tab', 'Enter']) await site.keyboard.press(key);
  await expect(composer(site)).toBeFocused();
  await expect(site.getByRole('dialog')).toHaveCSS('letter-spacing', 'normal');
  await site.keyboard.type('One\nTwo\nThree');
  await expect.poll(company.messages).toMatchObject([{ text: 'One' }]);
  await site.keyboard.press('Escape');
  await expect(button(site, 'Open chat')).toBeFocused();

  await site.goto('about:blank');
  await site.unrouteAll({ behavior: 'ignoreErrors' });
  await site.goto(demoSiteUrl(testPorts(), company.id));
  await button(site, 'Open chat').click();
  await expect(composer(site)).toHaveValue('Three');
  await expect.poll(company.messages).toMatchObject([{ text: 'One' }, { text: 'Two' }]);
  await expect(site.locator('.bubble p')).toHaveText(['One', 'Two']);
});
