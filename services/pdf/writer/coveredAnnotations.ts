import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';

import { drawingBounds } from '@/engine/drawing/bounds';
import { chain, mapRect, type Matrix } from '@/engine/geometry/matrix';
import { overlaps, rectAt, type Rect } from '@/engine/geometry/rect';

import type { ExportOp } from '../protocol';
import { appearanceOf, asContent, blank, type Placed } from './appearance';
import { asDict, isNamed, itemsAt, update } from './objects';

function areasOf(op: ExportOp, matrix: Matrix): Rect[] {
  if (op.type === 'group') return op.ops.flatMap((inner) => areasOf(inner, chain(op.matrix, matrix)));
  if (op.type === 'word')
    return [mapRect(matrix, rectAt(op.origin.x, op.origin.y - op.size, op.width, op.size))];
  const bounds = op.type === 'image' ? op.rect : drawingBounds([op]);
  return bounds ? [mapRect(matrix, bounds)] : [];
}

const isField = (annotation: PDFDict): boolean => isNamed(annotation, 'Subtype', 'Widget');

/**
 * Viewers draw annotations over a page's content, where the app draws them under the marks. This takes the looks of
 * those under the ops, to be drawn into the page first, from the bottom up. A form field leaves the page altogether,
 * since viewers make its look afresh.
 */
export function takeCoveredAnnotations(page: PDFDict, ops: readonly ExportOp[], toPdf: Matrix): Placed[] {
  const { context } = page;
  const all = itemsAt(page, 'Annots');
  const annotations = all.flatMap((item) => asDict(context.lookup(item)) ?? []);
  if (!annotations.length) return [];
  const covered = ops.flatMap((op) => areasOf(op, toPdf));
  const taken: Placed[] = [];
  const gone = new Set<PDFObject | undefined>();
  // Fields lie over all other annotations.
  const fromTheTop = annotations.sort((a, b) => Number(isField(a)) - Number(isField(b))).reverse();
  for (const annotation of fromTheTop) {
    const look = appearanceOf(annotation, page);
    if (!look || !covered.some((area) => overlaps(area, look.rect))) continue;
    // What lies under this one must go into the page too, or it would come out on top.
    covered.push(look.rect);
    taken.unshift(asContent(annotation, look));
    if (isField(annotation)) gone.add(annotation);
    else blank(annotation);
  }
  if (gone.size) update(page, { Annots: all.filter((item) => !gone.has(context.lookup(item))) });
  return taken;
}
