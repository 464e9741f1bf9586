import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dateWords, type DateWords } from '@/utils/dates';

export function useDates(): DateWords {
  const { t, i18n } = useTranslation();
  return useMemo(() => dateWords(i18n.language, t), [i18n.language, t]);
}
