import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import type { Tone } from './Typography';

/** A Feather icon's name, or SVG path data in its style: 2 px lines on a 24 px square. */
export type Glyph = keyof typeof Feather.glyphMap | { readonly path: string };

interface Props {
  readonly glyph: Glyph;
  readonly tone?: Tone;
  /** For an icon that lies on content rather than on the theme's surfaces. */
  readonly color?: string;
  readonly size?: number;
}

export function Icon({ glyph, tone = 'ink', color, size = SIZE.icon }: Props): ReactElement {
  const palette = usePalette();
  const ink = color ?? palette[tone];
  if (typeof glyph === 'string') return <Feather name={glyph} size={size} color={ink} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={glyph.path}
        fill="none"
        stroke={ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
