import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCustomerByNumber } from '@/hooks/use-customer-by-number';
import { useMe, useWorkspace } from '@/hooks/use-services';
import { isColleague, isOutsider, nameOf } from '@/services/contacts/contacts';

/** What a PBX puts in place of a number that it was not given. */
const WITHHELD = /^(anonymous|unknown|restricted|unavailable|private|)$/i;

interface Caller {
  name: string | null;
  /** The name, or else the number as it came. */
  title: string;
  /** The number, where the title does not show it. */
  detail: string | null;
  /** Opens their customer card, or a new one. Null for a colleague or a withheld number. */
  card: { customerId: string } | { number: string } | null;
}

/** Who a number belongs to: by the address book, then the directory, then the customers. */
export function useCaller(number: string, mayBeCustomer = true): Caller {
  const { t } = useTranslation(['calls', 'common']);
  const contacts = useStore(useWorkspace().calling.contacts.store);
  const me = useMe();
  const colleague = isColleague(contacts, number);
  const outside = isOutsider(contacts, number);
  const customer = useCustomerByNumber(outside && mayBeCustomer ? number : '');
  // A supervisor finds their own extension among an agent's calls.
  const otherwise = number === me.extension ? me.displayName : customer?.name || null;
  const name = nameOf(contacts, number) ?? otherwise;
  return {
    name,
    title: name ?? (WITHHELD.test(number) ? t('withheld') : number),
    detail: name && (colleague ? t('common:extension', { extension: number }) : number),
    card: outside ? (customer ? { customerId: customer.id } : { number }) : null,
  };
}
