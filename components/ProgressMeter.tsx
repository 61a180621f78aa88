import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { MOTION, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { TRANSITION } from './transition';

/** In percent of the track. */
const SWEEP_WIDTH = 30;

function Fill({ percent }: { readonly percent: number }): ReactElement {
  const width = useDerivedValue(() => withTiming(percent, TRANSITION));
  const growing = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return <Animated.View style={[useStyles().fill, growing]} />;
}

function Sweep(): ReactElement {
  const styles = useStyles();
  const left = useSharedValue(0);
  useEffect(
    () => left.set(withRepeat(withTiming(100 - SWEEP_WIDTH, { duration: MOTION.sweepMs }), -1, true)),
    [left],
  );
  const moving = useAnimatedStyle(() => ({ left: `${left.get()}%` }));
  return <Animated.View style={[styles.fill, styles.sweep, moving]} />;
}

interface Props {
  readonly label: string;
  /** From 0 to 1. Without it, the bar only shows that something is going on. */
  readonly progress?: number;
}

export function ProgressMeter({ label, progress }: Props): ReactElement {
  const styles = useStyles();
  const percent = progress === undefined ? undefined : Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      {...(percent !== undefined && { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent })}
      style={styles.track}
    >
      {percent === undefined ? <Sweep /> : <Fill percent={percent} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: SPACE.sm, alignSelf: 'stretch', borderRadius: SPACE.xs, backgroundColor: palette.raised },
  fill: { height: SPACE.sm, borderRadius: SPACE.xs, backgroundColor: palette.accent },
  sweep: { width: `${SWEEP_WIDTH}%` },
}));
