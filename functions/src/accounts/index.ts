import type { accountActions } from '@schemas/actions/accounts';
import type { SignedInAdmin } from '../core/callers';
import type { Handlers } from '../core/serve-actions';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { changeOwnPassword, createAdmin, removeAdmin, resetOthersPassword } from './admins';
import { createEmployee, importEmployees } from './create-employees';
import { sweepReservations } from './enrol';
import { sweepFollowUps } from './follow-ups';
import { deactivateEmployee, declineDeletion, eraseEmployee, reactivateEmployee } from './leaving';
import { replacePassword } from './passwords';
import { issuePbxSecret, savePbx } from './pbx';
import { updateEmployee } from './update-employee';
import { listAdmins, listAudit, listEmployees, viewCompany } from './views';

export const accountHandlers: Handlers<typeof accountActions, SignedInAdmin> = {
  'company.get': viewCompany,

  'employee.list': listEmployees,
  'employee.create': createEmployee,
  'employee.import': importEmployees,
  'employee.update': updateEmployee,
  'employee.resetPassword': (server, admin, { userId }) =>
    replacePassword(server, admin, 'users', userId),
  'employee.deactivate': deactivateEmployee,
  'employee.reactivate': reactivateEmployee,
  'employee.erase': eraseEmployee,
  'employee.declineDeletion': declineDeletion,

  'admin.list': listAdmins,
  'admin.create': createAdmin,
  'admin.resetPassword': resetOthersPassword,
  'admin.remove': removeAdmin,
  'admin.changePassword': changeOwnPassword,

  'pbx.save': savePbx,
  'pbx.issueSecret': issuePbxSecret,
  'audit.list': listAudit,
};

export function sweepAccounts(server: Server): Promise<void> {
  return settleAll([sweepFollowUps(server), sweepReservations(server)]);
}
