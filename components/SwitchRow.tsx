import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { themedStyles } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';
import { TRANSITION } from './transition';

const KNOB = 22;
const INSET = 3;
const TRAVEL = 18;

interface Props extends Pick<ListRowProps, 'label' | 'detail' | 'glyph' | 'disabled'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const styles = useStyles();
  const offset = useDerivedValue(() => withTiming(value ? TRAVEL : 0, TRANSITION));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const toggle = (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.knob, sliding]} />
    </View>
  );
  return (
    <ListRow {...row} role="switch" aria-checked={value} trailing={toggle} onPress={() => onChange(!value)} />
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: KNOB + TRAVEL + 2 * INSET,
    padding: INSET,
    borderRadius: KNOB,
    backgroundColor: palette.strongLine,
  },
  on: { backgroundColor: palette.accent },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB, backgroundColor: palette.onAccent },
}));
