import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  readonly gap?: number;
  readonly wrap?: boolean;
}

export function Row({ gap = SPACE.sm, wrap, style, ...props }: Props): ReactElement {
  return <View {...props} style={[styles.row, { gap }, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
