import type { Screens } from '@/navigation/routes';
import { ProfileScreen } from './profile';
import { ReadinessScreen } from './readiness';

export { PermissionsSetup } from './permissions-setup';
export { SignInScreen } from './sign-in';

export type AccountRoutes = { Profile: undefined; Readiness: undefined };

export const accountScreens: Screens<AccountRoutes> = {
  Profile: { component: ProfileScreen },
  Readiness: { component: ReadinessScreen },
};
