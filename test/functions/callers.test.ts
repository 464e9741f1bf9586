import { createUserWithEmailAndPassword } from 'firebase/auth';
import { beforeAll, describe, expect, it } from 'vitest';
import { adminActions, employeeActions } from '@schemas/actions';
import { loginToEmail } from '@schemas/login';
import { callFunction } from '@/api-client/call-function';
import { clientOf, newClient } from '../support/client';
import { newCompany, testServer } from '../support/company';

const ANNA = { anna: { displayName: 'Anna', extension: '101' } };

describe.each([
  { name: 'employee', actions: employeeActions, ask: 'perform', kind: 'users', other: 'admins' },
  { name: 'admin', actions: adminActions, ask: 'administer', kind: 'admins', other: 'users' },
])('every action of the $name function', ({ actions, ask, kind, other }) => {
  const callers: Record<string, any> = {};

  /** Signed in first, so that its token is still valid after the change. */
  async function callerOf(collection: string, change = {}) {
    const company = await newCompany(ANNA);
    const account = collection === 'admins' ? company.admin : company.employees.anna;
    const client = await clientOf(account);
    await testServer().db.doc(`${collection}/${account.id}`).set(change, { merge: true });
    return { ...client, companyId: company.id };
  }

  beforeAll(async () => {
    callers.rightful = await callerOf(kind);
    callers['signed-out'] = newClient();
    callers['self-registered'] = newClient();
    const email = loginToEmail(`stranger@${callers.rightful.companyId}`);
    await createUserWithEmailAndPassword(
      callers['self-registered'].backend.auth,
      email,
      'my-own-password',
    );
    callers['wrong-kind'] = await callerOf(other);
    callers.deactivated = await callerOf(kind, { active: false });
  });

  async function expectAllRefuse(caller, inputFor: (action: string) => unknown, reason: string) {
    const answers = {};
    for (const action of Object.keys(actions)) {
      answers[action] = await caller[ask](action, inputFor(action)).catch((error) => error.reason);
    }
    expect(answers).toEqual(
      Object.fromEntries(Object.keys(actions).map((action) => [action, reason])),
    );
  }

  it.each([
    ['signed-out', 'expired'],
    ['self-registered', 'forbidden'],
    ['wrong-kind', 'forbidden'],
    ['deactivated', 'disabled'],
  ])('refuses a %s caller', (caller, reason) =>
    expectAllRefuse(callers[caller], () => ({}), reason),
  );

  const fieldsOf = (action: string) => {
    const { input } = actions[action];
    return Object.keys((input.in ?? input).shape ?? {});
  };

  it.each([
    ['a field that it does not know', () => ({ companyId: 'harbor' })],
    [
      'values of the wrong type',
      (action) => {
        const fields = fieldsOf(action).map((field) => [field, [{ wrong: true }]]);
        return fields.length > 0 ? Object.fromEntries(fields) : 'text';
      },
    ],
  ])('refuses %s', (_, inputFor) => expectAllRefuse(callers.rightful, inputFor, 'invalid'));

  it.each(['no.such', 'constructor'])('is declared, so %j is refused', async (action) => {
    await expect(callers.rightful[ask](action)).rejects.toThrow('invalid: action');
  });
});

it('refuses to tell the standing of a malformed id', async () => {
  const asked = callFunction(newClient().backend.functions, 'standing', { userId: 'a/b' }, 80_000);
  await expect(asked).rejects.toThrow('invalid: userId');
});
