import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { host } from '@/services/platform/host';

import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  readonly glyph: Glyph;
  readonly label: string;
  readonly variant?: 'plain' | 'outlined' | 'filled';
}

export function IconButton({ glyph, label, variant = 'plain', style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const tone = variant === 'filled' ? 'onAccent' : props.active ? 'accentText' : 'muted';
  return (
    <Tappable aria-label={label} {...props} style={[styles.target, style]}>
      <View
        ref={(face) => void (face && host.showOnHover(face, label))}
        style={[styles.plain, styles[variant], props.active && styles.active]}
      >
        <Icon glyph={glyph} tone={tone} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  plain: {
    width: SIZE.roundButton,
    height: SIZE.roundButton,
    borderRadius: SIZE.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: palette.edge, backgroundColor: palette.surface },
  filled: { width: SIZE.target, height: SIZE.target, backgroundColor: palette.accent },
  active: { backgroundColor: palette.accentWash },
}));
