import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Tappable } from './Tappable';

interface Props {
  /** In points, from the smallest. */
  readonly sizes: readonly number[];
  readonly value: number;
  readonly onChange: (size: number) => void;
}

/** A few sizes as growing dots, for a tool's quick row. */
export function SizeDots({ sizes, value, onChange }: Props): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  return sizes.map((size, at) => {
    const chosen = size === value;
    const dot = 5 + at * 5;
    return (
      <Tappable
        key={size}
        aria-label={t('common.points', { value: size })}
        active={chosen}
        style={[styles.target, chosen && styles.chosen]}
        onPress={() => onChange(size)}
      >
        <View style={[styles.dot, chosen && styles.chosenDot, { width: dot, height: dot }]} />
      </Tappable>
    );
  });
}

const useStyles = themedStyles((palette) => ({
  target: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: palette.accentWash },
  dot: { borderRadius: SIZE.target, backgroundColor: palette.muted },
  chosenDot: { backgroundColor: palette.accentText },
}));
