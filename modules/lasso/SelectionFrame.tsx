import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { LASSO_PIXELS, LOCK_BADGES_MAX } from '@/constants/lasso';
import { OVER_CONTENT, RADIUS } from '@/constants/theme';
import type { Point } from '@/engine/geometry/point';
import { extentOf, extentOfAll } from '@/engine/selection/extent';
import { pointOnSide, type Grips } from '@/engine/selection/grips';
import type { Selected } from '@/engine/selection/Selection';

import type { PagePlace } from './usePagePlace';

const DOT = { resize: 12, point: 13, setting: 10, turn: 24, lock: 24 };

interface Props {
  readonly selected: Selected;
  readonly grips: Grips;
  readonly place: PagePlace;
}

/** A lock on each locked object, or one for all if there are many or nothing else is selected. */
function lockSpotsOf({ objects, free }: Selected, { frame }: Grips): Point[] {
  if (!free.length) return [pointOnSide(frame, { x: 1, y: -1 })];
  const locked = objects.filter((object) => object.locked);
  const extents = locked.length > LOCK_BADGES_MAX ? [extentOfAll(locked)] : locked.map(extentOf);
  return extents.map(({ maxX, minY }) => ({ x: maxX, y: minY }));
}

/** Only a picture: the lasso itself takes the pointers that land on it. */
export function SelectionFrame({ selected, grips, place }: Props): ReactElement {
  const { t } = useTranslation();
  const { frame, handles } = grips;
  const corner = place.toScreen(frame);
  const around = (point: Point, size: number): ViewStyle => {
    const { x, y } = place.toScreen(point);
    return { left: x - size / 2, top: y - size / 2, width: size, height: size };
  };
  const box = {
    left: corner.x,
    top: corner.y,
    width: frame.w * place.zoom,
    height: frame.h * place.zoom,
    transform: [{ rotate: `${frame.rotation}deg` }],
  };
  return (
    <View style={styles.layer}>
      <View testID="selection-frame" style={[styles.frame, box]} />
      {handles.map((handle, at) => (
        <View
          key={at}
          testID={
            handle.role === 'resize'
              ? `handle-resize${handle.side.x},${handle.side.y}`
              : `handle-${handle.role}`
          }
          style={[styles.dot, styles[handle.role], around(handle.at, DOT[handle.role])]}
        >
          {handle.role === 'turn' && <Icon glyph="rotate-cw" size={13} color={OVER_CONTENT.accent} />}
        </View>
      ))}
      {lockSpotsOf(selected, grips).map((spot, at) => (
        <View
          key={at}
          accessible
          role="img"
          aria-label={t('lasso.locked')}
          style={[styles.dot, styles.setting, around(spot, DOT.lock)]}
        >
          <Icon glyph="lock" size={13} color={OVER_CONTENT.handle} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderWidth: LASSO_PIXELS.line,
    borderStyle: 'dashed',
    borderColor: OVER_CONTENT.accent,
  },
  dot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: LASSO_PIXELS.line,
    borderColor: OVER_CONTENT.accent,
    backgroundColor: OVER_CONTENT.handle,
  },
  resize: { borderRadius: 3 },
  turn: {},
  point: {},
  setting: { backgroundColor: OVER_CONTENT.accent },
});
