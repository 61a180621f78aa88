import type { Point } from '@/engine/geometry/point';
import { boundsOfPoints, contains } from '@/engine/geometry/rect';

import type { Pdfium } from './Pdfium';

export const SUBTYPE = { freeText: 3, polygon: 7, polyline: 8, ink: 15, widget: 20 } as const;

/** An annotation's handle is valid only during the visit. */
export function mapAnnotations<Result>(
  { api }: Pdfium,
  page: number,
  visit: (subtype: number, annotation: number, index: number) => Result,
): Result[] {
  return Array.from({ length: api.FPDFPage_GetAnnotCount(page) }, (_, at) => {
    const annotation = api.FPDFPage_GetAnnot(page, at);
    const result = visit(api.FPDFAnnot_GetSubtype(annotation), annotation, at);
    api.FPDFPage_CloseAnnot(annotation);
    return result;
  });
}

/** For the calls that first give a number of points, and then fill a buffer with them. */
function points(pdfium: Pdfium, write: (pointer: number, count: number) => number): Point[] {
  const count = write(0, 0);
  const values = pdfium.floats(count * 2, (pointer) => write(pointer, count) > 0) ?? [];
  return values.flatMap((x, at) => (at % 2 ? [] : { x, y: values[at + 1] }));
}

function pointsOf(pdfium: Pdfium, subtype: number, annotation: number): Point[] {
  const { api } = pdfium;
  if (subtype === SUBTYPE.polygon || subtype === SUBTYPE.polyline)
    return points(pdfium, (...buffer) => api.FPDFAnnot_GetVertices(annotation, ...buffer));
  const strokes = subtype === SUBTYPE.ink ? api.FPDFAnnot_GetInkListCount(annotation) : 0;
  return Array.from({ length: strokes }, (_, at) =>
    points(pdfium, (...buffer) => api.FPDFAnnot_GetInkListPath(annotation, at, ...buffer)),
  ).flat();
}

/** Left, top, right and bottom, as the file gives them. */
const sidesOf = (pdfium: Pdfium, annotation: number): number[] | undefined =>
  pdfium.floats(4, (pointer) => pdfium.api.FPDFAnnot_GetRect(annotation, pointer));

function setSides(pdfium: Pdfium, annotation: number, sides: readonly number[]): void {
  pdfium.withMemory(16, (pointer) => {
    new Float32Array(pdfium.heap.buffer, pointer, 4).set(sides);
    pdfium.api.FPDFAnnot_SetRect(annotation, pointer);
  });
}

/** PDFium clips a drawing that has no look of its own to its rectangle, which some programs get wrong. */
export function reframeDrawings(pdfium: Pdfium, page: number): void {
  const { api } = pdfium;
  mapAnnotations(pdfium, page, (subtype, annotation) => {
    const drawn = pointsOf(pdfium, subtype, annotation);
    if (!drawn.length || api.FPDFAnnot_HasKey(annotation, 'AP')) return;
    const stated = pdfium.rect((pointer) => api.FPDFAnnot_GetRect(annotation, pointer));
    if (stated && drawn.every((point) => contains(stated, point))) return;
    const { minX, minY, maxX, maxY } = boundsOfPoints(drawn);
    setSides(pdfium, annotation, [minX, maxY, maxX, minY]);
  });
}

/**
 * Gives annotations that have no look of their own the one that the screen shows. Loading the page does that, but
 * also moves the rectangles of some, which are put back.
 */
export function makeLooks(pdfium: Pdfium, document: number, pageIndex: number, load: () => number): void {
  const { api } = pdfium;
  const stated = Array.from({ length: api.EPDFPage_GetAnnotCountRaw(document, pageIndex) }, (_, at) => {
    const annotation = api.EPDFPage_GetAnnotRaw(document, pageIndex, at);
    const sides = sidesOf(pdfium, annotation);
    api.FPDFPage_CloseAnnot(annotation);
    return sides;
  });
  if (!stated.length) return;
  mapAnnotations(pdfium, load(), (_, annotation, at) => {
    const sides = stated[at];
    if (sides && sides.join() !== sidesOf(pdfium, annotation)?.join()) setSides(pdfium, annotation, sides);
  });
}
