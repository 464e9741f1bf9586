import { domainToASCII } from 'node:url';
import { expect, test } from 'vitest';
import { customerOf } from './customer-of';

const mailbox = (address) => address && { name: '', address };
const inAscii = `help@${domainToASCII('мебель.рф')}`;

test.each([
  ['shop@post.example', 'shop@post.example', 'lena@post.example', 'lena@post.example'],
  ['shop@post.example', 'no-reply@site.example', 'lena@post.example', 'lena@post.example'],
  ['help@shop.example', 'site@www.shop.example', 'lena@post.example', 'lena@post.example'],
  ['help@shop.example', 'oleg@myshop.example', 'lena@post.example', 'oleg@myshop.example'],
  ['help@shop.example', 'anna@shop.example', 'help@shop.example', 'anna@shop.example'],
  ['help@мебель.рф', inAscii, 'lena@post.example', 'lena@post.example'],
  ['help@мебель.рф', inAscii, null, undefined],
])('mail to %s from %s with Reply-To %s is by %s', (own, from, replyTo, customer) => {
  expect(customerOf(mailbox(from), mailbox(replyTo), own)?.address).toBe(customer);
});
