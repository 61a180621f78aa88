import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { TabRoutes } from '@/hooks/useAppNavigation';
import { useIsTablet } from '@/hooks/useIsTablet';
import { themedStyles, useScheme } from '@/hooks/useTheme';

const TABS: Record<keyof TabRoutes, { glyph: Glyph; label: ParseKeys }> = {
  Library: { glyph: 'book', label: 'library.title' },
  Search: { glyph: 'search', label: 'search.title' },
  ContentLibrary: { glyph: 'compass', label: 'catalogue.title' },
  Settings: { glyph: 'settings', label: 'settings.title' },
};

/** A floating pill, with the button for a new notebook in its middle. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scheme = useScheme();
  const isTablet = useIsTablet();

  const tabs = state.routes.map(({ key, name }, index) => {
    const { glyph, label } = TABS[name as keyof TabRoutes];
    const selected = index === state.index;
    const tone = selected ? 'accentText' : 'muted';
    return (
      <Tappable
        key={key}
        role="tab"
        aria-label={t(label)}
        aria-selected={selected}
        style={[styles.tab, selected && styles.selected]}
        onPress={() => navigation.navigate(name)}
      >
        <Icon glyph={glyph} tone={tone} />
        {isTablet && (
          <Typography variant="label" tone={tone}>
            {t(label)}
          </Typography>
        )}
      </Tappable>
    );
  });
  const half = Math.ceil(tabs.length / 2);
  return (
    <View style={[styles.place, { bottom: insets.bottom + SPACE.md }]}>
      <View role="navigation" style={styles.pill}>
        {Platform.OS !== 'android' && <BlurView tint={scheme} style={StyleSheet.absoluteFill} />}
        <View style={styles.glass} />
        <View role="tablist" style={styles.half}>
          {tabs.slice(0, half)}
        </View>
        <IconButton
          glyph="plus"
          variant="filled"
          label={t('library.new')}
          onPress={() => navigation.navigate('NewNotebook')}
        />
        <View role="tablist" style={styles.half}>
          {tabs.slice(half)}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    padding: SPACE.sm - 2,
    gap: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: palette.floatingShadow,
  },
  glass: { ...StyleSheet.absoluteFill, backgroundColor: palette.glass },
  half: { flexDirection: 'row', gap: SPACE.xs },
  tab: {
    height: SIZE.target,
    paddingHorizontal: SPACE.lg,
    gap: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: palette.accentWash },
}));
