import { IconDots, IconPencil, IconRefresh, IconSearch } from '@tabler/icons-react';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmployeeView } from '@schemas/employee';
import { matchesSearch } from '@schemas/search';
import { sortByName } from '../lib/sort-by-name';
import { EmptyState, IconButton } from '../ui';
import { Person } from '../ui/person';
import { Select } from '../ui/select';
import { PagedTable, type Column } from '../ui/table';
import { LineCell } from './line-cell';
import type { Task } from './task';

const FILTERS = {
  all: () => true,
  active: ({ active }) => active,
  deactivated: ({ active }) => !active,
  supervisors: ({ role }) => role === 'supervisor',
  lineDown: ({ active, sipUser, line }) =>
    active && !(sipUser && line?.registrationState === 'registered'),
} satisfies Record<string, (employee: EmployeeView) => boolean>;
type Filter = keyof typeof FILTERS;

interface EmployeeTableProps {
  staff: EmployeeView[];
  refreshing: boolean;
  onRefresh: () => void;
  onTask: (task: Task) => void;
}

function isFound({ displayName, login, extension, sipUser }: EmployeeView, query: string): boolean {
  // The company's part of a login would match everybody.
  const searched = query.includes('@') ? login : login.replace(/@.*/, '');
  return matchesSearch([displayName, searched, extension, sipUser].join(' '), query);
}

export function EmployeeTable({
  staff,
  refreshing,
  onRefresh,
  onTask,
}: EmployeeTableProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const sorted = useMemo(() => sortByName(staff), [staff]);
  const names = useMemo(() => new Map(staff.map((one) => [one.id, one.displayName])), [staff]);
  const rows = useMemo(
    () => sorted.filter(FILTERS[filter]).filter((employee) => isFound(employee, query)),
    [sorted, filter, query],
  );

  const columns: Column<EmployeeView>[] = [
    { title: t('fields.displayName'), kind: 'lead', cell: (employee) => <Person {...employee} /> },
    { title: t('fields.extension'), cell: ({ extension }) => extension },
    { title: t('fields.role'), cell: ({ role }) => t(`common:roles.${role}`) },
    { title: t('fields.supervisorId'), cell: ({ supervisorId }) => names.get(supervisorId ?? '') },
    { title: t('line.title'), cell: (employee) => <LineCell {...employee} /> },
    {
      title: t('table.actions'),
      kind: 'tools',
      cell: (employee) => (
        <>
          <IconButton
            icon={IconPencil}
            label={t('employees.editOne', { name: employee.displayName })}
            onClick={() => onTask({ kind: 'edit', employee })}
          />
          <IconButton
            icon={IconDots}
            label={t('employees.more', { name: employee.displayName })}
            onClick={() => onTask({ kind: 'choose', employee })}
          />
        </>
      ),
    },
  ];

  return (
    <>
      <div className="toolbar">
        <div className="input-box">
          <IconSearch aria-hidden size={20} />
          <input
            type="search"
            aria-label={t('employees.search')}
            placeholder={t('employees.searchBy')}
            value={query}
            onChange={({ target }) => setQuery(target.value)}
          />
        </div>
        <div className="input-box">
          <Select
            aria-label={t('employees.show')}
            options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
              value,
              label: t(`employees.filters.${value}`),
            }))}
            value={filter}
            onChange={({ target }) => setFilter(target.value as Filter)}
          />
        </div>
        <IconButton
          variant="outline"
          icon={IconRefresh}
          label={t('employees.refresh')}
          busy={refreshing}
          onClick={onRefresh}
        />
      </div>
      {rows.length > 0 ? (
        <PagedTable
          key={filter + query}
          label={t('nav.employees')}
          columns={columns}
          rows={rows}
          keyOf={({ id }) => id}
        />
      ) : (
        <EmptyState
          icon={IconSearch}
          title={t('common:nobodyFound')}
          hint={t('employees.nobodyHint')}
        />
      )}
    </>
  );
}
