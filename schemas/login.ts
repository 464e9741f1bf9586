import { z } from 'zod';

const LOGIN = /^[a-z0-9]+(?:[._-][a-z0-9]+)*@[a-z0-9]+(?:-[a-z0-9]+)*$/;
const MAX_LOGIN_LENGTH = 100;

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
