import type { Refusal } from '@schemas/actions/action';
import { canSupervise, type EmployeeView } from '@schemas/employee';
import { loginAt } from '@schemas/login';
import type { SheetRow } from './read-sheet';
import { plain, roleNamed } from './words';

/** Finds whom a cell means by a login, a full name or an extension, in the company or the file. */
export function supervisorFinder(
  companyId: string,
  staff: EmployeeView[],
  rows: SheetRow[],
): (typed: string) => { login: string | null } | Refusal {
  const inFile = rows.map(({ cells }) => ({
    ...cells,
    login: loginAt(companyId, cells.login) ?? cells.login,
    role: roleNamed(cells.role) ?? 'agent',
    active: true,
  }));

  const seen = new Set<string>();
  const supervisorsCalled = new Map<string, Set<string>>();
  // A login means its present holder, whatever a later row says of it.
  for (const person of [...staff, ...inFile]) {
    if (seen.has(person.login)) continue;
    seen.add(person.login);
    for (const name of [person.login, plain(person.displayName), person.extension]) {
      const logins = supervisorsCalled.get(name) ?? new Set();
      supervisorsCalled.set(name, canSupervise(person) ? logins.add(person.login) : logins);
    }
  }

  return (typed) => {
    if (!plain(typed)) return { login: null };
    const byLogin = supervisorsCalled.get(loginAt(companyId, typed) ?? typed);
    const found = byLogin ?? supervisorsCalled.get(plain(typed));
    if (!found) return { reason: 'supervisor-unknown' };
    const [login, namesake] = found;
    if (login === undefined) return { reason: 'not-a-supervisor' };
    return namesake === undefined ? { login } : { reason: 'supervisor-ambiguous' };
  };
}
