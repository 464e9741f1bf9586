import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { COLUMNS, MAX_FILE_MB, readSheet, type Sheet } from './read-sheet';

const read = (content) => readSheet(new Blob([content])) as Promise<Sheet>;
const cellsOf = async (content) => (await read(content)).rows.map(({ cells }) => cells);

const HEADERS = [
  ['Full name', 'Login', 'Extension', 'Role', 'Supervisor', 'SIP user', 'SIP password'],
  [' NAME', 'user_name', 'Ext.', 'role*', 'Reports To', 'sip_login', 'SIP-Secret '],
  ['Ф.И.О.', 'ЛОГИН', 'Внутренний номер', 'Роль', 'Руководитель', 'Логин SIP', 'SIP-пароль'],
];

describe('reading a spreadsheet', () => {
  it('gives the same cells however the file was saved', async () => {
    const text = fc
      .string({ unit: fc.constantFrom(...'aZЯё7 ,;"\'\t|\n=') })
      .map((cell) => cell.trim());
    const person = fc.record({
      ...Object.fromEntries(COLUMNS.map((name) => [name, text])),
      extension: fc.nat().map(String),
    });
    const saving = fc.record({
      header: fc.constantFrom(...HEADERS),
      order: fc.shuffledSubarray([...COLUMNS], { minLength: COLUMNS.length }),
      above: fc.array(fc.constantFrom([''], ['', '', ''], ['Staff; January, 2027'])),
      between: fc.constantFrom([], [['']], [['', ' ', '']]),
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      bom: fc.constantFrom('', '\uFEFF'),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(person, { minLength: 1 }), saving, async (people, how) => {
        const header = how.order.map((name) => how.header[COLUMNS.indexOf(name)]);
        const rows = people.flatMap((cells) => [
          how.order.map((name) => cells[name]),
          ...how.between,
        ]);
        expect(await cellsOf(how.bom + Papa.unparse([...how.above, header, ...rows], how))).toEqual(
          people,
        );
      }),
    );
  });

  it('numbers rows as a spreadsheet does, and skips a repeated header', async () => {
    const { rows } = await read(
      'Staff\n\nname,login,ext\n"Anna\nS",anna,1\n\nname,login,ext\nB,b,2',
    );
    expect(rows.map(({ row }) => row)).toEqual([4, 7]);
  });

  it('joins the parts of a name, and lists the columns that it leaves out', async () => {
    const sheet = await read('Фамилия;Имя;Отчество;Отдел;Логин;Доб.;\nОрлова;Вера;;Сбыт;vera;100;');
    expect(sheet.rows[0].cells.displayName).toBe('Орлова Вера');
    expect(sheet.ignoredColumns).toEqual(['Отдел']);
  });

  it.each(['1 001', '1\u00a0001', '1,001', '1001.0', '1 001,00'])(
    'reads the number %j as 1001, except in a password',
    async (number) => {
      const [cells] = await cellsOf(
        `name;login;ext;sip user;sip password\nA;a${`;${number}`.repeat(3)}`,
      );
      expect(cells).toMatchObject({ extension: '1001', sipUser: '1001', sipPassword: number });
    },
  );

  it('marks a row whose unquoted comma has shifted its cells', async () => {
    const { rows } = await read('login,ext,name\nvera,100,Orlova, Vera\nanna,101,Anna,,');
    expect(rows.map(({ overflows }) => overflows)).toEqual([true, false]);
  });

  it.each([
    [
      'Windows-1251',
      Buffer.from('name,login,ext\n\xC0\xED\xED\xE0,anna,1', 'latin1'),
      { problem: 'encoding' },
    ],
    ['UTF-16', Buffer.from('\uFEFFname,login,ext', 'utf16le'), { problem: 'encoding' }],
    ['unmarked UTF-16', Buffer.from('name,login,ext', 'utf16le'), { problem: 'encoding' }],
    ['an open quote', 'name,login,ext\nA,a,1\n"B,b,2\nC,c,3', { problem: 'quotes', row: 3 }],
    ['a missing column', 'name;login\nA;a', { problem: 'missingColumns', fields: ['extension'] }],
    [
      'a doubled column',
      'name,login,логин,ext\nA,a,b,1',
      { problem: 'repeatedColumn', fields: ['login'] },
    ],
    ['a header alone', 'name,login,ext\n,,\n', { problem: 'empty' }],
    ['a huge file', new Uint8Array(MAX_FILE_MB * 2 ** 20 + 1), { problem: 'size' }],
  ])('refuses %s by name', async (_, content, refusal) => {
    expect(await read(content)).toEqual(refusal);
  });
});
