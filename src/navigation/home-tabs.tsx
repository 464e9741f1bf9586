import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import IconMessages from '@tabler/icons-react-native/IconMessages';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { badgeCount } from '@/components/ui/badge';
import { Icon, type Glyph } from '@/components/ui/icon';
import { fills } from '@/constants/colors';
import { fontWeight, space, typography } from '@/constants/tokens';
import { useMe } from '@/hooks/use-services';
import { useTheme } from '@/lib/theme';
import { CallsTab } from '@/screens/calls';
import { ClientsTab, useClientsBadge } from '@/screens/clients';
import { SupervisorTab } from '@/screens/supervisor';
import { TeamTab, useTeamBadge } from '@/screens/team';
import { HomeHeader } from './home-header';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 62;

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { role } = useMe();
  const [clientsUnread, teamUnread] = [useClientsBadge(), useTeamBadge()];

  function tab(name: keyof TabRoutes, glyph: Glyph, count = 0): BottomTabNavigationOptions {
    const title = t(`tabs.${name}`);
    return {
      title,
      tabBarIcon: ({ focused }) => (
        <Icon glyph={glyph} size="lg" tone={focused ? 'primary' : 'muted'} />
      ),
      tabBarBadge: badgeCount(count),
      tabBarAccessibilityLabel: count > 0 ? `${title}, ${t('unread', { count })}` : title,
    };
  }

  return (
    <Tabs.Navigator
      // One header for all tabs, so that its dot and banners exist once.
      layout={({ state, children }) => (
        <>
          <HomeHeader title={t(`tabs.${state.routes[state.index]?.name ?? 'Calls'}`)} />
          {children}
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.caption, fontWeight: fontWeight.medium },
        tabBarBadgeStyle: {
          backgroundColor: fills.danger,
          color: colors.onFill,
          fontSize: 11,
          end: -space.sm,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: space.xs },
      }}
    >
      <Tabs.Screen name="Calls" component={CallsTab} options={tab('Calls', IconPhone)} />
      <Tabs.Screen
        name="Clients"
        component={ClientsTab}
        options={tab('Clients', IconInbox, clientsUnread)}
      />
      <Tabs.Screen
        name="Team"
        component={TeamTab}
        options={tab('Team', IconMessages, teamUnread)}
      />
      {role === 'supervisor' && (
        <Tabs.Screen
          name="Supervisor"
          component={SupervisorTab}
          options={tab('Supervisor', IconChartBar)}
        />
      )}
    </Tabs.Navigator>
  );
}
