import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { fetchUser } from '@/api-client/users';
import { DEMO_PROJECT } from '../../dev/stack/addresses';
import { runCommand } from '../../functions/src/operator/commands';
import { act } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { authUserOf, newcomer } from '../support/employees';

// It also points this process, and so the command that it starts, at the emulators.
const server = testServer();
const project = ['--project', DEMO_PROJECT.projectId];
const operator = (line: string) => runCommand([...line.split(' '), ...project], () => server);

function credentialsIn(output: string) {
  const [, login, password] = /Login: +(\S+)\nPassword: (\S+)/.exec(output);
  return { login, password };
}

describe("the operator's command", () => {
  it('takes a company from nothing to a signed-in employee', async () => {
    const id = `co-${randomUUID().slice(0, 8)}`;
    const options = [
      '--company',
      id.toUpperCase(),
      '--name',
      'Дом и сад',
      '--admin',
      'Irina',
      '--admin-name',
      'Ирина Белова',
    ];
    const { stdout } = await promisify(execFile)('npm', [
      'run',
      'operator',
      '--',
      'create-company',
      ...project,
      ...options,
    ]);

    const { administer } = await clientOf(credentialsIn(stdout));
    expect(await administer('company.get')).toMatchObject({
      id,
      name: 'Дом и сад',
      pbx: null,
      me: { login: `irina@${id}`, displayName: 'Ирина Белова' },
    });
    const anna = await administer('employee.create', newcomer('anna', '101'));
    expect(await fetchUser((await clientOf(anna)).backend, anna.id)).toMatchObject({
      companyId: id,
    });
  });

  it('adds nothing to a company that exists', async () => {
    const { id } = await newCompany({});
    const again = operator(`create-company --company ${id} --name X --admin boss --admin-name Y`);
    await expect(again).rejects.toThrow(`The company "${id}" already exists.`);
    expect(await authUserOf(`boss@${id}`)).toBeUndefined();
  });

  it("resets an administrator's password, and the audit log shows it", async () => {
    const { admin } = await newCompany({});
    const old = await clientOf(admin);
    const output = await operator(`reset-password --admin ${admin.login.toUpperCase()}`);
    await expect(old.administer('company.get')).rejects.toThrow('expired');
    const { administer } = await clientOf(credentialsIn(output));
    const { entries } = await administer('audit.list', { after: null });
    expect(entries).toMatchObject([{ event: 'admin.passwordReset', actorId: null }]);
  });

  it('suspends one company at once, and resuming revives no session', async () => {
    const [{ id, admin, employees }, other] = await Promise.all([newCompany(), newCompany({})]);
    const [boss, anna, neighbour] = await Promise.all(
      [admin, employees.anna, other.admin].map(clientOf),
    );
    await operator(`suspend --company ${id}`);
    await expect(boss.administer('company.get')).rejects.toThrow('disabled');
    await expect(anna.perform('session.sipAccount')).rejects.toThrow('disabled');
    await expect(fetchUser(anna.backend, employees.vera.id)).rejects.toThrow('forbidden');
    await expect(act(admin, 'employee.create', newcomer('late', '9'))).rejects.toThrow('disabled');
    expect(await neighbour.administer('company.get')).toMatchObject({ id: other.id });

    await operator(`resume --company ${id}`);
    await expect(anna.perform('session.sipAccount')).rejects.toThrow('expired');
    expect(await (await clientOf(admin)).administer('employee.list')).toHaveLength(5);
  });

  it.each([
    ['destroy', 'Unknown command "destroy"'],
    ['suspend', '--company needs'],
    ['suspend --company a/b', '--company needs'],
    ['suspend --company nowhere', 'There is no company "nowhere"'],
    ['suspend --firm a', "Unknown option '--firm'"],
    ['reset-password --admin nobody@nowhere', 'No administrator has the login'],
    ['create-company --company a --name Two Words', 'Put a value that has spaces in quotes'],
    ['create-company --company a --name A --admin irina@b --admin-name I', 'such as irina@a'],
  ])('explains what is wrong with %j', async (line, message) => {
    await expect(operator(line)).rejects.toThrow(message);
  });
});
