import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFieldName } from '../lib/field-name';
import { useReasonText } from '../lib/reason-text';
import { Badge } from '../ui';
import { PagedTable, type Column } from '../ui/table';
import type { ChosenFile } from './choose-file';
import type { SheetRow } from './read-sheet';

const SHOWN = ['login', 'extension', 'role', 'supervisorId'] as const;

/** Every row of the file with what became of it, or will. Those with an error come first. */
export function ImportRows({ name, sheet, run }: ChosenFile): ReactElement {
  const { t } = useTranslation('dashboard');
  const fieldName = useFieldName();
  const reasonText = useReasonText();
  const { answered, faults } = useStore(run.store);
  const turns = useMemo(
    () => new Map(run.plan.toCreate.map(({ row }, turn) => [row, turn])),
    [run],
  );
  const rows = sheet.rows.toSorted((a, b) => Number(faults.has(b.row)) - Number(faults.has(a.row)));

  function state({ row }: SheetRow): ReactElement {
    const fault = faults.get(row);
    if (fault) {
      const place = fault.field ? `${fieldName(fault.field)}: ` : '';
      return <span className="error">{place + reasonText(fault.reason)}</span>;
    }
    const turn = turns.get(row);
    if (turn === undefined) return <Badge fill="neutral" label={t('import.states.existing')} />;
    if (turn < answered) return <Badge fill="primary" label={t('import.states.created')} />;
    return <Badge fill="info" label={t('import.states.ready')} />;
  }

  const columns: Column<SheetRow>[] = [
    { title: t('import.row'), cell: ({ row }) => row },
    {
      title: t('fields.displayName'),
      kind: 'lead',
      cell: ({ cells }) => <strong>{cells.displayName}</strong>,
    },
    ...SHOWN.map((field) => ({
      title: t(`fields.${field}`),
      cell: ({ cells }: SheetRow) => cells[field],
    })),
    { title: t('import.state'), cell: state },
  ];

  return (
    <div className="card">
      <PagedTable label={name} columns={columns} rows={rows} keyOf={({ row }) => row} />
    </div>
  );
}
