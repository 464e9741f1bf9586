import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '@/api-client/refusal-error';
import { describeReason } from '@/lib/i18n';

export function useErrorText(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback((error) => describeReason(i18n, reasonOf(error)), [i18n]);
}
