import type { z } from 'zod';

import type { DrawOp } from '../drawing/ops';
import type { Matrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import type { Rect } from '../geometry/rect';
import type { Dash, PenStyle } from '../ink/inkStyle';
import type { StrokePayload } from '../ink/strokePayload';
import type { Id } from '../model/ids';
import type { Frame, PlacedObject } from '../model/object';
import type { Page } from '../model/page';

/** From the bottom up. `z` orders objects within a band, never across bands. */
export const BANDS = ['picture', 'highlight', 'motion', 'ink'] as const;
export type Band = (typeof BANDS)[number];

/** The area that a disc covers on its way between two points. A tap has both the same. */
export interface Sweep {
  readonly from: Point;
  readonly to: Point;
  readonly radius: number;
}

export type ReferenceType = 'asset' | 'font' | 'page';

export interface Restyle {
  readonly color?: string;
  readonly width?: number;
  readonly style?: PenStyle;
  readonly dash?: Dash;
  /** `null` takes the fill away. */
  readonly fill?: string | null;
}

/** An object without its identity and place in the stack. */
export type Body<Payload> = Frame & { readonly payload: Payload };

/** All that the app knows about one kind of object. */
export interface ObjectKind<Item extends PlacedObject<string, unknown>> {
  /** Reads and checks the payload as the notebook file has it. */
  readonly schema: z.ZodType<Item['payload']>;
  /** The payload as the notebook file has it, where that differs from the one in memory. */
  toJson?(payload: Item['payload']): unknown;
  /** Brings an object that was read from a file into the form that the app keeps. */
  normalize?(object: Item): Item;
  /** A compact form for the database, for kinds that come in thousands. Others are stored as JSON. */
  readonly packing?: {
    pack(body: Body<Item['payload']>): Uint8Array;
    unpack(bytes: Uint8Array): Body<Item['payload']>;
  };
  band(object: Item): Band;
  /** Holds every pixel that the object draws. */
  bounds(object: Item): Rect;
  touches(object: Item, sweep: Sweep): boolean;
  transform(object: Item, matrix: Matrix): Item;
  /** The object with whatever part of the change applies to its kind. */
  restyle?(object: Item, change: Restyle): Item;
  /** Points along what the object draws, for the lasso. Its frame's corners and centre unless given. */
  landmarks?(object: Item): Point[];
  /** Only kinds with this can be erased. A partial erase cuts these strokes; with none, the object goes whole. */
  readonly asStrokes?: (object: Item) => readonly Body<StrokePayload>[];
  draw(object: Item, page: Page): readonly DrawOp[];
  /** A cheaper drawing that looks the same at `scale` pixels a point, if there is one. For previews. */
  drawSmall?(object: Item, page: Page, scale: number): readonly DrawOp[] | undefined;
  /** The payload with every id that it names passed through `map`. Serves both to list and to replace them. */
  mapReferences?(payload: Item['payload'], map: (type: ReferenceType, id: Id) => Id): Item['payload'];
  /** What search finds it by, and a screen reader says. */
  text?(object: Item): string;
}
