import { LINK_MIN_SIDE, LINK_TAP_SLOP } from '@/constants/links';
import { OVER_CONTENT } from '@/constants/theme';

import { rectPath } from '../drawing/path';
import { distance, type Point } from '../geometry/point';
import {
  boundsOfPoints,
  centerOf,
  heightOf,
  intersection,
  rectAt,
  widthOf,
  type Rect,
} from '../geometry/rect';
import { pageRect, type Page } from '../model/page';
import type { LinkObject } from '../objects/link';
import type { Gesture, Sample, Sketch, Tool, ToolHost } from '../tools/tool';
import { linkAt } from './linkAreas';

/** What the user marked: a link to change, an area to make a link of, or a point for a link with a label. */
export type LinkPlace = { readonly page: Page } & (
  { readonly link: LinkObject } | { readonly area: Rect } | { readonly point: Point }
);

function areaBetween(from: Point, to: Point): Rect {
  const box = boundsOfPoints([from, to]);
  const { x, y } = centerOf(box);
  const [w, h] = [widthOf(box), heightOf(box)].map((side) => Math.max(side, LINK_MIN_SIDE));
  return rectAt(x - w / 2, y - h / 2, w, h);
}

/** Marks a place. The page changes only once the user has said where the link leads. */
export class LinkTool implements Tool {
  private drag?: { readonly page: Page; readonly start: Point; readonly sketch: Sketch };

  constructor(
    private readonly host: ToolHost,
    private readonly onPlace: (place: LinkPlace) => void,
  ) {}

  down({ x, y }: Sample, { page }: Gesture): void {
    this.drag = { page, start: { x, y }, sketch: this.host.sketch(page.id) };
  }

  move(samples: readonly Sample[]): void {
    if (!this.drag) return;
    const path = rectPath(areaBetween(this.drag.start, samples[samples.length - 1]));
    this.drag.sketch.update([
      { type: 'line', path, color: OVER_CONTENT.accent, width: 1.5 / this.host.zoom() },
    ]);
  }

  up(sample: Sample): void {
    if (!this.drag) return;
    const { page, start } = this.drag;
    this.cancel();
    const slop = LINK_TAP_SLOP / this.host.zoom();
    if (distance(start, sample) > slop) {
      const area = intersection(areaBetween(start, sample), pageRect(page));
      if (area) this.onPlace({ page, area });
      return;
    }
    const content = this.host.document.content(page.id);
    const link = content && linkAt(content, start, slop);
    this.onPlace(link ? { page, link } : { page, point: start });
  }

  cancel(): void {
    this.drag?.sketch.dismiss();
    this.drag = undefined;
  }
}
