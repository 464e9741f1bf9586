import { accountActions } from '@schemas/actions/accounts';
import { loginToEmail } from '@schemas/login';
import { DEMO_PROJECT, urlOf } from '../../dev/stack/addresses';
import { accountHandlers } from '../../functions/src/accounts';
import { testServer } from './company';
import { testPorts } from './stack';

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

/** Runs an administrator's actions in this process, where they can race and parts can fail. */
export const inProcess =
  (admin, server = testServer()) =>
  async (action: string, input: unknown = {}): Promise<any> =>
    accountHandlers[action](server, admin, accountActions[action].input.parse(input));

export const stored = async (path: string) => (await testServer().db.doc(path).get()).data();

export async function authUserOf(login: string) {
  const { users } = await testServer().auth.getUsers([{ email: loginToEmail(login) }]);
  return users[0];
}

/** The paths of the documents, in any collection at any depth, whose name or content has a text. */
export async function documentsHolding(...texts: string[]): Promise<string[]> {
  const database = `projects/${DEMO_PROJECT.projectId}/databases/(default)/documents`;
  const response = await fetch(`${urlOf(testPorts().firestore)}/v1/${database}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .filter(({ document }) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(({ document }) => document.name.slice(database.length + 1));
}
