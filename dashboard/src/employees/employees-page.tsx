import { IconFileImport, IconPlus, IconUsers } from '@tabler/icons-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswer } from '../lib/actions';
import { useCompany } from '../lib/context';
import { Banner, Button, EmptyState, Loaded, Page } from '../ui';
import { DeletionRequests } from './deletion-requests';
import { EmployeeTable } from './employee-table';
import { NewEmployee } from './new-employee';
import type { Task } from './task';
import { TaskDialog } from './task-dialog';

export function EmployeesPage(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { pbx } = useCompany();
  const query = useAnswer('employee.list', {});
  const [adding, setAdding] = useState(false);
  const [task, setTask] = useState<Task | null>(null);

  return (
    <Page
      wide
      title={t('nav.employees')}
      description={t('employees.about')}
      actions={
        <>
          <a className="button outline" href="#import">
            <IconFileImport aria-hidden size={20} />
            {t('import.title')}
          </a>
          <Button
            icon={IconPlus}
            label={t('employees.add')}
            disabled={!query.data}
            onClick={() => setAdding(true)}
          />
        </>
      }
    >
      {!pbx && (
        <Banner
          accent="warning"
          text={t('employees.noPbx')}
          action={
            <a className="button outline" href="#pbx">
              {t('employees.setUpPbx')}
            </a>
          }
        />
      )}
      <Loaded query={query}>
        {(staff) => (
          <>
            <DeletionRequests staff={staff} onTask={setTask} />
            <div className="card">
              {staff.length > 0 ? (
                <EmployeeTable
                  staff={staff}
                  onTask={setTask}
                  refreshing={query.isFetching}
                  onRefresh={() => void query.refetch()}
                />
              ) : (
                <EmptyState
                  icon={IconUsers}
                  title={t('employees.none')}
                  hint={t('employees.noneHint')}
                />
              )}
            </div>
            {adding && <NewEmployee staff={staff} onClose={() => setAdding(false)} />}
            {task && <TaskDialog task={task} staff={staff} onTask={setTask} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
