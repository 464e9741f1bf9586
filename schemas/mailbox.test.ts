import { expect, test } from 'vitest';
import { cardSchema, emailSchema } from './customer';
import { mailboxSchema } from './mailbox';

test.each(['a@b.example\r\nBcc: c@d.example', 'a@b.example, c@d.example', 'nobody'])(
  '%j is no mailbox',
  (typed) => {
    expect(mailboxSchema.safeParse(typed).success).toBe(false);
  },
);

test.each(['user@intranet', 'Маша@мебель.рф', "o'neil+shop@example.com"])(
  'a card made from a mail by %j can be saved again',
  (sender) => {
    const card = { name: '', phones: [], emails: [mailboxSchema.parse(sender)] };
    expect(cardSchema.parse(card)).toEqual(card);
    expect(emailSchema(card.emails).parse(sender)).toBe(card.emails[0]);
  },
);

test.each(['lena@gmail', 'lena@gmail.', 'lena@.com', 'lena@gmail..com', 'lena@gmail.c'])(
  '%j cannot be typed on a card',
  (typed) => {
    expect(emailSchema(['user@intranet']).safeParse(typed).success).toBe(false);
  },
);

test.each(['маша@мебель.рф', 'masha@mail.example.xn--p1ai'])(
  '%j can be typed on a card',
  (typed) => {
    expect(emailSchema().parse(typed)).toBe(typed);
  },
);

test.each([
  'Lena Vetrova <Lena@example.com>',
  '"Ветрова, Лена" <lena@example.com> ',
  'mailto:lena@example.com',
])('%j pasted on a card gives its address', (pasted) => {
  expect(emailSchema().parse(pasted)).toBe('lena@example.com');
});

test.each(['a@example.com, B <b@example.com>', 'A <a@example.com>; B <b@example.com>'])(
  '%j is refused, so that neither address is dropped',
  (pasted) => {
    expect(emailSchema().safeParse(pasted).success).toBe(false);
  },
);
