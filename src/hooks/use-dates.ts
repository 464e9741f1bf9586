import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dateWords, type DateWords } from '@/utils/dates';
import { TodayContext } from './use-today';

export function useDates(): DateWords {
  const { t, i18n } = useTranslation();
  const today = useContext(TodayContext);
  return useMemo(() => dateWords(i18n.language, t, today), [i18n.language, t, today]);
}
