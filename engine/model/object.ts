import type { Id } from './ids';

/** An upright box, then turned by `rotation` degrees clockwise about its centre. */
export interface Frame {
  readonly x: number;
  readonly y: number;
  readonly w: number;
  readonly h: number;
  readonly rotation: number;
}

/** Objects are never changed in place: an edit puts a new one under the same id. */
export interface PlacedObject<Kind extends string, Payload> extends Frame {
  readonly id: Id;
  readonly pageId: Id;
  readonly kind: Kind;
  /** Orders objects within their band. */
  readonly z: number;
  readonly locked: boolean;
  readonly payload: Payload;
  readonly updatedAt: number;
  readonly authorId?: string;
}
