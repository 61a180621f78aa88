import RBush from 'rbush';

import { boundsOfPoints, inflate, type Rect } from '../geometry/rect';
import type { Id } from '../model/ids';
import { BANDS, type Sweep } from '../objects/kind';
import { bandOf, boundsOf, byStackOrder, touches } from '../objects/operations';
import type { CanvasObject } from '../objects/registry';

interface Entry extends Rect {
  readonly object: CanvasObject;
  readonly band: number;
}

function entryOf(object: CanvasObject): Entry {
  const { minX, minY, maxX, maxY } = boundsOf(object);
  return { minX, minY, maxX, maxY, object, band: BANDS.indexOf(bandOf(object)) };
}

const stacked = (entries: Entry[]): CanvasObject[] =>
  entries
    .sort((a, b) => a.band - b.band || a.object.z - b.object.z || byStackOrder(a.object, b.object))
    .map(({ object }) => object);

/** The objects of one page, with a spatial index. Every list is in stack order, from the bottom up. */
export class PageContent {
  private readonly entries = new Map<Id, Entry>();
  private readonly index = new RBush<Entry>();
  private highestZ = 0;

  constructor(objects: readonly CanvasObject[] = []) {
    this.index.load(objects.map((object) => this.remember(object)));
  }

  /** The `z` that puts a new object above all others. */
  get nextZ(): number {
    return this.highestZ + 1;
  }

  get(id: Id): CanvasObject | undefined {
    return this.entries.get(id)?.object;
  }

  all(): CanvasObject[] {
    return stacked([...this.entries.values()]);
  }

  /** Far cheaper than filtering `all`, which sorts a whole page of ink first. */
  where<Item extends CanvasObject>(matches: (object: CanvasObject) => object is Item): Item[] {
    return stacked([...this.entries.values()].filter(({ object }) => matches(object))) as Item[];
  }

  within(rect: Rect, matches?: (object: CanvasObject) => boolean): CanvasObject[] {
    const found = this.index.search(rect);
    return stacked(matches ? found.filter(({ object }) => matches(object)) : found);
  }

  touchedBy(sweep: Sweep): CanvasObject[] {
    const reach = inflate(boundsOfPoints([sweep.from, sweep.to]), sweep.radius);
    return stacked(this.index.search(reach).filter(({ object }) => touches(object, sweep)));
  }

  /** For `NotebookDocument` alone; everything else changes a page through an edit. */
  put(object: CanvasObject): void {
    this.delete(object.id);
    this.index.insert(this.remember(object));
  }

  delete(id: Id): void {
    const entry = this.entries.get(id);
    if (!entry) return;
    this.entries.delete(id);
    this.index.remove(entry);
  }

  private remember(object: CanvasObject): Entry {
    const entry = entryOf(object);
    this.entries.set(object.id, entry);
    this.highestZ = Math.max(this.highestZ, object.z);
    return entry;
  }
}
