import type { DrawOp } from '../drawing/ops';
import type { Matrix } from '../geometry/matrix';
import type { Rect } from '../geometry/rect';
import type { Id } from '../model/ids';
import type { Page } from '../model/page';
import { BANDS, type Band, type ReferenceType, type Sweep } from './kind';
import { kindOf, type CanvasObject } from './registry';

export const bandOf = (object: CanvasObject): Band => kindOf(object).band(object);

export const boundsOf = (object: CanvasObject): Rect => kindOf(object).bounds(object);

export const touches = (object: CanvasObject, sweep: Sweep): boolean => kindOf(object).touches(object, sweep);

export const drawingOf = (object: CanvasObject, page: Page): readonly DrawOp[] =>
  kindOf(object).draw(object, page);

export const textOf = (object: CanvasObject): string => kindOf(object).text?.(object) ?? '';

export const transformObject = <Item extends CanvasObject>(object: Item, matrix: Matrix): Item =>
  kindOf<Item>(object).transform(object, matrix);

export function mapReferences(object: CanvasObject, map: (type: ReferenceType, id: Id) => Id): CanvasObject {
  const payload = kindOf(object).mapReferences?.(object.payload, map);
  return payload ? ({ ...object, payload } as CanvasObject) : object;
}

export function referencesOf(object: CanvasObject): { type: ReferenceType; id: Id }[] {
  const references: { type: ReferenceType; id: Id }[] = [];
  mapReferences(object, (type, id) => {
    references.push({ type, id });
    return id;
  });
  return references;
}

/** From the bottom up. Ties fall to the id, so that every copy of a page stacks alike. */
export const byStackOrder = (a: CanvasObject, b: CanvasObject): number =>
  BANDS.indexOf(bandOf(a)) - BANDS.indexOf(bandOf(b)) || a.z - b.z || (a.id < b.id ? -1 : 1);
