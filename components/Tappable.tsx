import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';
import { lightTick } from '@/services/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED: ViewStyle = { opacity: 0.4 };

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly onPress?: () => void;
  /** For a button that stays on, such as the chosen tool. */
  readonly active?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** Whatever can be pressed: it springs in a little, with a light haptic. */
export function Tappable({ onPress, active, style, role = 'button', ...props }: TappableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      {...{ [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: active }}
      {...props}
      style={[style, props.disabled && DISABLED, pressed]}
      onPressIn={() => scale.set(withSpring(MOTION.pressScale, MOTION.pressSpring))}
      onPressOut={() => scale.set(withSpring(1, MOTION.pressSpring))}
      onPress={() => {
        lightTick();
        onPress?.();
      }}
    />
  );
}
