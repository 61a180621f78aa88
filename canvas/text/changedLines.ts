import { TEXT_METRICS } from '@/constants/text';
import { mapRect } from '@/engine/geometry/matrix';
import { inflate, union, type Rect } from '@/engine/geometry/rect';
import type { Page } from '@/engine/model/page';
import { frameMatrix } from '@/engine/objects/frame';
import { flowOf, reachOf } from '@/engine/text/boxFlow';
import { hasFields } from '@/engine/text/format';
import { leftOf, widthIn, type Line } from '@/engine/text/layout';
import type { TextObject } from '@/engine/text/payload';
import type { Piece } from '@/engine/text/rows';

import { typesetter } from './typesetting';

const liesAlike = (line: Line, other: Line): boolean =>
  line.x === other.x &&
  line.baseline === other.baseline &&
  line.stretch === other.stretch &&
  hasFields(line.paragraph, other.paragraph) &&
  hasFields(line.marker ?? {}, { x: other.marker?.x, label: other.marker?.label }) &&
  hasFields(line.marker?.format ?? {}, other.marker?.format ?? {});

const looksAlike = (piece: Piece, other?: Piece): boolean =>
  piece.text === other?.text &&
  piece.x === other.x &&
  hasFields(piece, { gapsBefore: other.gapsBefore, rtl: other.rtl, hangs: other.hangs }) &&
  piece.face.family === other.face.family &&
  hasFields(piece.format, other.format);

/** Where `line` draws something that `other` does not. */
function areasOnlyIn(line: Line | undefined, other: Line | undefined, reach: Rect): Rect[] {
  if (!line) return [];
  const between = (minX: number, maxX: number): Rect =>
    inflate({ minX, maxX, minY: line.top, maxY: line.bottom }, line.size * TEXT_METRICS.overhang);
  if (!other || !liesAlike(line, other)) return [between(reach.minX, reach.maxX)];
  if (line.row === other.row) return [];
  const changed = line.row.pieces.filter((piece, index) => !looksAlike(piece, other.row.pieces[index]));
  if (!changed.length) return [];
  const last = changed[changed.length - 1];
  return [between(leftOf(line, changed[0]), leftOf(line, last) + widthIn(line, last))];
}

/** The words in which two versions of a box differ, as an area for each line. Nothing if it must all be repainted. */
export function changedLines(before: TextObject, after: TextObject, page: Page): Rect[] | undefined {
  const { box } = after.payload;
  const isResized = before.w !== after.w || before.h !== after.h;
  const showsSize = box.fill !== null || box.border !== null || after.rotation !== 0;
  const staysPut = hasFields(before, { x: after.x, y: after.y, z: after.z, rotation: after.rotation });
  if (!staysPut || !hasFields(before.payload.box, box) || (isResized && showsSize)) return undefined;

  const [old, fresh] = [before, after].map((object) => typesetter.layOut(flowOf(object, page)));
  // What was painted while fonts were loading is not what the same box gives now.
  if (old.loading || fresh.loading || !before.payload.fitted) return undefined;
  const reach = union(reachOf(before), reachOf(after));
  const changed: Rect[] = [];
  for (let at = 0; at < Math.max(old.lines.length, fresh.lines.length); at++) {
    const [was, is] = [old.lines[at], fresh.lines[at]];
    const areas = [...areasOnlyIn(was, is, reach), ...areasOnlyIn(is, was, reach)];
    if (areas.length) changed.push(mapRect(frameMatrix(after), areas.reduce<Rect>(union, areas[0])));
  }
  return changed.length ? changed : undefined;
}
