import type { Screens } from '@/navigation/routes';
import { AddNumberScreen } from './add-number';
import { ConversationScreen, HistoryScreen } from './conversation';
import { CustomerScreen } from './customer';
import { EditCustomerScreen } from './edit-customer';
import { MergeCustomersScreen } from './merge-customers';

export { ClientsTab, useClientsBadge } from './clients-tab';

export type ClientRoutes = {
  Conversation: { conversationId: string };
  /** The same timeline, opened by its customer. */
  History: { customerId: string };
  Customer: { customerId: string } | { number: string };
  EditCustomer: { customerId: string; number?: string };
  AddNumber: { number: string };
  MergeCustomers: { customerId: string };
};

export const clientScreens: Screens<ClientRoutes> = {
  Conversation: { component: ConversationScreen },
  History: { component: HistoryScreen },
  Customer: { component: CustomerScreen },
  EditCustomer: { component: EditCustomerScreen },
  AddNumber: { component: AddNumberScreen },
  MergeCustomers: { component: MergeCustomersScreen },
};
