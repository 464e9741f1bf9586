import { z } from 'zod';

const LOGIN = /^[a-z0-9]+(?:[._-][a-z0-9]+)*@[a-z0-9]+(?:-[a-z0-9]+)*$/;
const MAX_LOGIN_LENGTH = 100;
const MAX_NAME_LENGTH = 64;
const MAX_COMPANY_ID_LENGTH = 32;

/** The corporate login `name@company` in its stored form, or null if the text is not one. */
export function parseLogin(typed: string): string | null {
  if (typed.length > MAX_LOGIN_LENGTH) return null;
  const login = typed
    .split('@')
    .map((part) => part.trim().toLowerCase())
    .join('@');
  return LOGIN.test(login) ? login : null;
}

/** Firebase Auth wants an address. Under `.invalid`, nobody can receive its reset mail. */
export function loginToEmail(login: string): string {
  return `${login}.offhook.invalid`;
}

export const signInSchema = z.object({
  login: z.string().refine((typed) => parseLogin(typed) !== null),
  password: z.string().min(1),
});

/** A new login of this company from `name` or `name@company`, or null if it cannot be one. */
export function loginAt(companyId: string, typed: string): string | null {
  const login = parseLogin(typed.includes('@') ? typed : `${typed}@${companyId}`);
  return login?.endsWith(`@${companyId}`) && login.indexOf('@') <= MAX_NAME_LENGTH ? login : null;
}

/** Checks the part before the `@`. Whoever knows the company checks the rest with `loginAt`. */
export const newLoginSchema = z
  .string()
  .trim()
  .max(MAX_LOGIN_LENGTH, 'too-long')
  .refine((typed) => loginAt('company', typed.split('@')[0] ?? '') !== null, 'login-shape');

export const companyIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_COMPANY_ID_LENGTH, 'too-long')
  .refine((id) => loginAt(id, 'name') !== null, 'company-id');

export const MIN_PASSWORD_LENGTH = 12;

export const ownPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(128, 'too-long');

/** A login with its generated password, which is shown once and stored by Auth alone. */
export interface Credentials {
  id: string;
  login: string;
  password: string;
}
