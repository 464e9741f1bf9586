import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionForm } from '../lib/forms';
import { Banner, FormDialog } from '../ui';
import { NoticeDialog } from '../ui/dialog';
import { SuccessorField } from './employee-fields';
import type { TaskProps } from './task';

export function Departure({
  kind,
  employee,
  staff,
  onClose,
}: TaskProps & { kind: 'deactivate' | 'erase' }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { id: userId, displayName: name, sipUser } = employee;
  const [outcome, setOutcome] = useState<{ finished: boolean } | null>(null);
  const form = useActionForm(`employee.${kind}`, { userId, successorId: '' }, (answer) =>
    setOutcome({ finished: true, ...answer }),
  );

  if (outcome) {
    return (
      <NoticeDialog title={t(`${kind}.done`)} onClose={onClose}>
        <p>{t(outcome.finished ? 'departure.lockedOut' : 'departure.unfinished', { name })}</p>
        {sipUser && (
          <Banner accent="warning" text={t('departure.changeSipPassword', { sipUser })} />
        )}
      </NoticeDialog>
    );
  }
  return (
    <FormDialog
      danger
      form={form}
      title={t(`${kind}.question`)}
      submitLabel={t(`${kind}.action`)}
      onClose={onClose}
    >
      <p>{t(`${kind}.effect`, { name })}</p>
      <p>{t(`${kind}.kept`)}</p>
      <SuccessorField staff={staff} employee={employee} />
    </FormDialog>
  );
}
