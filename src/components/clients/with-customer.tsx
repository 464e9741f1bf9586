import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { createContext, useCallback, useContext, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Customer } from '@schemas/customer';
import type { RefusalError } from '@/api-client/refusal-error';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useLiveList } from '@/hooks/use-live-list';
import { useOnline, useWorkspace } from '@/hooks/use-services';
import { Screen } from '@/navigation/screen';
import type { CustomerKey } from '@/services/inbox/customer-history';

interface WithCustomerProps extends CustomerKey {
  children: (customer: Customer) => ReactElement;
}

const ReloadCard = createContext<(() => void) | null>(null);

/** A conversation that is refused has changed hands. The card, read afresh, says into whose. */
export function useReloadCardIfRefused(error: RefusalError | null): void {
  const reload = useContext(ReloadCard);
  useEffect(() => {
    if (error?.reason === 'forbidden') reload?.();
  }, [error, reload]);
}

/** Draws a screen about a customer once their card is here, and stands in for it until then. */
export function WithCustomer({ by, id, children }: WithCustomerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { history } = useWorkspace().inbox;
  const online = useOnline();
  const list = useLiveList(useCallback(() => history.card({ by, id }), [history, by, id]));
  const [customer] = list.items;
  // The rules refuse a card that does not exist.
  const isGone = list.error?.reason === 'forbidden' || (list.source === 'server' && !customer);
  if (customer && !isGone) return <ReloadCard value={list.retry}>{children(customer)}</ReloadCard>;

  function standIn(): ReactElement {
    if (isGone)
      return <EmptyState icon={IconUserOff} title={t('card.gone')} text={t('card.goneHint')} />;
    if (list.error || !online) return <ErrorState onRetry={list.retry} />;
    return (
      <Card flush>
        <SkeletonRows count={4} />
      </Card>
    );
  }
  return <Screen title={t('card.title')}>{standIn()}</Screen>;
}
