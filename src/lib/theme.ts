import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors } from '@/constants/colors';

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Returns a hook for a style sheet that depends on the theme. Each theme's is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
