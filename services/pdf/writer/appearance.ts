import { PDFName, PDFNumber, PDFStream, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { chain, IDENTITY, mapRect, type Matrix } from '@/engine/geometry/matrix';
import { boundsOfPoints, heightOf, widthOf, type Rect } from '@/engine/geometry/rect';

import { asDict, dictAt, isNamed, itemsAt, remove, update, valueAt } from './objects';

const HIDDEN_OR_UNSEEN = 2 | 32;
const STAYS_UPRIGHT = 16;
/** PDFium sets this on an annotation whose look it had to make. */
const HAS_MADE_LOOK = 'PDFIUM_HasGeneratedAP';

/** A form that is drawn into a page through a matrix. */
export interface Placed {
  readonly form: PDFObject;
  readonly matrix: Matrix;
}

interface Appearance extends Placed {
  /** Where it shows, in the PDF's coordinates. */
  readonly rect: Rect;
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

function currentForm(annotation: PDFDict): PDFObject | undefined {
  const looks = dictAt(annotation, 'AP');
  if (valueAt(looks, 'N') instanceof PDFStream) return looks?.get(PDFName.of('N'));
  const state = valueAt(annotation, 'AS');
  return state instanceof PDFName ? dictAt(looks, 'N')?.get(state) : undefined;
}

/** Undoes the page's rotation, about the rectangle's top left corner. */
function upright({ minX: x, maxY: y }: Rect, page: PDFDict): Matrix {
  const rotation = valueAt(page, 'Rotate');
  const angle = rotation instanceof PDFNumber ? (rotation.asNumber() * Math.PI) / 180 : 0;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [cos, sin, -sin, cos, x - x * cos + y * sin, y - x * sin - y * cos];
}

/** How an annotation looks now, fitted to its place. Nothing if it does not show. */
export function appearanceOf(annotation: PDFDict, page: PDFDict): Appearance | undefined {
  const [flags] = numbersAt(annotation, 'F');
  if (flags & HIDDEN_OR_UNSEEN || isNamed(annotation, 'Subtype', 'Popup')) return undefined;
  const form = currentForm(annotation);
  const stream = form && annotation.context.lookup(form);
  if (!form || !(stream instanceof PDFStream)) return undefined;
  const own = numbersAt(stream.dict, 'Matrix');
  const from = mapRect(own.length === 6 ? (own as unknown as Matrix) : IDENTITY, rectOf(stream.dict, 'BBox'));
  // A look that PDFium made lies where it belongs, even if the annotation's rectangle is wrong.
  const to = valueAt(annotation, HAS_MADE_LOOK) ? from : rectOf(annotation, 'Rect');
  const [sx, sy] = [widthOf(to) / widthOf(from), heightOf(to) / heightOf(from)];
  if (!Number.isFinite(sx * sy)) return undefined;
  const fit: Matrix = [sx, 0, 0, sy, to.minX - from.minX * sx, to.minY - from.minY * sy];
  const turn = flags & STAYS_UPRIGHT ? upright(to, page) : IDENTITY;
  return { form, matrix: chain(fit, turn), rect: mapRect(turn, to) };
}

/** A copy of an annotation's form that looks the same as a part of the page's content. */
export function asContent(annotation: PDFDict, { form, matrix }: Appearance): Placed {
  const { context } = annotation;
  const copy = context.lookup(form, PDFStream).clone();
  // As a group of its own, a highlight would cover the print that it should tint.
  update(copy.dict, { Subtype: PDFName.of('Form'), Group: undefined });
  const [OC] = itemsAt(annotation, 'OC');
  if (OC) update(copy.dict, { OC });
  return { form: context.register(copy), matrix };
}

/** The annotation draws nothing from now on, and keeps its comment, its replies and where it leads. */
export function blank(annotation: PDFDict): void {
  const { context } = annotation;
  const N = context.register(context.stream('', { Subtype: 'Form', BBox: [0, 0, 1, 1] }));
  // Some viewers make a highlight's look afresh, from its colour and opacity.
  update(annotation, { AP: context.obj({ N }), CA: PDFNumber.of(0) });
  remove(annotation, 'AS', HAS_MADE_LOOK);
  // Viewers draw a link's border whatever its appearance says.
  if (isNamed(annotation, 'Subtype', 'Link'))
    update(annotation, { Border: context.obj([0, 0, 0]), BS: undefined });
}

/** Leaves it to each viewer again to make the looks that the page's annotations came without. */
export function dropMadeLooks(page: PDFDict): void {
  for (const item of itemsAt(page, 'Annots')) {
    const annotation = asDict(page.context.lookup(item));
    if (valueAt(annotation, HAS_MADE_LOOK)) remove(annotation, 'AP', HAS_MADE_LOOK);
  }
}
