import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
}

const themes: Record<Scheme, Theme> = {
  dark: { scheme: 'dark', colors: palettes.dark },
  light: { scheme: 'light', colors: palettes.light },
};

export const SchemeContext = createContext<Scheme>('dark');

export function useTheme(): Theme {
  return themes[use(SchemeContext)];
}

/** Makes a hook whose style sheet is built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};

  function sheetFor(theme: Theme): T {
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  }

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
