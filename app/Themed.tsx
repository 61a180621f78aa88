import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useSelector } from 'react-redux';

import { FONT, PALETTES, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/useTheme';
import { selectPreferences } from '@/modules/preferences';

const FONTS = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold, ...Feather.font };

function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { accent, onAccent, surface, raised, ink, danger, edge, line } = PALETTES[scheme];
  const colors = {
    primary: accent,
    onPrimary: onAccent,
    surface,
    surfaceVariant: raised,
    onSurface: ink,
    error: danger,
    outline: edge,
    outlineVariant: line,
  };
  return {
    ...base,
    colors: { ...base.colors, ...colors },
    fonts: configureFonts({ config: { fontFamily: FONT.regular } }),
  };
}

/** Gives its children the chosen theme, once the interface's fonts are there. */
export function Themed({ children }: { readonly children: ReactNode }): ReactElement | null {
  const { theme } = useSelector(selectPreferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const [loaded, failure] = useFonts(FONTS);
  const ready = loaded || failure !== null;

  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].ground), [scheme]);
  useEffect(() => void (ready && hideAsync()), [ready]);
  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider theme={paperTheme(scheme)}>{children}</ThemeProvider>
    </SchemeContext>
  );
}
