import { FirebaseError } from 'firebase/app';
import { expect, it } from 'vitest';
import { createI18n, describeReason } from '@/lib/i18n';
import { toAuthRefusal } from './auth';

it.each([
  ['auth/invalid-credential', 'Invalid credentials'],
  ['auth/invalid-email', 'Invalid credentials'],
  ['auth/wrong-password', 'Invalid credentials'],
  ['auth/user-not-found', 'Invalid credentials'],
  ['auth/user-disabled', 'Account disabled'],
  ['auth/network-request-failed', 'No connection'],
  ['auth/too-many-requests', 'Too many attempts. Wait a few minutes and try again'],
  ['auth/internal-error', 'Something went wrong. Try again'],
])('words %s as "%s"', (code, text) => {
  const { reason } = toAuthRefusal(new FirebaseError(code, ''));
  expect(describeReason(createI18n('en'), reason)).toBe(text);
});
