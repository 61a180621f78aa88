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

/** Where `lines` draw something that `others` do not. */
function areasOnlyIn(lines: readonly Line[], others: readonly Line[], reach: Rect): Rect[] {
  return lines.flatMap((line, at) => {
    const other: Line | undefined = others[at];
    const between = (minX: number, maxX: number): Rect =>
      inflate({ minX, maxX, minY: line.top, maxY: line.bottom }, line.size * TEXT_METRICS.overhang);
    if (!other || !liesAlike(line, other)) return [between(reach.minX, reach.maxX)];
    if (line.row === other.row) return [];
    return line.row.pieces
      .filter((piece, index) => !looksAlike(piece, other.row.pieces[index]))
      .map((piece) => between(leftOf(line, piece), leftOf(line, piece) + widthIn(line, piece)));
  });
}

/** The words in which two versions of a box differ, so that a key repaints only those. Nothing if it must all be repainted. */
export function changedTextArea(before: TextObject, after: TextObject, page: Page): Rect | undefined {
  const { box } = after.payload;
  const isResized = before.w !== after.w || before.h !== after.h;
  const showsSize = box.fill !== null || box.border !== null || after.rotation !== 0;
  const staysPut = hasFields(before, { x: after.x, y: after.y, z: after.z, rotation: after.rotation });
  if (!staysPut || !hasFields(before.payload.box, box) || (isResized && showsSize)) return undefined;

  const [old, fresh] = [before, after].map((object) => typesetter.layOut(flowOf(object, page)));
  // What was painted while fonts were loading is not what the same box gives now.
  if (old.loading || fresh.loading || !before.payload.fitted) return undefined;
  const reach = union(reachOf(before), reachOf(after));
  const areas = [
    ...areasOnlyIn(old.lines, fresh.lines, reach),
    ...areasOnlyIn(fresh.lines, old.lines, reach),
  ];
  return areas.length ? mapRect(frameMatrix(after), areas.reduce<Rect>(union, areas[0])) : undefined;
}
