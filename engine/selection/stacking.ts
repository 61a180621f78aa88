import { overlaps } from '../geometry/rect';
import { BANDS } from '../objects/kind';
import { bandOf, boundsOf } from '../objects/operations';
import type { CanvasObject } from '../objects/registry';
import { revise } from './edits';
import type { Selection } from './Selection';

export const RESTACKINGS = ['front', 'forward', 'backward', 'back'] as const;
type Restacking = (typeof RESTACKINGS)[number];

/** Only the moved objects get a new `z`, from the gap past the object that they pass, so locked ones need none. */
function restack(band: CanvasObject[], moving: ReadonlySet<CanvasObject>, how: Restacking): CanvasObject[] {
  const sign = how === 'front' || how === 'forward' ? 1 : -1;
  const stack = sign > 0 ? band : [...band].reverse();
  const movers = stack.filter((object) => moving.has(object));
  if (!movers.length) return [];
  const ahead = stack.slice(stack.indexOf(movers[0])).filter((object) => !moving.has(object));
  const areas = movers.map(boundsOf);
  const meets = (object: CanvasObject): boolean => {
    const bounds = boundsOf(object);
    return areas.some((area) => overlaps(area, bounds));
  };
  const passed = how === 'front' || how === 'back' ? ahead.at(-1) : ahead.find(meets);
  if (!passed) return [];

  const passing = movers.filter(({ z }) => z * sign <= passed.z * sign);
  const next = stack.find(({ z }) => z * sign > passed.z * sign);
  const gap = next ? (next.z - passed.z) / (passing.length + 1) : sign;
  return passing.map((object, at) => ({ ...object, z: passed.z + gap * (at + 1) }));
}

/** A step forward or backward passes the nearest object that the selection overlaps. */
export const restackSelection = (selection: Selection, how: Restacking): void =>
  revise(selection, ({ page, free }) => {
    const all = selection.document.content(page.id)?.all() ?? [];
    const moving = new Set(free);
    const inBand = BANDS.map((band) => all.filter((object) => bandOf(object) === band));
    return inBand.flatMap((objects) => restack(objects, moving, how));
  });
