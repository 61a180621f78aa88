import { clamp } from '../geometry/point';
import { heightOf, inflate, widthOf, type Rect } from '../geometry/rect';
import { pageRect, type Page } from '../model/page';

/** A template's measures on one page. Type and gaps are multiples of `unit`, which shrinks with the page. */
interface Regions {
  readonly unit: number;
  readonly header: Rect;
  readonly body: Rect;
}

export function regionsOf(page: Page): Regions {
  const side = Math.min(page.width, page.height);
  const unit = Math.min(clamp(side / 52, 8.5, 11.5), side / 30);
  const content = inflate(pageRect(page), -side * 0.05);
  const divide = content.minY + unit * 5;
  return { unit, header: { ...content, maxY: divide }, body: { ...content, minY: divide } };
}

function spans(start: number, length: number, weights: readonly number[], gap: number): [number, number][] {
  const share = (length - gap * (weights.length - 1)) / weights.reduce((sum, weight) => sum + weight, 0);
  let from = start;
  return weights.map((weight) => {
    const span: [number, number] = [from, from + weight * share];
    from = span[1] + gap;
    return span;
  });
}

export const equally = (count: number): number[] => Array<number>(count).fill(1);

export const columnsOf = (rect: Rect, weights: readonly number[], gap = 0): Rect[] =>
  spans(rect.minX, widthOf(rect), weights, gap).map(([minX, maxX]) => ({ ...rect, minX, maxX }));

export const rowsOf = (rect: Rect, weights: readonly number[], gap = 0): Rect[] =>
  spans(rect.minY, heightOf(rect), weights, gap).map(([minY, maxY]) => ({ ...rect, minY, maxY }));
