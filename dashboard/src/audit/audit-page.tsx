import { IconHistory } from '@tabler/icons-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditView } from '@schemas/audit';
import { useDates } from '@/hooks/use-dates';
import { useAnswer } from '../lib/actions';
import { useFieldName } from '../lib/field-name';
import { EmptyState, Loaded, Page } from '../ui';
import { Pager, Table, type Column } from '../ui/table';

export function AuditPage(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const dates = useDates();
  const fieldName = useFieldName();
  /** Where each page up to the present one starts. */
  const [cursors, setCursors] = useState<(string | null)[]>([null]);
  const query = useAnswer('audit.list', { after: cursors.at(-1) ?? null });

  const columns: Column<AuditView>[] = [
    { title: t('audit.when'), cell: ({ at }) => dates.dateAndTime(at) },
    {
      title: t('audit.what'),
      kind: 'lead',
      cell: ({ event, fields }) => (
        <>
          <strong>{t(`audit.events.${event}`)}</strong>
          <p className="hint">{fields.map(fieldName).join(', ')}</p>
        </>
      ),
    },
    {
      title: t('audit.whose'),
      cell: ({ event, subjectId, subjectName }) =>
        subjectId &&
        (subjectName ??
          t(event.startsWith('admin') ? 'audit.formerAdmin' : 'common:formerEmployee')),
    },
    {
      title: t('audit.who'),
      cell: ({ actorId, actorName }) =>
        actorName ?? t(actorId ? 'audit.formerAdmin' : 'audit.operator'),
    },
  ];

  return (
    <Page wide title={t('nav.audit')} description={t('audit.about')}>
      <Loaded query={query}>
        {({ entries, next }) => (
          <div className="card">
            {entries.length > 0 ? (
              <>
                <Table
                  label={t('nav.audit')}
                  columns={columns}
                  rows={entries}
                  keyOf={({ id }) => id}
                />
                <Pager
                  text={t('table.page', { page: cursors.length })}
                  page={cursors.length - 1}
                  hasNext={next !== null}
                  onTurn={(page) => setCursors([...cursors, next].slice(0, page + 1))}
                />
              </>
            ) : (
              <EmptyState icon={IconHistory} title={t('audit.none')} hint={t('audit.noneHint')} />
            )}
          </div>
        )}
      </Loaded>
    </Page>
  );
}
