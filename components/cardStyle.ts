import type { ViewStyle } from 'react-native';

import { RADIUS, type Palette } from '@/constants/theme';

/** The ground and outline of every card. */
export const cardStyle = (palette: Palette): ViewStyle => ({
  borderRadius: RADIUS.card,
  borderWidth: 1,
  borderColor: palette.line,
  backgroundColor: palette.surface,
  boxShadow: palette.restingShadow,
});
