import { randomInt } from 'node:crypto';
import type { Credentials } from '@schemas/login';
import { collection } from '../core/documents';
import { inCompany, requireInCompany, type AccountKind, type Directory } from './accounts';
import { audit, type Actor } from './audit';
import { dropLockedOutDevices, nextSecond, untilValid } from './lock-out';
import { settleSignIn } from './sign-ins';

/** Without the characters that are mistaken for one another. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** 79 random bits that can be read aloud and typed on a phone: `k7mq-x3vd-9hwp-2rtn`. */
export function newPassword(): string {
  const four = (make: () => string | undefined, gap: string): string =>
    Array.from({ length: 4 }, make).join(gap);
  return four(() => four(() => ALPHABET[randomInt(ALPHABET.length)], ''), '-');
}

/** Sets a chosen or a generated password, and ends every session that the old one opened. */
export async function replacePassword(
  directory: Directory,
  actor: Actor,
  kind: AccountKind,
  id: string,
  chosen?: string,
): Promise<Credentials> {
  const { db } = directory;
  const password = chosen ?? newPassword();
  const reset = kind === 'users' ? 'employee.passwordReset' : 'admin.passwordReset';
  const { login } = await inCompany(db, actor, (scope) => requireInCompany(scope, kind, id));

  // Auth first, so that the old password cannot sign in again after `validSince`.
  await settleSignIn(directory, id, password);
  const validSince = nextSecond();
  const batch = db.batch().update(collection(db, kind).doc(id), { validSince });
  audit(db, batch, actor, chosen ? 'admin.passwordChanged' : reset, { subjectId: id });
  await batch.commit();
  await Promise.all([dropLockedOutDevices(db, id), untilValid(validSince)]);
  return { id, login, password };
}
