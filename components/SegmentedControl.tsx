import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { TRANSITION } from './transition';
import { Typography } from './Typography';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  /** Shown in place of the label. */
  readonly glyph?: Glyph;
}

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  /** With none, nothing is marked: for a mixed selection. */
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

/** A choice between a few options, with an accent pill that slides to the chosen one. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const index = choices.findIndex((choice) => choice.value === value);
  const share = 100 / choices.length;
  const left = useDerivedValue(() => withTiming(Math.max(0, index) * share, TRANSITION));
  const sliding = useAnimatedStyle(() => ({ left: `${left.get()}%` }));
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {index >= 0 && <Animated.View style={[styles.thumb, { width: `${share}%` }, sliding]} />}
      {choices.map((choice, at) => {
        const tone = at === index ? 'onAccent' : 'muted';
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={at === index}
            style={styles.segment}
            onPress={() => onChange(choice.value)}
          >
            {choice.glyph ? (
              <Icon glyph={choice.glyph} tone={tone} />
            ) : (
              <Typography variant="label" tone={tone} style={styles.text}>
                {choice.label}
              </Typography>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: palette.raised },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.control,
    backgroundColor: palette.accent,
  },
  segment: {
    flex: 1,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center' },
}));
