import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  readonly label: string;
  /** From 0 to 1. Without it, the bar only shows that something is going on. */
  readonly progress?: number;
}

export function ProgressMeter({ label, progress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <ProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { height: SPACE.sm, alignSelf: 'stretch' },
  bar: { height: SPACE.sm, borderRadius: SPACE.xs, backgroundColor: palette.raised },
}));
