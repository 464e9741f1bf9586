import { z } from 'zod';
import type { AuditView } from '../audit';
import type { AdminView, CompanyView } from '../company';
import { idSchema } from '../document';
import { employeeSchema, IMPORT_BATCH, newEmployeeSchema, type EmployeeView } from '../employee';
import { newLoginSchema, ownPasswordSchema, type Credentials } from '../login';
import { pbxSettingsSchema } from '../pbx-settings';
import { nameSchema, orBlank } from '../typed-text';
import { takes, type Refusal } from './action';

const nothing = z.strictObject({});
const anEmployee = z.strictObject({ userId: idSchema });
const anAdmin = z.strictObject({ adminId: idSchema });
const supervisorId = orBlank(idSchema);
/** Who takes over the person's team, or `NO_SUCCESSOR`. Needed only if they have one. */
const successorId = orBlank(idSchema);

const importSchema = z.strictObject({
  /** With `row`, it lets a batch whose answer was lost be sent again for its passwords. */
  importId: idSchema,
  rows: z
    .array(newEmployeeSchema.safeExtend({ row: z.int(), supervisor: orBlank(newLoginSchema) }))
    .min(1)
    .max(IMPORT_BATCH),
});

export const accountActions = {
  'company.get': takes(nothing).returns<CompanyView>(),

  'employee.list': takes(nothing).returns<EmployeeView[]>(),
  'employee.create': takes(newEmployeeSchema.safeExtend({ supervisorId })).returns<Credentials>(),
  /** A supervisor is named by login, and comes before their team. Answers row by row. */
  'employee.import': takes(importSchema).returns<(Credentials | Refusal)[]>(),
  'employee.update': takes(
    employeeSchema.safeExtend({ userId: idSchema, supervisorId, successorId }),
  ).returns(),
  'employee.resetPassword': takes(anEmployee).returns<Credentials>(),
  'employee.deactivate': takes(anEmployee.extend({ successorId })).returns(),
  'employee.reactivate': takes(anEmployee).returns(),
  /** The account is gone either way. What is not `finished` is erased by the next sweep. */
  'employee.erase': takes(anEmployee.extend({ successorId })).returns<{ finished: boolean }>(),
  'employee.declineDeletion': takes(anEmployee).returns(),

  'admin.list': takes(nothing).returns<AdminView[]>(),
  'admin.create': takes(
    z.strictObject({ displayName: nameSchema, login: newLoginSchema }),
  ).returns<Credentials>(),
  'admin.resetPassword': takes(anAdmin).returns<Credentials>(),
  'admin.remove': takes(anAdmin).returns(),
  /** Needs a sign-in of the last minute. Ends every session of the caller, this one too. */
  'admin.changePassword': takes(z.strictObject({ password: ownPasswordSchema })).returns(),

  'pbx.save': takes(pbxSettingsSchema).returns(),
  'pbx.issueSecret': takes(nothing).returns<{ secret: string }>(),

  'audit.list': takes(z.strictObject({ after: idSchema.nullable() })).returns<{
    entries: AuditView[];
    next: string | null;
  }>(),
};
