import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { SchemeContext } from '@/lib/theme';

/** Makes a screen dark in both themes. */
export function AlwaysDark({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <SchemeContext value="dark">
      {focused && <StatusBar style="light" />}
      {children}
    </SchemeContext>
  );
}
