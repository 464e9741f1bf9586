import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from '@/screens/account';
import type { CallRoutes } from '@/screens/calls';
import type { ClientRoutes } from '@/screens/clients';
import type { SupervisorRoutes } from '@/screens/supervisor';
import type { TeamRoutes } from '@/screens/team';

export type TabRoutes = {
  Calls: { filter: 'all' | 'missed' } | undefined;
  Clients: undefined;
  Team: undefined;
  Supervisor: undefined;
};

export type Routes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  CallRoutes &
  ClientRoutes &
  TeamRoutes &
  SupervisorRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The screens that an area adds to the stack. */
export type Screens<AreaRoutes> = {
  [Name in keyof AreaRoutes & keyof Routes]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how `useNavigation` gets its types
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
