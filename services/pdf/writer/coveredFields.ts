import { PDFName, PDFNumber, PDFStream, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { drawingBounds } from '@/engine/drawing/bounds';
import { chain, IDENTITY, mapRect, type Matrix } from '@/engine/geometry/matrix';
import { boundsOfPoints, heightOf, overlaps, rectAt, widthOf, type Rect } from '@/engine/geometry/rect';

import type { ExportOp } from '../protocol';
import { asDict, dictAt, isNamed, itemsAt, update, valueAt } from './objects';

const HIDDEN_OR_UNSEEN = 2 | 32;

/** A form that is drawn into a page through a matrix. */
interface Placed {
  readonly form: PDFObject;
  readonly matrix: Matrix;
}

const numbersAt = (dict: PDFDict, key: string): number[] =>
  itemsAt(dict, key).flatMap((item) => {
    const value = dict.context.lookup(item);
    return value instanceof PDFNumber ? value.asNumber() : [];
  });

function rectOf(dict: PDFDict, key: string): Rect {
  const [left = 0, bottom = 0, right = 0, top = 0] = numbersAt(dict, key);
  return boundsOfPoints([
    { x: left, y: bottom },
    { x: right, y: top },
  ]);
}

function areasOf(op: ExportOp, matrix: Matrix): Rect[] {
  if (op.type === 'group') return op.ops.flatMap((inner) => areasOf(inner, chain(op.matrix, matrix)));
  if (op.type === 'word')
    return [mapRect(matrix, rectAt(op.origin.x, op.origin.y - op.size, op.width, op.size))];
  const bounds = op.type === 'image' ? op.rect : drawingBounds([op]);
  return bounds ? [mapRect(matrix, bounds)] : [];
}

/** How the field looks now, fitted to its place. */
function appearanceOf(widget: PDFDict): Placed | undefined {
  const looks = dictAt(widget, 'AP');
  const state = valueAt(widget, 'AS');
  const hasStates = !(valueAt(looks, 'N') instanceof PDFStream);
  const form = hasStates
    ? state instanceof PDFName && dictAt(looks, 'N')?.get(state)
    : looks?.get(PDFName.of('N'));
  const stream = form && widget.context.lookup(form);
  if (!form || !(stream instanceof PDFStream)) return undefined;
  const own = numbersAt(stream.dict, 'Matrix');
  const from = mapRect(own.length === 6 ? (own as unknown as Matrix) : IDENTITY, rectOf(stream.dict, 'BBox'));
  const to = rectOf(widget, 'Rect');
  const [sx, sy] = [widthOf(to) / widthOf(from), heightOf(to) / heightOf(from)];
  if (!Number.isFinite(sx * sy)) return undefined;
  update(stream.dict, { Subtype: PDFName.of('Form') });
  return { form, matrix: [sx, 0, 0, sy, to.minX - from.minX * sx, to.minY - from.minY * sy] };
}

/**
 * Viewers draw form fields over a page's content, so a field with a background would hide what was written on it.
 * This takes the fields under the ops off the page, and gives their looks to be drawn under the marks.
 */
export function takeCoveredFields(page: PDFDict, ops: readonly ExportOp[], toPdf: Matrix): Placed[] {
  const marked = ops.flatMap((op) => areasOf(op, toPdf));
  const taken: Placed[] = [];
  const Annots = itemsAt(page, 'Annots').filter((item) => {
    const widget = asDict(page.context.lookup(item));
    if (!widget || !isNamed(widget, 'Subtype', 'Widget') || numbersAt(widget, 'F')[0] & HIDDEN_OR_UNSEEN)
      return true;
    const rect = rectOf(widget, 'Rect');
    const look = marked.some((mark) => overlaps(mark, rect)) && appearanceOf(widget);
    if (look) taken.push(look);
    return !look;
  });
  if (taken.length) update(page, { Annots });
  return taken;
}
