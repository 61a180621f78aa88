import type { NotebookDocument } from '../document/NotebookDocument';
import type { Blend, DrawOp } from '../drawing/ops';
import type { Matrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import type { Id } from '../model/ids';
import type { Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';

export type Device = 'pen' | 'touch' | 'mouse';

/** One reading of a pointer, as the device gave it. Tools get `x` and `y` in points on the gesture's page. */
export interface Sample extends Point {
  /** From 0 to 1. Meaningless unless the device is a pen. */
  readonly pressure: number;
  /** Degrees from upright. */
  readonly tilt: number;
  /** Milliseconds on a steady clock. */
  readonly time: number;
  /** Shift is held, or a second finger is down for a tool that `constrains`. */
  readonly constrained: boolean;
}

/** A gesture stays with the page that it began on, whose objects are in memory, even if it strays off it. */
export interface Gesture {
  readonly page: Page;
  readonly device: Device;
}

/** A small state machine. Every `down` is followed by exactly one `up` or `cancel`. */
export interface Tool {
  down(sample: Sample, gesture: Gesture): void;
  move(samples: readonly Sample[]): void;
  up(sample: Sample): void;
  /** Leaves the page as it was before `down`. */
  cancel(): void;
  /** A pen or mouse is over a page without touching it, or has left. */
  hover?(at?: { sample: Sample; page: Page }): void;
  /** True while a second finger should constrain the drag instead of starting a pan. */
  constrains?(): boolean;
  /** A part of a page where the tool takes any pointer: a finger that would scroll too, and past the page's edge. */
  grip?(): { readonly pageId: Id; holds(point: Point): boolean } | undefined;
}

export interface SketchStyle {
  /** `highlight` lies under the page's ink, and `top` (the default) over everything. */
  readonly layer?: 'highlight' | 'top';
  /** Applied to the sketch as a whole, so that overlapping ops make one even tint. */
  readonly opacity?: number;
  readonly blend?: Blend;
}

/** A passing drawing over one page. An update costs only the area of what it changes. */
export interface Sketch {
  /** `tail` replaces the last tail. `settled` is painted once, under the tail, and stays. */
  update(tail: readonly DrawOp[], settled?: readonly DrawOp[]): void;
  /** Takes the sketch away as soon as the page shows every edit made so far. */
  dismiss(): void;
}

/** Objects taken off their page into one picture that moves without repainting. */
export interface Lifted {
  /** In the coordinates of the page that they came from. */
  place(matrix: Matrix): void;
  /** Shows the page's own objects again, and then takes the picture away. */
  drop(): void;
}

/** What a tool may ask of the view that it works in. */
export interface ToolHost {
  readonly document: NotebookDocument;
  /** Screen pixels a point. Divide by it for things of a fixed size on screen. */
  zoom(): number;
  sketch(pageId: Id, style?: SketchStyle): Sketch;
  /** Leaves objects out of the page's picture until the result is called. */
  hide(pageId: Id, ids: readonly Id[]): () => void;
  lift(pageId: Id, objects: readonly CanvasObject[]): Lifted;
  /** The page in memory nearest to a point given on `pageId`, and that point on it. */
  locate(pageId: Id, point: Point): { page: Page; point: Point };
  /** A light haptic tick. */
  tick(): void;
}
