import { useTranslation } from 'react-i18next';
import type { LoggedCall } from '@schemas/call-record';
import { outcomeOf } from '@/services/call-log/outcome';

/** How a call went, and for how long. Beside a time of day, "4:05" would read as another one. */
export function useCallWords(call: LoggedCall): { outcome: string; duration: string | null } {
  const { t } = useTranslation('calls');
  const [minutes, seconds] = [Math.floor(call.durationSec / 60), call.durationSec % 60];
  const parts = [
    minutes > 0 && t('log.minutes', { minutes }),
    (seconds > 0 || minutes === 0) && t('log.seconds', { seconds }),
  ];
  return {
    outcome: t(`outcomes.${outcomeOf(call)}`),
    duration: call.result === 'answered' ? parts.filter(Boolean).join(' ') : null,
  };
}
