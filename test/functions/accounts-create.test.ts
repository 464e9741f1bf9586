import { createUserWithEmailAndPassword, deleteUser } from 'firebase/auth';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { MAX_ADMINS, MAX_EMPLOYEES } from '@schemas/company';
import { loginToEmail } from '@schemas/login';
import { sweepAccounts } from '../../functions/src/accounts';
import { act } from '../support/actions';
import { clientOf, newClient } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { authUserOf, editOf, newcomer } from '../support/employees';
import { documentsHolding } from '../support/stored';

// For actions that run in this process.
vi.mock('@schemas/company', () => ({ MAX_EMPLOYEES: 12, MAX_ADMINS: 2 }));
afterEach(() => vi.restoreAllMocks());

const refusedAs = (reason: string, field?: string) => ({
  details: field ? { reason, field } : { reason },
});
const rowsOf = (...people) =>
  people.map(({ supervisorId, ...person }, row) => ({ supervisor: null, ...person, row }));

describe('creating an employee', () => {
  it('gives an account that signs in and gets its line, and stores no password', async () => {
    const { id, admin, employees } = await newCompany();
    const { administer } = await clientOf(admin);
    const more = { supervisorId: employees.vera.id, sipUser: 'u200', sipPassword: `sip-${id}` };
    const made = await administer('employee.create', newcomer(' Olga.K ', '200', more));

    expect(made.login).toBe(`olga.k@${id}`);
    const olga = await clientOf(made);
    expect(await olga.perform('session.sipAccount')).toMatchObject({
      username: 'u200',
      password: `sip-${id}`,
    });
    const listed = await administer('employee.list');
    expect(listed).toContainEqual(
      expect.objectContaining({ id: made.id, supervisorId: employees.vera.id, sipUser: 'u200' }),
    );
    expect(JSON.stringify(listed)).not.toContain(`sip-${id}`);
    expect(await documentsHolding(made.password, `sip-${id}`)).toEqual([`sipAccounts/${made.id}`]);
  });

  it('refuses each fault at its field and leaves nothing behind', async () => {
    const { id, admin, employees } = await newCompany();
    for (const [input, reason, field] of [
      [newcomer('ANNA', '200'), 'in-use', 'login'],
      [newcomer('admin', '200'), 'in-use', 'login'],
      [newcomer('olga@harbor', '200'), 'login-company', 'login'],
      [newcomer('olga', '101'), 'in-use', 'extension'],
      [newcomer('olga', '200', { sipUser: '101', sipPassword: 'x' }), 'in-use', 'sipUser'],
      [
        newcomer('olga', '200', { supervisorId: employees.anna.id }),
        'not-a-supervisor',
        'supervisorId',
      ],
    ] as const) {
      await expect(act(admin, 'employee.create', input)).rejects.toMatchObject(
        refusedAs(reason, field),
      );
    }
    expect(await authUserOf(`olga@${id}`)).toBeUndefined();
    expect(await documentsHolding(`olga@${id}`)).toEqual([]);
    expect((await authUserOf(`anna@${id}`)).uid).toBe(employees.anna.id);
  });

  it.each([
    ['login', (n) => newcomer('olga', `20${n}`)],
    ['extension', (n) => newcomer(`olga${n}`, '200')],
    ['sipUser', (n) => newcomer(`olga${n}`, `20${n}`, { sipUser: 'u', sipPassword: 'x' })],
  ])('lets one of several simultaneous requests have the same %s', async (field, inputOf) => {
    const administer = act.bind(null, (await newCompany({})).admin);
    const answers = await Promise.all(
      [1, 2, 3].map((n) => administer('employee.create', inputOf(n)).catch((error) => error)),
    );
    const winner = answers.find(({ password }) => password);
    expect(answers.filter((answer) => answer !== winner)).toMatchObject([
      refusedAs('in-use', field),
      refusedAs('in-use', field),
    ]);
    expect(await administer('employee.list')).toMatchObject([{ id: winner.id }]);
    expect((await clientOf(winner)).backend.auth.currentUser.uid).toBe(winner.id);
  });

  it('is neither blocked nor inherited by a self-registered Auth account', async () => {
    const { id, admin } = await newCompany({});
    const squatter = newClient();
    const email = loginToEmail(`olga@${id}`);
    const { user } = await createUserWithEmailAndPassword(squatter.backend.auth, email, 'squatter');

    const made = await act(admin, 'employee.create', newcomer('olga', '200'));
    expect(made.id).not.toBe(user.uid);
    await expect(squatter.perform('session.sipAccount')).rejects.toThrow('forbidden');
    await expect(clientOf({ ...made, password: 'squatter' })).rejects.toThrow(
      'invalid-credentials',
    );
    expect(await (await clientOf(made)).perform('session.sipAccount')).toBeNull();
  });

  it('survives what colleagues do to their own Auth users, which a reset then repairs', async () => {
    const { id, admin, employees } = await newCompany();
    const { anna, boris } = employees;
    const administer = act.bind(null, admin);
    await testServer().auth.updateUser(anna.id, { email: loginToEmail(`olga@${id}`) });
    await deleteUser((await clientOf(boris)).backend.auth.currentUser);

    const olga = await administer('employee.create', newcomer('olga', '200'));
    const reset = await Promise.all(
      [anna, boris].map(({ id: userId }) => administer('employee.resetPassword', { userId })),
    );
    const clients = await Promise.all([olga, ...reset].map(clientOf));
    expect(clients.map(({ backend }) => backend.auth.currentUser.uid)).toEqual([
      olga.id,
      anna.id,
      boris.id,
    ]);
  });

  it('leaves no half-made account when Firestore fails, even if the clean-up fails too', async () => {
    const { id, admin } = await newCompany({});
    const { db, auth } = testServer();
    const create = (login) => act(admin, 'employee.create', newcomer(login, '200'));
    const transactions = vi.spyOn(db, 'runTransaction').mockRejectedValueOnce(new Error('down'));
    await expect(create('first')).rejects.toThrow('down');
    expect(await authUserOf(`first@${id}`)).toBeUndefined();

    transactions.mockRejectedValue(new Error('down'));
    vi.spyOn(auth, 'deleteUser').mockRejectedValue(new Error('down'));
    for (const login of ['retried', 'forgotten'])
      await expect(create(login)).rejects.toThrow('down');
    vi.restoreAllMocks();
    expect(await act(admin, 'employee.list')).toEqual([]);
    await clientOf(await create('retried'));

    expect(await authUserOf(`forgotten@${id}`)).toBeDefined();
    await db.doc(`loginReservations/forgotten@${id}`).update({ reservedAt: new Date(0) });
    await sweepAccounts(testServer());
    expect(await authUserOf(`forgotten@${id}`)).toBeUndefined();
    expect(await documentsHolding(`first@${id}`, `forgotten@${id}`)).toEqual([]);
  });

  it('stops at the limits of a company', async () => {
    const administer = act.bind(null, (await newCompany({})).admin);
    const people = Array.from({ length: MAX_EMPLOYEES + 1 }, (_, n) => newcomer(`p${n}`, `${n}`));
    const outcomes = await administer('employee.import', {
      importId: 'one',
      rows: rowsOf(...people),
    });
    expect(outcomes.filter(({ reason }) => reason)).toEqual([{ reason: 'company-full' }]);
    await expect(administer('employee.create', people.at(-1))).rejects.toThrow('company-full');

    const addAdmin = (n) => administer('admin.create', { login: `boss${n}`, displayName: 'Boss' });
    for (let n = 1; n < MAX_ADMINS; n++) await addAdmin(n);
    await expect(addAdmin(MAX_ADMINS)).rejects.toThrow('admins-full');
  });
});

