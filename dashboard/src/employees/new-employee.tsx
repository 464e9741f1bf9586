import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Credentials } from '@schemas/login';
import { useActionForm } from '../lib/forms';
import { FormDialog } from '../ui';
import { CredentialsDialog } from '../ui/credentials-dialog';
import { EmployeeFields } from './employee-fields';
import type { TaskProps } from './task';

const BLANK = {
  displayName: '',
  login: '',
  extension: '',
  role: 'agent',
  supervisorId: '',
  sipUser: '',
  sipPassword: '',
} as const;

export function NewEmployee({ staff, onClose }: Omit<TaskProps, 'employee'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const form = useActionForm('employee.create', BLANK, setCredentials);

  if (credentials) {
    return (
      <CredentialsDialog
        title={t('credentials.created')}
        credentials={credentials}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      form={form}
      title={t('employees.new')}
      submitLabel={t('credentials.create')}
      onClose={onClose}
    >
      <EmployeeFields staff={staff} />
    </FormDialog>
  );
}
