import { useTranslation } from 'react-i18next';
import { describeReason } from '@/lib/i18n';

/** Words why something failed, from the `reasons` of the catalogues. */
export function useReasonText(): (reason: string) => string {
  const { i18n } = useTranslation();
  return (reason) => describeReason(i18n, reason);
}
