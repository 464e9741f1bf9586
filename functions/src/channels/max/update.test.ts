import { expect, test } from 'vitest';
import { parseUpdate } from './update';

const json = (message, type = 'message_created') =>
  JSON.stringify({
    update_type: type,
    message: {
      sender: { user_id: 7, first_name: 'Kirill', last_name: 'Z' },
      timestamp: 1,
      ...message,
    },
  });
const parse = (message, type) => parseUpdate(Buffer.from(json(message, type)));
const body = { mid: 'm', text: 'Hello' };

test('a 64-bit user id keeps every digit, and a text that looks like one stays as typed', () => {
  const text = '{"user_id": 5}';
  const raw = json({ body: { mid: 'm', text } }).replace(':7', ':9223372036854775807');
  expect(parseUpdate(Buffer.from(raw))).toMatchObject({
    userId: '9223372036854775807',
    name: 'Kirill Z',
    text,
  });
});

test.each([
  [{ type: 'sticker', payload: { url: 'https://max.example/s' } }, { unsupported: 'sticker' }],
  [{ type: 'hologram' }, { unsupported: 'hologram' }],
  [
    { type: 'file', payload: { url: 'file:///plan.pdf' } },
    { unsupported: 'file', files: [] },
  ],
  [{ type: 'location', latitude: 55.7, longitude: 37.6 }, { text: '📍 55.7, 37.6' }],
  [
    { type: 'contact', payload: { vcf_info: 'FN:Oleg\r\nTEL;TYPE=cell:+7900' } },
    { text: 'Oleg, +7900' },
  ],
  [{ type: 'audio', payload: { url: 'https://max.example/a' } }, { files: [{ type: 'file' }] }],
])('the attachment %j does not vanish', (attachment, shown) => {
  expect(parse({ body: { mid: 'm', text: null, attachments: [attachment] } })).toMatchObject(shown);
});

test('a forward without words of its own shows what was forwarded', () => {
  expect(parse({ body: null, link: { type: 'forward', message: body } })).toMatchObject({
    text: 'Hello',
  });
});

test('groups, bots and other updates hold no message', () => {
  expect(parse({ body, recipient: { chat_type: 'chat' } })).toBeNull();
  expect(parse({ body, sender: { user_id: 8, is_bot: true } })).toBeNull();
  expect(parse({}, 'dialog_muted')).toBeNull();
});

test('half a character is replaced, so that the rest can be stored', () => {
  expect(parse({ body: { mid: 'm', text: '😀 \ud83d' } }).text).toBe('😀 \ufffd');
});
