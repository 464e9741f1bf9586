import { rootCertificates } from 'node:tls';
import { describe, expect, it } from 'vitest';
import { accountActions } from '@schemas/actions/accounts';
import { matchesSecretHash } from '../../functions/src/core/secrets';
import { act } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { editOf, newcomer } from '../support/employees';
import { documentsHolding, stored } from '../support/stored';

/** Each reports to the one before; `side` is on the team of `middle` too. */
const LADDER = {
  top: { displayName: 'Top', extension: '1', role: 'supervisor' },
  middle: { displayName: 'Middle', extension: '2', role: 'supervisor', reportsTo: 'top' },
  low: { displayName: 'Low', extension: '3', role: 'supervisor', reportsTo: 'middle' },
  lowest: { displayName: 'Lowest', extension: '4', role: 'supervisor', reportsTo: 'low' },
  side: { displayName: 'Side', extension: '5', reportsTo: 'middle' },
} as const;

async function chartOf(administer) {
  const staff = await administer('employee.list');
  const nameOf = (id) => staff.find((other) => other.id === id)?.displayName ?? id;
  return Object.fromEntries(
    staff.map(({ id, supervisorId }) => [nameOf(id), nameOf(supervisorId)]),
  );
}

describe('editing an employee', () => {
  it('raises the line revision for SIP changes only, and keeps a password left blank', async () => {
    const { admin, employees } = await newCompany();
    const { anna } = employees;
    const edit = async (changes) => {
      await act(admin, 'employee.update', editOf(anna, changes));
      const secret = await stored('sipAccounts', anna.id);
      return [(await stored('users', anna.id)).lineRevision, secret?.username, secret?.password];
    };
    expect(await edit({ displayName: 'Anna Petrova' })).toEqual([1, '101', anna.sipPassword]);
    expect(await edit({ sipUser: 'anna' })).toEqual([2, 'anna', anna.sipPassword]);
    expect(await edit({ sipUser: 'anna', sipPassword: 'new' })).toEqual([3, 'anna', 'new']);
    expect(await edit({ sipUser: '' })).toEqual([4, undefined, undefined]);
    await expect(edit({ sipUser: 'anna' })).rejects.toMatchObject({
      details: { field: 'sipPassword' },
    });
  });

  it('moves the sign-in to a new login and frees the old one', async () => {
    const { id, admin, employees } = await newCompany();
    const { administer } = await clientOf(admin);
    const { anna } = employees;
    for (const [field, value] of Object.entries({
      login: 'admin',
      extension: '102',
      sipUser: '102',
    })) {
      await expect(administer('employee.update', editOf(anna, { [field]: value }))).rejects.toThrow(
        `in-use: ${field}`,
      );
    }
    const before = await clientOf(anna);
    await administer('employee.update', editOf(anna, { login: 'petrova' }));

    await expect(before.perform('session.sipAccount')).rejects.toThrow('expired');
    const renamed = await clientOf({ ...anna, login: `petrova@${id}` });
    expect(await renamed.perform('session.sipAccount')).toMatchObject({ userId: anna.id });
    expect((await administer('employee.create', newcomer('anna', '200'))).id).not.toBe(anna.id);
  });

  it('refuses a supervisor loop of any length', async () => {
    const { admin, employees } = await newCompany(LADDER);
    const { administer } = await clientOf(admin);
    for (const { id: supervisorId } of [employees.top, employees.middle, employees.lowest]) {
      const looped = administer('employee.update', editOf(employees.top, { supervisorId }));
      await expect(looped).rejects.toThrow('supervisor-loop: supervisorId');
    }
  });
});

describe("a departing supervisor's team", () => {
  const leave = (middle) => ({ userId: middle.id });
  it.each([
    ['employee.deactivate', leave, 'top', { Low: 'Top', Side: 'Top' }],
    ['employee.erase', leave, 'nobody', { Low: null, Side: null }],
    [
      'employee.update',
      (middle) => editOf(middle, { role: 'agent' }),
      'lowest',
      { Low: 'Top', Side: 'Lowest' },
    ],
  ])('must be reassigned on %s', async (action, inputOf, successor, chart) => {
    const { admin, employees } = await newCompany(LADDER);
    const { administer } = await clientOf(admin);
    const depart = (successorId) =>
      administer(action, { ...inputOf(employees.middle), successorId });

    await expect(depart('')).rejects.toThrow('team-unassigned: successorId');
    await expect(depart(employees.middle.id)).rejects.toThrow('team-unassigned: successorId');
    await expect(depart(employees.side.id)).rejects.toThrow('not-a-supervisor: successorId');
    await depart(employees[successor]?.id ?? successor);
    expect(await chartOf(administer)).toMatchObject({ ...chart, Top: null, Lowest: 'Low' });
  });
});

