import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';

/** The room to leave under scrolling content, so that its end comes clear of the floating bar. */
export const useTabBarClearance = (): number => useSafeAreaInsets().bottom + SIZE.bar + SPACE.huge;
