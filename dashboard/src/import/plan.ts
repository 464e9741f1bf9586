import type { Refusal } from '@schemas/actions/action';
import { MAX_EMPLOYEES } from '@schemas/company';
import {
  newEmployeeSchema,
  TakenValues,
  type EmployeeDetails,
  type EmployeeView,
} from '@schemas/employee';
import { loginAt } from '@schemas/login';
import type { SheetRow } from './read-sheet';
import { supervisorFinder } from './supervisors';
import { plain, roleNamed } from './words';

export type NewRow = EmployeeDetails & { row: number; supervisor: string | null };

/** What an import will do. A row that is in neither part already has its account. */
export interface Plan {
  /** Supervisors come before their teams. */
  toCreate: NewRow[];
  faults: Map<number, Refusal>;
}

function readRow(companyId: string, { cells, overflows }: SheetRow): EmployeeDetails | Refusal {
  if (overflows) return { reason: 'row-overflows' };
  const { supervisorId, role, ...typed } = cells;
  const parsed = newEmployeeSchema.safeParse({
    ...typed,
    role: plain(role) ? roleNamed(role) : 'agent',
  });
  if (!parsed.success) {
    const { message, path } = parsed.error.issues[0]!;
    const field = path[0] as keyof typeof cells;
    return { reason: cells[field] ? message : 'required', field };
  }
  const login = loginAt(companyId, parsed.data.login);
  return login ? { ...parsed.data, login } : { reason: 'login-company', field: 'login' };
}

/** The rows under these supervisors, then the rows under those, and so on down. */
function rowsBelow(heads: (string | null)[], rows: NewRow[]): Set<NewRow> {
  const teams = new Map<string | null, NewRow[]>();
  for (const row of rows) {
    if (!teams.has(row.supervisor)) teams.set(row.supervisor, []);
    teams.get(row.supervisor)!.push(row);
  }
  const below = new Set(heads.flatMap((head) => teams.get(head) ?? []));
  for (const { login } of below) for (const member of teams.get(login) ?? []) below.add(member);
  return below;
}

export function planImport(companyId: string, staff: EmployeeView[], rows: SheetRow[]): Plan {
  const faults = new Map<number, Refusal>();
  const taken = new TakenValues(staff);
  const byLogin = new Map(staff.map((employee) => [employee.login, employee]));
  const findSupervisor = supervisorFinder(companyId, staff, rows);
  const sound: NewRow[] = [];

  function admit(sheetRow: SheetRow): Refusal | null {
    const details = readRow(companyId, sheetRow);
    if ('reason' in details) return details;
    const holder = byLogin.get(details.login);
    if (holder && plain(holder.displayName) === plain(details.displayName)) return null;
    const clash = taken.clash(details);
    if (clash) return clash;
    const supervisor = findSupervisor(sheetRow.cells.supervisorId);
    if ('reason' in supervisor) return { ...supervisor, field: 'supervisorId' };
    taken.add(details);
    sound.push({ ...details, row: sheetRow.row, supervisor: supervisor.login });
    return null;
  }
  for (const row of rows) {
    const fault = admit(row);
    if (fault) faults.set(row.row, fault);
    // A login stays with its first row, even a faulty one: other rows may name it as supervisor.
    taken.add({ login: loginAt(companyId, row.cells.login) ?? '' });
  }

  const rooted = rowsBelow([null, ...byLogin.keys()], sound);
  const soundLogins = new Set<string | null>(sound.map(({ login }) => login));
  const outsiders = new Set(
    sound.map(({ supervisor }) => supervisor).filter((login) => !soundLogins.has(login)),
  );
  const loopless = rowsBelow([...outsiders], sound);
  for (const row of sound.filter((candidate) => !rooted.has(candidate))) {
    const reason = loopless.has(row) ? 'supervisor-refused' : 'supervisor-loop';
    faults.set(row.row, { reason, field: 'supervisorId' });
  }

  const toCreate = [...rooted];
  const room = Math.max(0, MAX_EMPLOYEES - staff.length);
  for (const { row } of toCreate.splice(room)) faults.set(row, { reason: 'company-full' });
  return { toCreate, faults };
}
