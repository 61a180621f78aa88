import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { SIZE, SPACE } from '@/constants/theme';
import { clamp } from '@/engine/geometry/point';
import { centerOf, overlaps, rectAt, type Rect } from '@/engine/geometry/rect';
import type { Viewport } from '@/engine/view/Camera';

const HEIGHT = SIZE.target + 6;

interface Props {
  readonly label: string;
  /** What it must not cover, in the view's coordinates. */
  readonly beside: Rect;
  readonly viewport: Viewport;
  readonly children: ReactNode;
}

/** Above `beside` if there is room, else below, else over it; and always within the view, clear of the toolbars. */
export function FloatingBar({ label, beside, viewport, children }: Props): ReactElement | null {
  const [width, setWidth] = useState(0);
  if (!overlaps(beside, rectAt(0, 0, viewport.width, viewport.height))) return null;
  const [highest, lowest] = [viewport.top, viewport.height - viewport.bottom - HEIGHT];
  const [above, below] = [beside.minY - SPACE.xl - HEIGHT, beside.maxY + SPACE.xl];
  const top = above >= highest || below > lowest ? clamp(above, highest, lowest) : Math.max(below, highest);
  const left = clamp(centerOf(beside).x - width / 2, SPACE.xs, viewport.width - SPACE.xs - width);
  return (
    <View
      style={[
        styles.bar,
        { top, left: width ? left : 0, maxWidth: viewport.width - 2 * SPACE.xs, opacity: width ? 1 : 0 },
      ]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Pill label={label}>{children}</Pill>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { position: 'absolute' } });
