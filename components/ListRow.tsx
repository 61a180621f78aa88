import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

export interface ListRowProps extends Omit<TappableProps, 'children'> {
  readonly label: string;
  readonly detail?: string;
  readonly glyph?: Glyph;
  readonly danger?: boolean;
  /** Shown at the end. It must not take presses of its own. */
  readonly trailing?: ReactNode;
}

/** One action in a menu, or one entry in a list of settings. */
export function ListRow({
  label,
  detail,
  glyph,
  danger,
  trailing,
  style,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Tappable aria-label={label} accessibilityHint={detail} {...props} style={[styles.row, style]}>
      {glyph && <Icon glyph={glyph} tone={danger ? 'danger' : 'muted'} />}
      <View style={styles.text}>
        <Typography tone={danger ? 'danger' : 'ink'}>{label}</Typography>
        {!!detail && (
          <Typography variant="detail" tone="muted">
            {detail}
          </Typography>
        )}
      </View>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
