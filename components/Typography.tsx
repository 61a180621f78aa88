import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

export type Tone = 'ink' | 'muted' | 'accentText' | 'onAccent' | 'good' | 'caution' | 'danger';

interface Props extends TextProps {
  readonly variant?: keyof typeof TYPE;
  readonly tone?: Tone;
}

export function Typography({ variant = 'body', tone = 'ink', style, ...props }: Props): ReactElement {
  const palette = usePalette();
  return <Text {...props} style={[TYPE[variant], { color: palette[tone] }, style]} />;
}
