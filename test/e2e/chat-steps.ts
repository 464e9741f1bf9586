import type { Page } from '@playwright/test';
import { createI18n } from '@/lib/i18n';
import { button, expect, openTab } from './fixtures';

type Translate = (key: string, values?: object) => string;
type FileToPick = string | { name: string; mimeType: string; buffer: Buffer };

/** What a user does in a chat, by the labels of the language that `t` speaks. */
export function chatSteps(page: Page, t: Translate = createI18n('en').t as any) {
  const press = (key: string, values?: object) => button(page, t(key, values)).click();
  const composer = page.getByRole('textbox', { name: t('chat:composer.label'), exact: true });
  /** A reply repeats what it answers, so this is the oldest bubble that holds the text. */
  const bubble = (text: string) => page.getByRole('article').filter({ hasText: text }).last();
  const openMenu = (text: string) =>
    bubble(text)
      .getByText(/^\d+:\d\d/)
      .click();
  const row = (title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });

  return {
    page,
    press,
    composer,
    bubble,
    row,
    openMenu,
    async open(title: string) {
      await openTab(page, t('common:tabs.Team'));
      await row(title).click();
    },
    async send(text: string) {
      await composer.fill(text);
      await press('chat:composer.send');
    },
    async attach(type: 'image' | 'video' | 'file', file: FileToPick) {
      await press('chat:composer.attach');
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(`chat:files.${type}`),
      ]);
      await chooser.setFiles(file);
    },
    async selectToQuote(text: string, part: string) {
      await openMenu(text);
      await press('chat:menu.quote');
      const field = page.getByLabel(t('chat:quote.label'));
      await field.click();
      await field.evaluate((area: HTMLTextAreaElement, part) => {
        const start = area.value.indexOf(part);
        area.setSelectionRange(start, start + part.length);
      }, part);
      // React reads a selection on the key or mouse event that ends it.
      await field.press('Shift');
    },
    expectState: (text: string, state: 'pending' | 'sent' | 'read' | 'failed') =>
      expect(
        bubble(text).getByRole('img', { name: t(`chat:state.${state}`), exact: true }),
      ).toBeVisible(),
  };
}

/** Has the rules refuse a page's lists or its writes, by putting another company in them. */
export function refuseFirestore(page: Page, stream: 'Listen' | 'Write', companyId: string) {
  return page.route(new RegExp(`/${stream}/channel`), (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(companyId, 'elsewhere') }),
  );
}

/** A real video of half a second, recorded by the browser itself. */
export async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const pen = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const chunks = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    recorder.start(100);
    for (let frame = 0; chunks.filter(({ size }) => size > 1).length < 5; frame++) {
      pen.fillStyle = `hsl(${frame * 5} 50% 50%)`;
      pen.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    await new Promise((stopped) => (recorder.onstop = stopped));
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return { name: 'showroom.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}
