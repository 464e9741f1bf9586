import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canSupervise, NO_SUCCESSOR, type EmployeeView } from '@schemas/employee';
import { ROLES } from '@schemas/user';
import { sortByName } from '../lib/sort-by-name';
import type { Input } from '../lib/session';
import { PasswordField, SelectField, TextField } from '../ui';
import { LoginField } from '../ui/login-field';
import type { Option } from '../ui/select';

interface FieldsProps {
  staff: EmployeeView[];
  /** Absent for someone new. */
  employee?: EmployeeView;
}

function supervisorOptions({ staff, employee }: FieldsProps): Option[] {
  return sortByName(staff.filter((other) => canSupervise(other) && other.id !== employee?.id)).map(
    ({ id, displayName, extension }) => ({ value: id, label: `${displayName} (${extension})` }),
  );
}

/** Asks who takes over the employee's team, if they have one. */
export function SuccessorField({ staff, employee }: Required<FieldsProps>): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { control } = useFormContext<{ successorId: string }>();
  const count = staff.filter(({ supervisorId }) => supervisorId === employee.id).length;
  if (count === 0) return null;
  return (
    <SelectField
      control={control}
      name="successorId"
      label={t('successor.label')}
      hint={t('successor.team', { count })}
      options={[
        { value: '', label: t('successor.choose') },
        ...supervisorOptions({ staff, employee }),
        { value: NO_SUCCESSOR, label: t('employees.noSupervisor') },
      ]}
    />
  );
}

export function EmployeeFields({
  children,
  ...people
}: FieldsProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { control } = useFormContext<Input<'employee.create'>>();
  const { employee } = people;
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('fields.displayName')}
        autoCapitalize="words"
      />
      <div className="columns">
        <LoginField hint={t(employee ? 'employees.loginChangeHint' : 'employees.loginHint')} />
        <TextField
          control={control}
          name="extension"
          label={t('fields.extension')}
          inputMode="numeric"
        />
        <SelectField
          control={control}
          name="role"
          label={t('fields.role')}
          options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
        />
        <SelectField
          control={control}
          name="supervisorId"
          label={t('fields.supervisorId')}
          options={[
            { value: '', label: t('employees.noSupervisor') },
            ...supervisorOptions(people),
          ]}
        />
      </div>
      {children}
      <div className="columns">
        <TextField
          control={control}
          name="sipUser"
          label={t('fields.sipUser')}
          hint={t('employees.sipUserHint')}
        />
        <PasswordField
          control={control}
          name="sipPassword"
          label={t('fields.sipPassword')}
          hint={t(employee?.sipUser ? 'employees.sipPasswordKept' : 'employees.sipPasswordHint')}
        />
      </div>
    </>
  );
}
