import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { COLUMNS } from './read-sheet';
import type { CreatedRow } from './run';

type Words = TFunction<'dashboard'>;
type Field = (typeof COLUMNS)[number] | 'password';

/** Excel reads a file as UTF-8 only after this mark. */
const BOM = '\uFEFF';

function toCsv(t: Words, name: string, fields: readonly Field[], rows: string[][]): File {
  const csv = Papa.unparse([fields.map((field) => t(`fields.${field}`)), ...rows], {
    delimiter: t('import.delimiter'),
    quotes: true,
    escapeFormulae: true,
  });
  return new File([BOM, csv, '\r\n'], name, { type: 'text/csv' });
}

export function templateFile(t: Words): File {
  return toCsv(t, 'offhook-employees.csv', COLUMNS, []);
}

export function loginsFile(t: Words, created: CreatedRow[]): File {
  const fields = ['displayName', 'extension', 'login', 'password'] as const;
  const inOrder = created.toSorted((a, b) => a.row - b.row);
  const rows = inOrder.map((row) => fields.map((field) => row[field]));
  return toCsv(t, 'offhook-logins.csv', fields, rows);
}

export function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  // Safari reads the file only after it has asked whether to allow the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
