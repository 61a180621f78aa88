import type { Id } from './ids';

/** One imported face. Faces with the same `family` stand in for each other's bold and italic. */
export interface Font {
  readonly id: Id;
  readonly family: string;
  readonly assetId: Id;
  /** Which face of a collection file it is. */
  readonly faceIndex: number;
}
