import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { RAINBOW } from '@/constants/colors';
import { SIZE } from '@/constants/theme';

import { useColorName } from './useColorName';

const CENTER = SIZE.target / 2;
const RING = { radius: 15, width: 3 };
const ARC = (2 * Math.PI * RING.radius) / RAINBOW.length;

interface Props {
  /** The chosen colour, where no swatch beside the button shows it. */
  readonly color?: string;
  readonly onPress: () => void;
}

export function MoreColorsButton({ color, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useColorName();
  return (
    <Tappable
      aria-label={t('colors.more')}
      accessibilityHint={color && nameOf(color)}
      style={styles.target}
      onPress={onPress}
    >
      <Svg width={SIZE.target} height={SIZE.target} style={styles.ring} aria-hidden>
        {RAINBOW.map((hue, at) => (
          <Circle
            key={hue}
            cx={CENTER}
            cy={CENTER}
            r={RING.radius}
            fill="none"
            stroke={hue}
            strokeWidth={RING.width}
            strokeDasharray={[ARC, ARC * (RAINBOW.length - 1)]}
            strokeDashoffset={(RAINBOW.length - at) * ARC}
          />
        ))}
        {color && <Circle cx={CENTER} cy={CENTER} r={RING.radius - RING.width - 1} fill={color} />}
      </Svg>
      {!color && <Icon glyph="plus" tone="muted" size={16} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
