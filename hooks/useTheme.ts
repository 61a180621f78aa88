import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Makes a hook that gives the style sheet for the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles => (sheets[scheme] ??= StyleSheet.create(make(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
