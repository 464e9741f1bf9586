import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_EMPLOYEES } from '@schemas/company';
import { planImport } from './plan';
import { readSheet, type Sheet } from './read-sheet';

const vera = {
  login: 'vera@co',
  displayName: 'Вера Орлова',
  extension: '100',
  role: 'supervisor',
  active: true,
  sipUser: 'u100',
};

async function plan(lines: string[], staff: any[] = [vera]) {
  const csv = ['name,login,ext,role,supervisor,sip user,sip password', ...lines].join('\n');
  const { rows } = (await readSheet(new Blob([csv]))) as Sheet;
  const { toCreate, faults } = planImport('co', staff, rows);
  const faultOf = ({ row }) => faults.has(row) && Object.values(faults.get(row)).join(' at ');
  return { toCreate, faults: rows.map(faultOf) };
}

describe('planning an import', () => {
  it.each(['vera', 'Vera@Co', 'вера  орлова', '100'])('finds the supervisor %j', async (typed) => {
    const { toCreate } = await plan([`Anna,Anna,101,ОПЕРАТОР,${typed}`]);
    expect(toCreate).toMatchObject([{ login: 'anna@co', role: 'agent', supervisor: 'vera@co' }]);
  });

  it('says what is wrong with each row, and keeps the sound ones', async () => {
    const rows = {
      'Anna,anna,101,,-': false,
      'Other Anna,anna,102': 'in-use at login',
      'Another Vera,vera,103': 'in-use at login',
      'B,b,101': 'in-use at extension',
      'C,c,104,,,u100,secret': 'in-use at sipUser',
      ',d,105': 'required at displayName',
      'E,e@mail.test,106': 'login-company at login',
      'F,f,107,boss': 'role at role',
      'G,g,108,,anna': 'not-a-supervisor at supervisorId',
      'H,h,109,,zoe': 'supervisor-unknown at supervisorId',
      'Ivan,i,one,supervisor': 'extension at extension',
      'Ivan,j,110,supervisor,i': 'supervisor-refused at supervisorId',
      'K,k,111,,j': 'supervisor-refused at supervisorId',
      'L,l,112,,Ivan': 'supervisor-ambiguous at supervisorId',
      'M,m,113,supervisor,n': 'supervisor-loop at supervisorId',
      'N,n,114,supervisor,m': 'supervisor-loop at supervisorId',
    };
    const { toCreate, faults } = await plan(Object.keys(rows));
    expect(faults).toEqual(Object.values(rows));
    expect(toCreate).toMatchObject([{ login: 'anna@co', supervisor: null }]);
  });

  it("stops at the company's limit, however deep the chain of supervisors", async () => {
    const lines = Array.from(
      { length: MAX_EMPLOYEES },
      (_, n) => `P,p${n},9${n},supervisor,${n ? `p${n - 1}` : ''}`,
    );
    const { toCreate, faults } = await plan(lines);
    expect(toCreate).toHaveLength(MAX_EMPLOYEES - 1);
    expect(faults.filter(Boolean)).toEqual(['company-full']);
  });

  it('puts supervisors first, shares no value, and adds nobody twice when repeated', async () => {
    const id = fc.nat(14);
    const line = fc
      .tuple(
        id,
        fc.nat(40),
        fc.constantFrom('agent', 'supervisor', 'супервизор'),
        fc.option(id, { freq: 2 }),
      )
      .map(
        ([n, extension, role, boss]) =>
          `P${n},p${n},${extension},${role},${boss === null ? '' : `p${boss}`}`,
      );

    await fc.assert(
      fc.asyncProperty(
        fc.array(line, { minLength: 1, maxLength: 25, size: 'max' }),
        async (lines) => {
          const { toCreate } = await plan(lines, []);
          const staff = [];
          for (const row of toCreate) {
            expect(
              staff.filter(
                ({ login, extension }) => login === row.login || extension === row.extension,
              ),
            ).toEqual([]);
            if (row.supervisor)
              expect(staff.find(({ login }) => login === row.supervisor).role).toBe('supervisor');
            staff.push({ ...row, active: true });
          }
          const again = await plan(lines, staff);
          for (const { row, login } of toCreate) {
            expect(again.faults[row - 2]).toBe(false);
            expect(again.toCreate.map((other) => other.login)).not.toContain(login);
          }
        },
      ),
    );
  });
});
