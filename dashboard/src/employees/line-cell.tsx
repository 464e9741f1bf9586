import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmployeeView } from '@schemas/employee';
import { useDates } from '@/hooks/use-dates';
import { Badge } from '../ui';

const DOTS = { registered: 'green', registering: 'amber', failed: 'red', unregistered: 'muted' };

export function LineCell({ active, sipUser, line }: EmployeeView): ReactElement {
  const { t } = useTranslation('dashboard');
  const dates = useDates();
  if (!active) return <Badge fill="neutral" label={t('line.deactivated')} />;

  const reported = sipUser ? line : null;
  const state = reported?.registrationState;
  return (
    <>
      <span className="dot" style={{ background: `var(--${DOTS[state ?? 'unregistered']})` }} />
      {t(`line.${state ?? (sipUser ? 'noPhone' : 'noAccount')}`)}
      {reported?.lastError && (
        <p className="hint error">{t(`line.errors.${reported.lastError}`)}</p>
      )}
      {reported && (
        <p className="hint">{t('line.reported', { when: dates.recent(reported.reportedAt) })}</p>
      )}
    </>
  );
}
