import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '@/components/ui/toast';
import { useDates } from '@/hooks/use-dates';
import { useErrorText } from '@/hooks/use-error-text';
import { useWorkspace } from '@/hooks/use-services';

interface PauseView {
  /** "Line paused until…", or null while the line takes calls. */
  notice: string | null;
  set: (until: number | null) => void;
}

export function usePause(): PauseView {
  const { t } = useTranslation('calls');
  const { time } = useDates();
  const errorText = useErrorText();
  const { pause } = useWorkspace().calling.line;
  const { until } = useStore(pause.store);
  return {
    notice: until
      ? t(isToday(until) ? 'pause.until' : 'pause.untilTomorrow', { time: time(until) })
      : null,
    set: (end) => void pause.set(end).catch((error) => showToast(errorText(error), 'danger')),
  };
}