describe('importing a batch', () => {
  const rows = rowsOf(
    newcomer('lead', '200', { role: 'supervisor', supervisor: 'Vera' }),
    newcomer('olga', '201', { supervisor: 'lead' }),
    newcomer('olga', '202'),
    newcomer('pavel', '201'),
    newcomer('rita', '203', { supervisor: 'olga' }),
  );

  it('answers row by row, and makes no duplicates when the file is imported again', async () => {
    const { admin, employees } = await newCompany();
    const { administer } = await clientOf(admin);
    const [lead, olga, ...refused] = await administer('employee.import', { importId: 'one', rows });
    expect(refused.map(({ field }) => field)).toEqual(['login', 'extension', 'supervisorId']);

    const again = await administer('employee.import', { importId: 'two', rows });
    expect(again.filter(({ password }) => password)).toEqual([]);
    const added = (await administer('employee.list')).filter(({ extension }) => extension >= '200');
    expect(Object.fromEntries(added.map(({ id, supervisorId }) => [id, supervisorId]))).toEqual({
      [lead.id]: employees.vera.id,
      [olga.id]: lead.id,
    });
    await clientOf(olga);
  });

  it('gives working passwords for the same accounts when its answer was lost', async () => {
    const administer = act.bind(null, (await newCompany()).admin);
    const lost = await administer('employee.import', { importId: 'one', rows });
    const repeated = await administer('employee.import', { importId: 'one', rows });
    expect(repeated.map(({ id }) => id)).toEqual(lost.map(({ id }) => id));
    expect(await (await clientOf(repeated[1])).perform('session.sipAccount')).toBeNull();
  });
});

it('lets only one of an edit and a creation at the same moment have an extension', async () => {
  const { admin, employees } = await newCompany();
  const administer = act.bind(null, admin);
  await Promise.allSettled([
    administer('employee.create', newcomer('olga', '200')),
    administer('employee.update', editOf(employees.anna, { extension: '200' })),
    administer('employee.update', editOf(employees.boris, { extension: '200' })),
  ]);
  const staff = await administer('employee.list');
  expect(staff.filter(({ extension }) => extension === '200')).toHaveLength(1);
});
