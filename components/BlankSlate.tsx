import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';
import { Typography } from './Typography';

interface Props {
  readonly glyph: Glyph;
  readonly title: string;
  /** What to do next. */
  readonly hint: string;
  readonly children?: ReactNode;
}

/** Stands where there is nothing to show, or something went wrong. */
export function BlankSlate({ glyph, title, hint, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.badge}>
        <Icon glyph={glyph} tone="accentText" size={SPACE.xxl} />
      </View>
      <Typography variant="heading" style={styles.centered}>
        {title}
      </Typography>
      <Typography variant="detail" tone="muted" style={styles.centered}>
        {hint}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    padding: SPACE.huge,
    gap: SPACE.sm,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.edge,
  },
  badge: { padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: palette.accentWash },
  centered: { textAlign: 'center' },
  actions: { marginTop: SPACE.sm, gap: SPACE.sm },
}));