describe('PBX settings', () => {
  const pbx = {
    server: 'pbx.example.test',
    port: '5061',
    domain: '',
    outboundProxy: '',
    mediaEncryption: 'sdes',
    stunServer: '',
    caCertificate: rootCertificates[0],
  };

  it("reach every phone once, and only if the company's certificate is whole", async () => {
    const { admin, employees } = await newCompany();
    const { administer } = await clientOf(admin);
    const caCertificate = pbx.caCertificate.split('\n').toSpliced(3, 1).join('\n');
    await expect(administer('pbx.save', { ...pbx, caCertificate })).rejects.toThrow(
      'certificate: caCertificate',
    );

    await administer('pbx.save', pbx);
    await administer('pbx.save', pbx);
    for (const { id } of Object.values(employees))
      expect((await stored('users', id)).lineRevision).toBe(2);
    const line = await (await clientOf(employees.anna)).perform('session.sipAccount');
    expect(line).toMatchObject({ server: pbx.server, domain: pbx.server, port: 5061 });
  });

  it('keep only a hash of the webhook secret', async () => {
    const { id, admin } = await newCompany({});
    const { secret } = await act(admin, 'pbx.issueSecret');
    expect(matchesSecretHash(secret, (await stored('companies', id)).pbxSecretHash)).toBe(true);
    expect(await documentsHolding(secret)).toEqual([]);
  });
});

it("lists each employee's latest line report", async () => {
  const { id: companyId, admin, employees } = await newCompany();
  const userId = employees.anna.id;
  for (const [phone, lastError, at] of [
    ['a', null, 1],
    ['b', 'certificate', 3],
    ['c', null, 2],
  ]) {
    const report = {
      companyId,
      userId,
      registrationState: 'failed',
      lastError,
      reportedAt: new Date(at),
    };
    await testServer()
      .db.doc(`devices/${userId}_${phone}`)
      .set({ ...report, pushToken: 'token' });
  }
  const lines = (await act(admin, 'employee.list')).flatMap(({ line }) => line ?? []);
  expect(lines).toEqual([{ registrationState: 'failed', lastError: 'certificate', reportedAt: 3 }]);
});

it('pages the audit log, newest first, with who changed what', async () => {
  const { admin, employees } = await newCompany();
  const administer = act.bind(null, admin);
  for (const importId of ['2', '3']) {
    const people = Array.from({ length: 27 }, (_, n) =>
      newcomer(`p${importId}${n}`, `${importId}${n}`),
    );
    const rows = people.map(({ supervisorId, ...person }, row) => ({
      ...person,
      row,
      supervisor: null,
    }));
    await administer('employee.import', { importId, rows });
  }
  await administer(
    'employee.update',
    editOf(employees.anna, { extension: '7', sipPassword: 'new' }),
  );

  const first = await administer('audit.list', { after: null });
  const second = await administer('audit.list', { after: first.next });
  expect(first.entries[0]).toMatchObject({
    event: 'employee.changed',
    actorName: 'Irina Belova',
    subjectName: 'Anna Sokolova',
    fields: ['extension', 'sipPassword'],
  });
  expect([first.entries.length, second.entries.length, second.next]).toEqual([50, 5, null]);
  expect(new Set([...first.entries, ...second.entries].map(({ id }) => id)).size).toBe(55);
});

it("refuses another company's id in every field that takes one", async () => {
  const [ours, theirs] = await Promise.all([newCompany(), newCompany()]);
  const { administer } = await clientOf(ours.admin);
  await act(theirs.admin, 'pbx.issueSecret');
  const { entries } = await act(theirs.admin, 'audit.list', { after: null });
  const supervisorId = theirs.employees.vera.id;
  const foreign = {
    userId: theirs.employees.egor.id,
    adminId: theirs.admin.id,
    after: entries[0].id,
    supervisorId,
    successorId: supervisorId,
  };
  const sound = editOf(ours.employees.vera, {
    login: 'olga',
    extension: '200',
    sipUser: '',
    role: 'agent',
    successorId: 'nobody',
  });

  const answers = [];
  for (const [action, { input }] of Object.entries<any>(accountActions)) {
    const fields = Object.keys(input.shape ?? {});
    for (const field of fields.filter((name) => name in foreign)) {
      const values = fields.map((name) => [name, (name === field ? foreign : sound)[name]]);
      const answer = await administer(action, Object.fromEntries(values)).catch(
        ({ message }) => message,
      );
      answers.push(answer);
      expect(answer, `${action} ${field}`).toBe(
        foreign[field] === supervisorId ? `not-a-supervisor: ${field}` : 'not-found',
      );
    }
  }
  expect(answers).toHaveLength(14);
  expect((await administer('audit.list', { after: null })).entries).toEqual([]);
  expect(await administer('employee.list')).toHaveLength(5);
  await Promise.all([theirs.admin, theirs.employees.egor].map(clientOf));
});
