import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';
import { IMPORT_BATCH } from '@schemas/employee';
import { RefusalError } from '@/api-client/refusal-error';
import { createDashboardI18n } from '../lib/i18n';
import { loginsFile, templateFile } from './downloads';
import { readSheet } from './read-sheet';
import { createImportRun } from './run';

describe('running an import', () => {
  it('keeps the passwords so far when a batch fails, and sends that same batch again', async () => {
    const toCreate: any[] = Array.from({ length: 2 * IMPORT_BATCH + 1 }, (_, row) => ({ row }));
    const answer = async (_, { rows }) =>
      rows.map(({ row }) => (row === 3 ? { reason: 'in-use' } : { password: `pw${row}` }));
    const administer = vi
      .fn(answer)
      .mockImplementationOnce(answer)
      .mockRejectedValueOnce(new RefusalError({ reason: 'offline' }));
    const { store, proceed } = createImportRun(administer as any, { toCreate, faults: new Map() });

    await Promise.all([proceed(), proceed()]);
    expect(store.getState()).toMatchObject({
      phase: 'stopped',
      failure: 'offline',
      answered: IMPORT_BATCH,
    });
    expect(store.getState().created).toHaveLength(IMPORT_BATCH - 1);

    await proceed();
    const { phase, created, faults } = store.getState();
    expect(administer.mock.calls[2]).toEqual(administer.mock.calls[1]);
    expect([phase, [...faults.keys()]]).toEqual(['done', [3]]);
    expect(created).toEqual(
      toCreate.filter(({ row }) => row !== 3).map(({ row }) => ({ row, password: `pw${row}` })),
    );
  });
});

describe.each([
  ['en', ','],
  ['ru', ';'],
] as const)('downloads in %s', (language, delimiter) => {
  const t = createDashboardI18n(language).getFixedT(null, 'dashboard');

  it('give a template that can be filled in and imported', async () => {
    const sheet: any = await readSheet(new Blob([templateFile(t), [...'abcdefg'].join(delimiter)]));
    expect(Object.values(sheet.rows[0].cells)).toEqual([...'abcdefg']);
  });

  it('keep a name from being run as a formula', async () => {
    const names = ['=1+1', '+1', '-1', '@SUM(1)', 'Анна";=1,=1'];
    const created: any[] = names.map((displayName, row) => ({ displayName, row }));
    const { data } = Papa.parse(await loginsFile(t, created).text(), {
      delimiter,
      skipEmptyLines: true,
    });
    expect(data.slice(1).map(([name]) => name)).toEqual([
      "'=1+1",
      "'+1",
      "'-1",
      "'@SUM(1)",
      names[4],
    ]);
  });
});
