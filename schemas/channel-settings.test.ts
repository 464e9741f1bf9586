import { expect, test } from 'vitest';
import { webSettingsSchema } from './channel-settings';

test('sites typed in any usual way become the origins that a browser reports', () => {
  const origins =
    ' Example.com\r\nhttps://example.com/shop/?a=1, http://localhost:3000;мебель.рф\n';
  expect(webSettingsSchema.parse({ origins }).origins).toEqual([
    'https://example.com',
    'http://localhost:3000',
    'https://xn--90ahbyb4h.xn--p1ai',
  ]);
});

test.each(['', '*.example.com', 'ftp://example.com', 'help@example.com'])(
  '%j is no site',
  (origins) => {
    expect(webSettingsSchema.safeParse({ origins }).success).toBe(false);
  },
);
