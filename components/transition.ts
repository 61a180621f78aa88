import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';

/** Reanimated skips it for users who ask for reduced motion. */
export const TRANSITION: WithTimingConfig = {
  duration: MOTION.duration,
  easing: Easing.bezier(...MOTION.curve),
};
