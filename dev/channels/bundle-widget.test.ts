import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { bundleWidget } from './bundle-widget';

test('the widget is under 30 KB gzipped and holds no Firebase', async () => {
  const script = await bundleWidget();
  expect(gzipSync(script).length).toBeLessThan(30_000);
  expect(script).toContain('offhook-chat');
  expect(script).not.toMatch(/firebase/i);
});
