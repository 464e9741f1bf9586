import type { Screens } from '@/navigation/routes';

export type CallRoutes = Record<never, never>;
export const callScreens: Screens<CallRoutes> = {};
export const CallsTab = (): null => null;
export const CallEffects = (): null => null;
