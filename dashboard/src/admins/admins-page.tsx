import { IconKey, IconLock, IconPlus, IconTrash } from '@tabler/icons-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminView } from '@schemas/company';
import { useAnswer } from '../lib/actions';
import { useCompany } from '../lib/context';
import { sortByName } from '../lib/sort-by-name';
import { Badge, Button, Card, IconButton, Loaded, Page } from '../ui';
import { Person } from '../ui/person';
import { ResetPassword } from '../ui/reset-password';
import { PagedTable, type Column } from '../ui/table';
import { NewAdmin, RemoveAdmin } from './admin-dialogs';
import { OwnPasswordForm } from './own-password-form';

type Task = { kind: 'add' } | { kind: 'reset' | 'remove'; admin: AdminView };

export function AdminsPage(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { me } = useCompany();
  const query = useAnswer('admin.list', {});
  const [task, setTask] = useState<Task | null>(null);
  const close = (): void => setTask(null);

  const columns: Column<AdminView>[] = [
    { title: t('fields.displayName'), kind: 'lead', cell: (admin) => <Person {...admin} /> },
    {
      title: t('table.actions'),
      kind: 'tools',
      cell: (admin) =>
        admin.id === me.id ? (
          <Badge fill="neutral" label={t('admins.you')} />
        ) : (
          <>
            <IconButton
              icon={IconKey}
              label={t('admins.resetOne', { name: admin.displayName })}
              onClick={() => setTask({ kind: 'reset', admin })}
            />
            <IconButton
              icon={IconTrash}
              label={t('admins.removeOne', { name: admin.displayName })}
              onClick={() => setTask({ kind: 'remove', admin })}
            />
          </>
        ),
    },
  ];

  return (
    <Page
      title={t('nav.admins')}
      description={t('admins.about')}
      actions={
        <Button icon={IconPlus} label={t('admins.add')} onClick={() => setTask({ kind: 'add' })} />
      }
    >
      <Loaded query={query}>
        {(admins) => (
          <div className="card">
            <PagedTable
              label={t('nav.admins')}
              columns={columns}
              rows={sortByName(admins)}
              keyOf={({ id }) => id}
            />
          </div>
        )}
      </Loaded>
      <Card icon={IconLock} title={t('ownPassword.title')} description={t('ownPassword.about')}>
        <OwnPasswordForm />
      </Card>
      {task?.kind === 'add' && <NewAdmin onClose={close} />}
      {task?.kind === 'reset' && <ResetPassword of="admin" person={task.admin} onClose={close} />}
      {task?.kind === 'remove' && <RemoveAdmin admin={task.admin} onClose={close} />}
    </Page>
  );
}
