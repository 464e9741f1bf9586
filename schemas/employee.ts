import { z } from 'zod';
import type { Refusal } from './actions/action';
import type { Device } from './device';
import { newLoginSchema } from './login';
import { nameSchema, orBlank } from './typed-text';
import { ROLES, type User } from './user';

/** One request's share of an import: the most values that a Firestore `in` filter takes. */
export const IMPORT_BATCH = 30;

/** In place of a successor's id: the team will have no supervisor. */
export const NO_SUCCESSOR = 'nobody';

/** What an administrator may change. A blank SIP password keeps the stored one. */
export const employeeSchema = z
  .strictObject({
    displayName: nameSchema,
    login: newLoginSchema,
    role: z.enum(ROLES, 'role'),
    // The extension and the SIP user go into SIP addresses as they are.
    extension: z
      .string()
      .trim()
      .regex(/^\d{1,15}$/, 'extension'),
    sipUser: orBlank(z.string().regex(/^[\w.+~-]{1,64}$/, 'sip-user')),
    sipPassword: orBlank(
      z
        .string()
        .max(128, 'too-long')
        .regex(/^\P{C}*$/u, 'hidden-characters'),
    ),
  })
  .refine(({ sipUser, sipPassword }) => sipUser || !sipPassword, {
    path: ['sipUser'],
    error: 'required',
  });

export const newEmployeeSchema = employeeSchema.refine(
  ({ sipUser, sipPassword }) => sipPassword || !sipUser,
  { path: ['sipPassword'], error: 'required' },
);

export type EmployeeDetails = z.output<typeof employeeSchema>;

/** A row of the dashboard's table. */
export interface EmployeeView extends Omit<
  User,
  'companyId' | 'suspended' | 'validSince' | 'lineRevision' | 'deletionRequestedAt'
> {
  deletionRequestedAt: number | null;
  sipUser: string | null;
  /** The latest report from any of the employee's phones. */
  line: Pick<Device, 'registrationState' | 'lastError' | 'reportedAt'> | null;
}

export function canSupervise({ role, active }: Pick<User, 'role' | 'active'>): boolean {
  return role === 'supervisor' && active;
}

const UNIQUE_FIELDS = ['login', 'extension', 'sipUser'] as const;
export type UniqueValues = Partial<Pick<EmployeeDetails, (typeof UNIQUE_FIELDS)[number]>>;

export function uniqueEntries(values: UniqueValues): [keyof UniqueValues, string][] {
  return UNIQUE_FIELDS.flatMap((field) => (values[field] ? [[field, values[field]]] : []));
}

/** The logins, extensions and SIP users that are in use in a company. */
export class TakenValues {
  private readonly keys = new Set<string>();

  constructor(holders: UniqueValues[]) {
    for (const holder of holders) this.add(holder);
  }

  add(holder: UniqueValues): void {
    for (const entry of uniqueEntries(holder)) this.keys.add(entry.join());
  }

  clash(wanted: UniqueValues): Required<Refusal> | null {
    const [field] = uniqueEntries(wanted).find((entry) => this.keys.has(entry.join())) ?? [];
    return field ? { reason: 'in-use', field } : null;
  }
}
