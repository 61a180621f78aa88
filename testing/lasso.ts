import { centerOf } from '@/engine/geometry/rect';
import { extentOfAll } from '@/engine/selection/extent';
import { gripsOf } from '@/engine/selection/grips';
import { Selection } from '@/engine/selection/Selection';
import { LassoTool } from '@/engine/tools/LassoTool';
import { PageLayout } from '@/engine/view/PageLayout';

import { aSample, aToolHost } from './documents';

/** Takes a tool through `[x, y]` points in one gesture. */
export function dragTool(tool, page, points, { end = 'up', ...fields } = {}) {
  const samples = points.map(([x, y], at) => aSample(x, y, { time: at * 16, ...fields }));
  tool.down(samples[0], { page, device: 'pen' });
  for (const sample of samples.slice(1)) tool.move([sample]);
  tool[end](samples.at(-1));
}

/** A lasso on a host whose pages lie in a column, as they do on a stage. */
export function aLasso(document, options = {}) {
  const lifts = [];
  const host = {
    ...aToolHost(document),
    lift(pageId, objects) {
      const lifted = { objects, dropped: false, place() {}, drop: () => void (lifted.dropped = true) };
      lifts.push(lifted);
      return lifted;
    },
    locate(pageId, { x, y }) {
      const layout = new PageLayout(document.pages.get());
      const from = layout.slotOf(pageId).rect;
      const { page, rect } = layout.nearest(from.minY + y);
      return { page, point: { x: x + from.minX - rect.minX, y: y + from.minY - rect.minY } };
    },
  };
  const selection = new Selection(document);
  const tool = new LassoTool(host, selection, { outline: 'loop', ignored: [], snaps: false, ...options });
  const dragFrom = ({ x, y }, dx, dy, fields) => {
    const points = [
      [x, y],
      [x + 20, y + 20],
      [x + dx, y + dy],
    ];
    dragTool(tool, selection.current.get().page, points, fields);
  };
  return {
    host,
    lifts,
    selection,
    tool,
    selected: () => selection.current.get()?.objects ?? [],
    handles: () => gripsOf(selection.current.get(), 1).handles,
    dragFrom,
    dragBy: (dx, dy, fields) =>
      dragFrom(centerOf(extentOfAll(selection.current.get().objects)), dx, dy, fields),
  };
}
