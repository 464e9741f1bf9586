import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActionForm } from '../lib/forms';
import { FormDialog, showToast } from '../ui';
import { EmployeeFields, SuccessorField } from './employee-fields';
import type { TaskProps } from './task';

export function EditEmployee({ employee, staff, onClose }: TaskProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const form = useActionForm(
    'employee.update',
    {
      userId: employee.id,
      displayName: employee.displayName,
      login: employee.login.replace(/@.*/, ''),
      extension: employee.extension,
      role: employee.role,
      supervisorId: employee.supervisorId ?? '',
      sipUser: employee.sipUser ?? '',
      sipPassword: '',
      successorId: '',
    },
    () => {
      showToast(t('employees.saved'));
      onClose();
    },
  );
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormDialog
      form={form}
      title={t('employees.edit')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <EmployeeFields staff={staff} employee={employee}>
        {role === 'agent' && <SuccessorField staff={staff} employee={employee} />}
      </EmployeeFields>
    </FormDialog>
  );
}
