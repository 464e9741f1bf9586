import { IconChevronLeft, IconChevronRight } from '@tabler/icons-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';

const PAGE_SIZE = 50;

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** On a narrow screen, `lead` and `tools` head the row and the others are listed below. */
  kind?: 'lead' | 'tools';
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  keyOf: (row: Row) => string | number;
}

export function Table<Row>({ label, columns, rows, keyOf }: TableProps<Row>): ReactElement {
  return (
    <table aria-label={label}>
      <thead>
        <tr>
          {columns.map(({ title, kind }) => (
            <th key={title} scope="col">
              <span className={kind === 'tools' ? 'unseen' : undefined}>{title}</span>
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={keyOf(row)}>
            {columns.map(({ title, kind, cell }) => (
              <td key={title} className={kind} data-title={kind ? undefined : title}>
                <div>{cell(row)}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

interface PagerProps {
  text: string;
  page: number;
  hasNext: boolean;
  onTurn: (page: number) => void;
}

export function Pager({ text, page, hasNext, onTurn }: PagerProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const turns = [
    { icon: IconChevronLeft, label: t('table.previous'), disabled: page === 0, to: page - 1 },
    { icon: IconChevronRight, label: t('table.next'), disabled: !hasNext, to: page + 1 },
  ];
  return (
    <div className="pager">
      <p className="hint" aria-live="polite">
        {text}
      </p>
      {(page > 0 || hasNext) &&
        turns.map(({ to, ...turn }) => (
          <IconButton
            key={turn.label}
            {...turn}
            onClick={({ currentTarget }) => {
              onTurn(to);
              currentTarget.closest('.card')?.scrollIntoView();
            }}
          />
        ))}
    </div>
  );
}

/** Draws one page of its rows, so a large company costs no more than a small one. */
export function PagedTable<Row>({ rows, ...table }: TableProps<Row>): ReactElement {
  const { t } = useTranslation('dashboard');
  const [wanted, setPage] = useState(0);
  const page = Math.max(0, Math.min(wanted, Math.ceil(rows.length / PAGE_SIZE) - 1));
  const from = page * PAGE_SIZE;
  const to = Math.min(from + PAGE_SIZE, rows.length);
  const text = t('table.range', { from: from + 1, to, total: rows.length });
  return (
    <>
      <Table {...table} rows={rows.slice(from, to)} />
      <Pager text={text} page={page} hasNext={to < rows.length} onTurn={setPage} />
    </>
  );
}
