import { IconUserExclamation } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmployeeView } from '@schemas/employee';
import { useDates } from '@/hooks/use-dates';
import { Button, Card } from '../ui';
import { Person } from '../ui/person';
import type { Task } from './task';

interface DeletionRequestsProps {
  staff: EmployeeView[];
  onTask: (task: Task) => void;
}

export function DeletionRequests({ staff, onTask }: DeletionRequestsProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const dates = useDates();
  const requests = staff
    .flatMap((employee) =>
      employee.deletionRequestedAt ? { employee, at: employee.deletionRequestedAt } : [],
    )
    .sort((a, b) => a.at - b.at);
  if (requests.length === 0) return null;

  return (
    <Card icon={IconUserExclamation} fill="warning" title={t('requests.title')}>
      {requests.map(({ employee, at }) => (
        <div
          key={employee.id}
          className="row spread"
          role="group"
          aria-label={employee.displayName}
        >
          <Person {...employee}>
            <p className="hint">{t('requests.sent', { date: dates.date(at) })}</p>
          </Person>
          <div className="actions">
            <Button
              variant="outline"
              label={t('declineDeletion.action')}
              onClick={() => onTask({ kind: 'declineDeletion', employee })}
            />
            <Button
              variant="danger"
              label={t('erase.action')}
              onClick={() => onTask({ kind: 'erase', employee })}
            />
          </div>
        </div>
      ))}
    </Card>
  );
}
