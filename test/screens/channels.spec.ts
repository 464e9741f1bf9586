import { botTokenOf, demoSiteUrl } from '../../dev/channels/addresses';
import { HOST } from '../../dev/stack/addresses';
import en from '../../dashboard/src/channels/locales/en.json';
import ru from '../../dashboard/src/channels/locales/ru.json';
import { fill, openDashboard } from '../e2e/dashboard';
import { composer } from '../e2e/inbox-pages';
import { channelCompany, textFile } from '../support/channels';
import { testPorts } from '../support/stack';
import { button, capture, expect, test } from './fixtures';

test('the website chat', async ({ newPage }) => {
  const company = await channelCompany();
  const page = await newPage();
  await page.goto(demoSiteUrl(testPorts(), company.id));
  const photo = await page.getByRole('img').screenshot();
  await page.locator('.launcher').click();
  await expect(button(page, /^(Attach files|Прикрепить файлы)$/)).toBeVisible();
  await page.locator('[autocomplete=email]').fill('lena@post');
  await composer(page).focus();
  await capture(page, 'widget-welcome');

  const attach = (name, buffer) =>
    page.locator('[type=file]').setInputFiles({ name, mimeType: 'image/png', buffer });
  await attach('dining-room.png', photo);
  await composer(page).fill('Could you make this table 180 cm long?');
  await page.keyboard.press('Enter');
  await expect(page.getByAltText('dining-room.png')).toBeVisible();
  const [{ id: replyToId, conversationId }] = await company.messages();
  await company.reply(conversationId, {
    replyToId,
    text: 'Yes, in oak or ash. It takes four weeks.',
    files: [
      textFile('Ladoga table 180 cm, offer with delivery and assembly.pdf', 'x'.repeat(84_000)),
    ],
  });
  await page.locator('.more').nth(1).click();
  await capture(page, 'widget-menu');
  await button(page, '👍').click();
  await expect(button(page, '👍 1')).toBeVisible();
  await capture(page, 'widget', [320, 390, 1280]);

  await page.route('**/webChat?*', (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await composer(page).fill('Oak, please');
  await page.keyboard.press('Enter');
  await attach('Планировка столовой с размерами и розетками.png', photo);
  await expect(page.locator('.failed')).toBeVisible();
  await expect(page.getByRole('status')).toBeVisible();
  await capture(page, 'widget-failed');
});

test('channel set-up in the dashboard', async ({ newPage, company, locale }) => {
  const words = locale === 'ru-RU' ? ru : en;
  const page = await openDashboard(await newPage(), company.admin, 'channels');
  const card = (channel) => page.getByRole('region', { name: words[channel].title });
  const press = (channel, name) => card(channel).getByRole('button', { name, exact: true }).click();
  const dialog = page.getByRole('dialog');
  await expect(card('web')).toBeVisible();
  await capture(page, 'dashboard-channels-new', [320, 390, 1280]);

  const { email } = words;
  const forms = {
    web: { [words.web.connectedTo]: 'northline.example\nwww.northline.example' },
    max: { [words.max.token]: botTokenOf(company.id) },
    email: {
      [email.connectedTo]: 'help@northline.example',
      [email.senderName]: 'Northline Furniture',
      [email.host]: HOST,
      [email.port]: String(testPorts().smtp),
      [email.username]: company.id,
      [email.password]: 'password',
    },
  };
  for (const [channel, values] of Object.entries(forms)) {
    await press(channel, words.setUp);
    if (channel === 'email') {
      for (const [security, port] of Object.entries({ starttls: '587', tls: '465' })) {
        await dialog.getByLabel(email.security).selectOption(security);
        await expect(dialog.getByLabel(email.port, { exact: true })).toHaveValue(port);
      }
    }
    await fill(dialog, values);
    if (channel === 'email') await capture(page, 'dashboard-channels-email', [320, 390, 1280]);
    await press(channel, words.save);
    await expect(card(channel).getByText(words.lastMessage)).toBeVisible();
  }
  await page.getByRole('heading', { level: 1 }).scrollIntoViewIfNeeded();
  await capture(page, 'dashboard-channels', [320, 390, 1280]);

  await press('email', email.createSecret);
  await expect(card('email').getByText(words.problems.encryption)).toBeVisible();
  await expect(page.getByText(email.secretOnce)).toBeVisible();
  await capture(page, 'dashboard-channels-error', [320, 390, 1280]);
});
