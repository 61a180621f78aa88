import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { useColorName } from './useColorName';

interface Props {
  readonly color: string;
  readonly chosen: boolean;
  readonly onPress: () => void;
}

export function Swatch({ color, chosen, onPress }: Props): ReactElement {
  const styles = useStyles();
  const nameOf = useColorName();
  return (
    <Tappable
      aria-label={nameOf(color)}
      testID={`swatch-${color}`}
      active={chosen}
      style={[styles.ring, chosen && styles.chosen]}
      onPress={onPress}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: {
    width: SIZE.target,
    height: SIZE.target,
    padding: 4,
    borderRadius: SIZE.target,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accent },
  dot: { flex: 1, borderRadius: SIZE.target, borderWidth: 1, borderColor: palette.strongLine },
}));
