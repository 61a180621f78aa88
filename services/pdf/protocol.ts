import type { ComponentType } from 'react';

import type { FillOp, LineOp } from '@/engine/drawing/ops';
import type { Matrix } from '@/engine/geometry/matrix';
import type { Point } from '@/engine/geometry/point';
import type { Rect } from '@/engine/geometry/rect';
import type { Size } from '@/engine/pdf/pageSpace';
import type { PageText } from '@/engine/pdf/pageText';

import type { Chunks } from '../files/types';

/** Every call names its file in full, so a host that was restarted just opens it again. */
export interface PdfFile {
  readonly uri: string;
  readonly password?: string;
}

/** A PDF page, and the size in points at which the notebook shows it. */
export interface ShownPage extends Size {
  /** From 1. */
  readonly pageNo: number;
}

/** The messages of errors that callers tell apart. */
export const PDF_FAULTS = ['password', 'notPdf', 'damaged', 'unsupportedProtection', 'stopped'] as const;
export type PdfFault = (typeof PDF_FAULTS)[number];

export interface Destination {
  readonly pageNo: number;
  /** In the PDF's own coordinates. */
  readonly point?: Point;
}

export type PdfLink = { readonly url: string } | { readonly destination?: Destination };

export interface OutlineItem {
  readonly title: string;
  readonly depth: number;
  readonly link: PdfLink;
}

export type CjkScript = 'japanese' | 'korean' | 'chinese';

/** RGBA bytes, or a PNG in base64 where messages are text. */
export type Pixels = Uint8Array | string;

export type Rendering = { readonly pixels: Pixels } | { readonly needsFont: CjkScript };

/** Text in one face and direction, placed by the screen's layout. */
export interface WordOp {
  readonly type: 'word';
  readonly text: string;
  /** As given to `addExportFont`. */
  readonly fontKey: string;
  readonly size: number;
  readonly color: string;
  /** The left end of the baseline. */
  readonly origin: Point;
  readonly width: number;
  readonly rtl: boolean;
  readonly fakeBold: boolean;
  readonly fakeItalic: boolean;
}

/** Drawing ops with their text laid out and their assets turned into addresses. */
export type ExportOp =
  | FillOp
  | LineOp
  | WordOp
  | { readonly type: 'image'; readonly uri: string; readonly rect: Rect }
  | { readonly type: 'group'; readonly matrix: Matrix; readonly ops: readonly ExportOp[] };

export interface ExportPlan {
  readonly title: string;
  readonly source?: PdfFile;
  /** A page with a `pageNo` is that page of the source. */
  readonly pages: readonly (Size & { readonly pageNo?: number; readonly mayHaveMarks: boolean })[];
}

export interface ExportLink {
  readonly rect: Rect;
  /** An address, or the index of a page in the plan. */
  readonly target: string | number;
}

export interface PageMarks {
  readonly ops: readonly ExportOp[];
  readonly links: readonly ExportLink[];
}

export interface PdfCalls {
  /** Does nothing but have the host start, as any call would. */
  start(): Promise<void>;
  /** Frees the memory of a file that will not be named again. */
  close(file: PdfFile): Promise<void>;
  pageCount(file: PdfFile): Promise<number>;
  pageSizes(file: PdfFile, firstPageNo: number, count: number): Promise<Size[]>;
  /** `page` and `area` are in whole pixels. */
  render(file: PdfFile, page: ShownPage, area: Rect): Promise<Rendering>;
  addFont(script: CjkScript, uri: string): Promise<void>;
  plainText(file: PdfFile, pageNo: number): Promise<string>;
  placedText(file: PdfFile, page: ShownPage): Promise<PageText>;
  linkAt(file: PdfFile, page: ShownPage, point: Point): Promise<PdfLink | null>;
  outline(file: PdfFile): Promise<OutlineItem[]>;
  /** Where a destination's point lies on the page as it is shown. */
  locate(file: PdfFile, page: ShownPage, point: Point): Promise<Point>;
  beginExport(exportId: string, plan: ExportPlan): Promise<void>;
  addExportFont(exportId: string, fontKey: string, font: Uint8Array): Promise<void>;
  markPage(exportId: string, index: number, marks: PageMarks): Promise<void>;
  /** Gives the finished file's length. */
  finishExport(exportId: string): Promise<number>;
  readExport(exportId: string, start: number, end: number): Promise<Uint8Array>;
  endExport(exportId: string): Promise<void>;
}

export interface PdfRequest {
  readonly id: number;
  /** Where PDFium's WebAssembly lies. */
  readonly wasmUri: string;
  readonly method: keyof PdfCalls;
  readonly args: readonly unknown[];
}

export interface PdfReply {
  readonly id: number;
  readonly result?: unknown;
  readonly error?: string;
}

/** Starts the host, and gives the way to send to it. `onStopped` means that what was sent will get no reply. */
export type Connect = (
  onReply: (reply: PdfReply) => void,
  onStopped: () => void,
) => (request: PdfRequest) => void;

/** The system's own PDF viewer and printing, which only phones have. */
export interface DeviceViewer {
  readonly View: ComponentType<{ readonly file: PdfFile; readonly onError: (error: unknown) => void }>;
  /** Puts a file where the viewer can read it, in place of the last one. */
  stage(chunks: Chunks): Promise<string>;
  print(uri: string): Promise<void>;
}
