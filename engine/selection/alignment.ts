import RBush from 'rbush';

import { LASSO_POINTS } from '@/constants/lasso';

import { translation } from '../geometry/matrix';
import { inflate, type Rect } from '../geometry/rect';
import { pageRect } from '../model/page';
import type { CanvasObject } from '../objects/registry';
import { revise } from './edits';
import { extentOf, extentOfAll } from './extent';
import type { Selection } from './Selection';

export const ALIGNMENTS = ['left', 'center', 'right', 'top', 'middle', 'bottom'] as const;
type Alignment = (typeof ALIGNMENTS)[number];

const EDGES: Record<Alignment, { isAcross: boolean; of(rect: Rect): number }> = {
  left: { isAcross: true, of: ({ minX }) => minX },
  center: { isAcross: true, of: ({ minX, maxX }) => (minX + maxX) / 2 },
  right: { isAcross: true, of: ({ maxX }) => maxX },
  top: { isAcross: false, of: ({ minY }) => minY },
  middle: { isAcross: false, of: ({ minY, maxY }) => (minY + maxY) / 2 },
  bottom: { isAcross: false, of: ({ maxY }) => maxY },
};

/** Strokes that lie together are one piece, since aligning each alone would pile the letters up. */
function piecesOf(objects: readonly CanvasObject[]): CanvasObject[][] {
  const { wordGap, lineGap } = LASSO_POINTS;
  const strokes = objects
    .filter(({ kind }) => kind === 'stroke')
    .map((object) => ({ ...extentOf(object), object }));
  const index = new RBush<(typeof strokes)[number]>().load(strokes);
  const loose = new Set(strokes);
  const pieces = objects.filter(({ kind }) => kind !== 'stroke').map((object) => [object]);
  for (const first of loose) {
    const piece = [first];
    loose.delete(first);
    for (const { minX, minY, maxX, maxY } of piece) {
      const near = { minX: minX - wordGap, maxX: maxX + wordGap, minY: minY - lineGap, maxY: maxY + lineGap };
      for (const neighbour of index.search(near)) if (loose.delete(neighbour)) piece.push(neighbour);
    }
    pieces.push(piece.map(({ object }) => object));
  }
  return pieces;
}

/** Lines the pieces up with the locked objects if there are any, else with each other, or a lone one with the page. */
export const alignSelection = (selection: Selection, alignment: Alignment): void =>
  revise(selection, ({ page, objects, free }) => {
    const edge = EDGES[alignment];
    const pieces = piecesOf(free);
    const locked = objects.filter((object) => object.locked);
    const reference = locked.length ? locked : pieces.length > 1 && free;
    const line = edge.of(
      reference ? extentOfAll(reference) : inflate(pageRect(page), -LASSO_POINTS.pageMargin),
    );
    return pieces.flatMap((piece) => {
      const by = line - edge.of(extentOfAll(piece));
      return by ? selection.place(piece, edge.isAcross ? translation(by, 0) : translation(0, by), page) : [];
    });
  });
