import { customerTitle, type Customer } from '@schemas/customer';
import { useSettings } from './use-settings';

export function useCustomerTitle(): (customer: Pick<Customer, 'id' | 'name'>) => string {
  const [{ language }] = useSettings();
  return (customer) => customerTitle(customer, language);
}
