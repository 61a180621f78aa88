import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export function PillDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((palette) => ({
  divider: { width: 1, height: SPACE.xxl, marginHorizontal: SPACE.xs, backgroundColor: palette.line },
}));
