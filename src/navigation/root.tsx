import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useStore } from 'zustand';
import { CrashGuard } from '@/components/ui/crash-guard';
import { ToastHost } from '@/components/ui/toast';
import { palettes } from '@/constants/colors';
import { usePhone, WorkspaceContext } from '@/hooks/use-services';
import { TodayContext, useCalendarDay } from '@/hooks/use-today';
import { SchemeContext, type Scheme } from '@/lib/theme';
import { SignInScreen } from '@/screens/account';
import { SignedIn } from './signed-in';

function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useStore(usePhone().settings.store, (settings) => settings.theme);
  return chosen === 'system' ? system : chosen;
}

export function Root(): ReactElement {
  const session = useStore(usePhone().session.store);
  const scheme = useScheme();
  const today = useCalendarDay();
  const { page } = palettes[scheme];
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SchemeContext value={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {session.phase === 'signed-out' && <SignInScreen notice={session.notice} />}
            {session.phase === 'signed-in' && (
              <WorkspaceContext value={session.workspace}>
                <TodayContext value={today}>
                  <CrashGuard>
                    <SignedIn />
                  </CrashGuard>
                </TodayContext>
              </WorkspaceContext>
            )}
            <ToastHost />
          </SchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
