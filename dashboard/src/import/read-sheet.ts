import Papa from 'papaparse';
import { columnNamed } from './words';

export const MAX_FILE_MB = 5;

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED = ['displayName', 'login', 'extension'] as const;
export const COLUMNS = [...REQUIRED, 'role', 'supervisorId', 'sipUser', 'sipPassword'] as const;
const NUMERIC = ['extension', 'supervisorId', 'sipUser'] as const;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Record<(typeof COLUMNS)[number], string>;
  /** It has more cells than the header, so they may have slipped into the wrong columns. */
  overflows: boolean;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
}

export interface Unreadable {
  problem: 'size' | 'encoding' | 'quotes' | 'missingColumns' | 'repeatedColumn' | 'empty';
  row?: number;
  fields?: string[];
}

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Undoes a spreadsheet's number format: `1 001`, `1,001` and `1001.0` are all 1001. */
function unformatted(cell: string): string {
  const [, digits] = /^(\d{1,3}(?:[\s,]\d{3})+|\d+)(?:[.,]00?)?$/.exec(cell) ?? [];
  return digits?.replace(/\D/g, '') ?? cell;
}

function missingIn(header: string[]): string[] {
  const named = header.map(columnNamed).map((name) => (name === 'namePart' ? 'displayName' : name));
  return REQUIRED.filter((name) => !named.includes(name));
}

/** The first row that names the required columns, under the delimiter that makes it one. */
function findHeader(text: string): (Papa.ParseResult<string[]> & { at: number }) | Unreadable {
  let fewest: string[] = [...REQUIRED];
  for (const delimiter of DELIMITERS) {
    const parsed = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    for (const [at, cells] of parsed.data.entries()) {
      const missing = missingIn(cells);
      if (missing.length === 0) return { ...parsed, at };
      if (missing.length < fewest.length) fewest = missing;
    }
  }
  return { problem: 'missingColumns', fields: fewest };
}

export async function readSheet(file: Blob): Promise<Sheet | Unreadable> {
  if (file.size > MAX_FILE_MB * 1024 * 1024) return { problem: 'size' };
  const text = decode(new Uint8Array(await file.arrayBuffer()));
  if (text === null || text.includes('\0')) return { problem: 'encoding' };
  const found = findHeader(text.replace(/\r\n?/g, '\n'));
  if ('problem' in found) return found;

  const { data, errors, at } = found;
  // An unclosed quote swallows the rows below it.
  const broken = errors.find(({ row = 0 }) => row >= at);
  if (broken) return { problem: 'quotes', row: (broken.row ?? 0) + 1 };

  const header = data[at]!;
  const names = header.map(columnNamed);
  const placesOf = (wanted: string): number[] =>
    names.flatMap((name, place) => (name === wanted ? place : []));
  const repeated = COLUMNS.filter((name) => placesOf(name).length > 1);
  if (repeated.length > 0) return { problem: 'repeatedColumn', fields: repeated };
  const places = COLUMNS.map((name) => {
    const inParts = name === 'displayName' && !names.includes(name);
    return [name, placesOf(inParts ? 'namePart' : name)] as const;
  });

  const rows = data.flatMap((typed, index): SheetRow[] => {
    const texts = typed.map((cell) => cell.trim());
    if (index <= at || !texts.some(Boolean) || missingIn(texts).length === 0) return [];
    const cells = Object.fromEntries(
      places.map(([name, from]) => [
        name,
        from
          .map((place) => texts[place])
          .join(' ')
          .trim(),
      ]),
    ) as SheetRow['cells'];
    for (const name of NUMERIC) cells[name] = unformatted(cells[name]);
    return [{ row: index + 1, cells, overflows: texts.slice(header.length).some(Boolean) }];
  });
  if (rows.length === 0) return { problem: 'empty' };
  return { rows, ignoredColumns: header.filter((title, place) => title.trim() && !names[place]) };
}
