import { loginToEmail } from '@schemas/login';
import { testServer } from './company';

/** The input of `employee.create`, as the form sends it. */
export const newcomer = (login: string, extension: string, more = {}) => ({
  displayName: `Newcomer ${login}`,
  login,
  extension,
  role: 'agent',
  supervisorId: '',
  sipUser: '',
  sipPassword: '',
  ...more,
});

/** The input of `employee.update` that changes only these fields of a seeded employee. */
export const editOf = (
  { id, displayName, login, extension, role, supervisorId },
  changes = {},
) => ({
  ...newcomer(login, extension, { displayName, role, supervisorId, sipUser: extension }),
  userId: id,
  successorId: '',
  ...changes,
});

export async function authUserOf(login: string) {
  const { users } = await testServer().auth.getUsers([{ email: loginToEmail(login) }]);
  return users[0];
}
