import { IconKey, IconTrash, IconUserCheck, IconUserOff } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionForm } from '../lib/forms';
import { Dialog, FormDialog, showToast } from '../ui';
import { ResetPassword } from '../ui/reset-password';
import { Departure } from './departure';
import { EditEmployee } from './edit-employee';
import type { Task, TaskProps } from './task';

const ICONS = {
  resetPassword: <IconKey aria-hidden />,
  deactivate: <IconUserOff aria-hidden />,
  reactivate: <IconUserCheck aria-hidden />,
  erase: <IconTrash aria-hidden />,
};

function Choices({
  employee,
  onClose,
  onTask,
}: TaskProps & { onTask: (task: Task) => void }): ReactElement {
  const { t } = useTranslation('dashboard');
  const kinds = ['resetPassword', employee.active ? 'deactivate' : 'reactivate', 'erase'] as const;
  return (
    <Dialog title={employee.displayName} onClose={onClose}>
      <div className="choices">
        {kinds.map((kind) => (
          <button
            key={kind}
            type="button"
            className={kind === 'erase' ? 'button ghost error' : 'button ghost'}
            onClick={() => onTask({ kind, employee })}
          >
            {ICONS[kind]}
            <span>
              {t(`${kind}.action`)} <span className="hint">{t(`${kind}.summary`)}</span>
            </span>
          </button>
        ))}
      </div>
    </Dialog>
  );
}

function Confirmation({
  kind,
  employee,
  onClose,
}: TaskProps & { kind: 'reactivate' | 'declineDeletion' }): ReactElement {
  const { t } = useTranslation('dashboard');
  const form = useActionForm(`employee.${kind}`, { userId: employee.id }, () => {
    showToast(t(`${kind}.done`));
    onClose();
  });
  return (
    <FormDialog
      form={form}
      title={t(`${kind}.question`)}
      submitLabel={t(`${kind}.action`)}
      onClose={onClose}
    >
      <p>{t(`${kind}.effect`, { name: employee.displayName })}</p>
    </FormDialog>
  );
}

interface TaskDialogProps extends Pick<TaskProps, 'staff'> {
  task: Task;
  onTask: (task: Task | null) => void;
}

export function TaskDialog({
  task: { kind, employee },
  staff,
  onTask,
}: TaskDialogProps): ReactElement {
  const onClose = (): void => onTask(null);
  const props = { employee, staff, onClose };
  switch (kind) {
    case 'choose':
      return <Choices {...props} onTask={onTask} />;
    case 'edit':
      return <EditEmployee {...props} />;
    case 'resetPassword':
      return <ResetPassword of="employee" person={employee} onClose={onClose} />;
    case 'deactivate':
    case 'erase':
      return <Departure {...props} kind={kind} />;
    case 'reactivate':
    case 'declineDeletion':
      return <Confirmation {...props} kind={kind} />;
  }
}
