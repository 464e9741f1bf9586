import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CrashGuard } from '@/components/ui/crash-guard';
import { OverlayHost } from '@/components/ui/overlay';
import { fontWeight } from '@/constants/tokens';
import { usePhone } from '@/hooks/use-services';
import { useTheme } from '@/lib/theme';
import { accountScreens, PermissionsSetup } from '@/screens/account';
import { CallEffects, callScreens } from '@/screens/calls';
import { clientScreens } from '@/screens/clients';
import { supervisorScreens } from '@/screens/supervisor';
import { ChatEffects, teamScreens } from '@/screens/team';
import { HomeTabs } from './home-tabs';
import { Screen } from './screen';

const Stack = createNativeStackNavigator();

const screens = Object.entries({
  ...accountScreens,
  ...callScreens,
  ...clientScreens,
  ...teamScreens,
  ...supervisorScreens,
});

/** The permission steps take Home's place, so that a call can still open over them. */
function Home(): ReactElement {
  const setupDone = useStore(usePhone().settings.store, (settings) => settings.setupDone);
  return setupDone ? <HomeTabs /> : <PermissionsSetup />;
}

const withWayBack = (notice: ReactElement): ReactElement => <Screen title={null}>{notice}</Screen>;

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, page: background, card, text, border } = colors;
    const font = { fontFamily: 'System', fontWeight: fontWeight.medium };
    return {
      ...base,
      fonts: { ...base.fonts, regular: font, medium: font },
      colors: { ...base.colors, primary, background, card, text, border },
    };
  }, [scheme, colors]);
}

export function SignedIn(): ReactElement {
  // Offline, a request fails at once and says so, instead of waiting unseen.
  const [queries] = useState(() => {
    const always = { networkMode: 'always', retry: false } as const;
    return new QueryClient({ defaultOptions: { queries: always, mutations: always } });
  });
  return (
    <QueryClientProvider client={queries}>
      <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <CrashGuard frame={route.name === 'Home' ? undefined : withWayBack}>
              <OverlayHost>{children}</OverlayHost>
            </CrashGuard>
          )}
          layout={({ children }) => (
            <>
              {children}
              <CallEffects />
              <ChatEffects />
            </>
          )}
        >
          <Stack.Screen name="Home" component={Home} />
          {screens.map(([name, { component, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={options}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
