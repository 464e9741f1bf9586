import type { Screens } from '@/navigation/routes';

export type SupervisorRoutes = Record<never, never>;
export const supervisorScreens: Screens<SupervisorRoutes> = {};
export const SupervisorTab = (): null => null;
