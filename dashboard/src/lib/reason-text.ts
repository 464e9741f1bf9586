import { useTranslation } from 'react-i18next';

const AREAS = ['dashboard', 'channels', 'account', 'common'];

/** Words why something failed, from the `reasons` of the catalogues. */
export function useReasonText(): (reason: string) => string {
  const { t, i18n } = useTranslation();
  return (reason) =>
    AREAS.map((area): unknown => i18n.getResource(i18n.language, area, `reasons.${reason}`)).find(
      (text) => typeof text === 'string',
    ) ?? t('reasons.unknown');
}
