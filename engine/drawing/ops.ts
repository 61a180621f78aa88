import type { Matrix } from '../geometry/matrix';
import type { Rect } from '../geometry/rect';
import type { Id } from '../model/ids';
import type { TextOp } from '../text/textOp';
import type { Path } from './path';

export type Blend = 'normal' | 'multiply' | 'screen';

interface Inked {
  readonly path: Path;
  readonly color: string;
  readonly opacity?: number;
  readonly blend?: Blend;
}

export interface FillOp extends Inked {
  readonly type: 'fill';
}

/** Joins are always round. */
export interface LineOp extends Inked {
  readonly type: 'line';
  readonly width: number;
  /** Round unless given. */
  readonly cap?: 'round' | 'butt';
  /** Alternating lengths of ink and gap. */
  readonly dash?: readonly number[];
}

export interface ImageOp {
  readonly type: 'image';
  readonly assetId: Id;
  readonly rect: Rect;
}

/** A page of the notebook's PDF, filling `rect`. */
export interface PdfPageOp {
  readonly type: 'pdfPage';
  readonly assetId: Id;
  /** From 1. */
  readonly pageNo: number;
  readonly rect: Rect;
}

export interface GroupOp {
  readonly type: 'group';
  readonly matrix: Matrix;
  readonly ops: readonly DrawOp[];
}

/** What the screen and the PDF export both draw from, so that they cannot drift apart. Units are points. */
export type DrawOp = FillOp | LineOp | ImageOp | PdfPageOp | TextOp | GroupOp;
