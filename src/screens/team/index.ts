import type { Screens } from '@/navigation/routes';

export type TeamRoutes = Record<never, never>;
export const teamScreens: Screens<TeamRoutes> = {};
export const TeamTab = (): null => null;
export const ChatEffects = (): null => null;
export const useTeamBadge = (): number => 0;
