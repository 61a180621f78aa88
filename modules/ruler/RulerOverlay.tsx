import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { RADIUS, SPACE } from '@/constants/theme';
import { Ruler, RULER, shownAngle } from '@/engine/ruler/Ruler';
import { rulerTicks } from '@/engine/ruler/ticks';
import { useShortcuts } from '@/hooks/useShortcuts';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { useDerived, useSignal, useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { isRulerOn, rulerInView } from './rulerState';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_TURN = 5;

export function RulerOverlay(): ReactElement | null {
  useEffect(() => () => isRulerOn.set(false), []);
  return useWatched(isRulerOn) ? <RulerView /> : null;
}

/** Only a picture: pointers reach the ruler through the canvas, so that a palm cannot move it. */
function RulerView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { camera, input } = useEditor().stage;
  const [ruler] = useState(() => new Ruler(camera));
  const { x, y, angle, length } = useWatched(ruler.pose);
  const zoom = useDerived(camera.pose, () => camera.zoom);
  useEffect(() => input.addMovable(ruler), [input, ruler]);
  useEffect(() => {
    rulerInView.set(ruler);
    return () => rulerInView.set(undefined);
  }, [ruler]);
  // The view may have changed its size.
  useSignal(camera.pose, () => ruler.turnBy(0));
  useShortcuts({ '[': () => ruler.turnBy(-KEY_TURN), ']': () => ruler.turnBy(KEY_TURN) });

  const value = shownAngle(angle);
  const transform = [
    { translateX: x - length / 2 },
    { translateY: y - RULER.thickness / 2 },
    { rotate: `${angle}deg` },
  ];
  return (
    <View testID="ruler" style={[styles.ruler, { width: length, transform }]}>
      <Svg width={length} height={RULER.thickness} style={styles.ticks} aria-hidden>
        <Path d={rulerTicks(length, zoom)} stroke={palette.muted} strokeWidth={1} />
      </Svg>
      <Icon glyph="rotate-ccw" tone="muted" size={18} />
      <View
        accessible
        role="slider"
        aria-label={t('ruler.angleLabel')}
        aria-valuemin={0}
        aria-valuemax={179}
        aria-valuenow={value}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          ruler.turnBy(nativeEvent.actionName === 'increment' ? -KEY_TURN : KEY_TURN)
        }
        style={[styles.reading, { transform: [{ rotate: `${-angle}deg` }] }]}
      >
        <Typography variant="label">{t('ruler.angle', { value })}</Typography>
      </View>
      <Icon glyph="rotate-cw" tone="muted" size={18} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ruler: {
    position: 'absolute',
    left: 0,
    top: 0,
    height: RULER.thickness,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.small / 2,
    backgroundColor: palette.glass,
    boxShadow: `inset 0 0 0 1px ${palette.strongLine}`,
    pointerEvents: 'none',
  },
  ticks: { position: 'absolute', left: 0, top: 0 },
  reading: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
}));
