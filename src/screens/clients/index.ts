import type { Screens } from '@/navigation/routes';

export type ClientRoutes = {
  Conversation: { conversationId: string };
  Customer: { customerId: string } | { number: string };
};
export const ClientsTab = (): null => null;
export const clientScreens: Screens<ClientRoutes> = {
  Conversation: { component: ClientsTab },
  Customer: { component: ClientsTab },
};
export const ClientEffects = (): null => null;
export const useClientsBadge = (): number => 0;
