import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { tone: 'onAccent', type: 'strong' },
  secondary: { tone: 'ink', type: 'label' },
  /** Its icon is over its label, so that three fit across a phone. */
  tile: { tone: 'ink', type: 'caption' },
  danger: { tone: 'danger', type: 'label' },
  quiet: { tone: 'accentText', type: 'label' },
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  readonly label: string;
  readonly glyph?: Glyph;
  readonly variant?: keyof typeof VARIANTS;
  /** Shows a spinner, and takes no more presses. */
  readonly busy?: boolean;
}

export function Button({
  label,
  glyph,
  variant = 'secondary',
  busy,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { tone, type } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      {...props}
      disabled={disabled || busy}
      style={[styles.quiet, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={tone} size={18} />
      )}
      <Typography variant={type} tone={tone} style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  quiet: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  primary: { backgroundColor: palette.accent, minHeight: SIZE.target + SPACE.xs },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.edge },
  tile: {
    flexDirection: 'column',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.line,
  },
  danger: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.danger },
  label: { flexShrink: 1, textAlign: 'center' },
}));
