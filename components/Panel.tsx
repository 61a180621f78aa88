import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { cardStyle } from './cardStyle';
import { Typography } from './Typography';

interface Props {
  readonly title?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A card, such as one group of settings. */
export function Panel({ title, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      {title && (
        <Typography variant="heading" role="heading" aria-level={2}>
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { ...cardStyle(palette), padding: SPACE.lg, gap: SPACE.md },
}));
