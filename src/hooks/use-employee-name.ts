import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from './use-services';

/** Documents name employees by id only, so that an erased one becomes "Former employee". */
export function useEmployeeName(): (userId: string) => string {
  const { t } = useTranslation();
  const { byId, loaded } = useDirectory();
  return useCallback(
    (userId) => byId.get(userId)?.displayName ?? (loaded ? t('formerEmployee') : '…'),
    [byId, loaded, t],
  );
}
