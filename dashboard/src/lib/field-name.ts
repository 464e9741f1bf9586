import { useTranslation } from 'react-i18next';

/** Words a field that the server or an imported file names. */
export function useFieldName(): (field: string) => string {
  const { t } = useTranslation('dashboard');
  return (field) => t(`fields.${field}`, { defaultValue: field });
}
