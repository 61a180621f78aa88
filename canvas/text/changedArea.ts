import { TEXT_METRICS } from '@/constants/text';
import { mapRect } from '@/engine/geometry/matrix';
import { union, type Rect } from '@/engine/geometry/rect';
import type { Page } from '@/engine/model/page';
import { frameMatrix } from '@/engine/objects/frame';
import { flowOf, reachOf } from '@/engine/text/boxFlow';
import { hasFields } from '@/engine/text/format';
import type { Line } from '@/engine/text/layout';
import type { TextObject } from '@/engine/text/payload';

import { typesetter } from './typesetting';

const looksAlike = (a: Line, b?: Line): boolean =>
  a.row === b?.row &&
  hasFields(a, { x: b.x, baseline: b.baseline, stretch: b.stretch }) &&
  hasFields(a.paragraph, b.paragraph) &&
  hasFields(a.marker ?? {}, { format: b.marker?.format, label: b.marker?.label });

/** The lines in which two versions of a box differ, so that a key repaints only those. Nothing if it must all be repainted. */
export function changedTextArea(before: TextObject, after: TextObject, page: Page): Rect | undefined {
  const { box } = after.payload;
  const isResized = before.w !== after.w || before.h !== after.h;
  const showsSize = box.fill !== null || box.border !== null || after.rotation !== 0;
  const staysPut = hasFields(before, { x: after.x, y: after.y, z: after.z, rotation: after.rotation });
  if (!staysPut || !hasFields(before.payload.box, box) || (isResized && showsSize)) return undefined;

  const [old, fresh] = [before, after].map((object) => typesetter.layOut(flowOf(object, page)));
  // What was painted while fonts were loading is not what the same box gives now.
  if (old.loading || fresh.loading || !before.payload.fitted) return undefined;
  const changed = [
    ...old.lines.filter((line, at) => !looksAlike(line, fresh.lines[at])),
    ...fresh.lines.filter((line, at) => !looksAlike(line, old.lines[at])),
  ];
  const reach = union(reachOf(before), reachOf(after));
  let area: Rect | undefined;
  for (const { top, bottom, size } of changed) {
    const overhang = size * TEXT_METRICS.overhang;
    area = union(area, { ...reach, minY: top - overhang, maxY: bottom + overhang });
  }
  return area && mapRect(frameMatrix(after), area);
}
