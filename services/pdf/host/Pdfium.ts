import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import type { Rect } from '@/engine/geometry/rect';

/** PDFium's C functions, with the means to pass them memory. */
export class Pdfium {
  private constructor(readonly api: WrappedPdfiumModule) {}

  static async start(wasm: Uint8Array): Promise<Pdfium> {
    const api = await init({ wasmBinary: wasm.slice().buffer, locateFile: (name: string) => name });
    api.PDFiumExt_Init();
    return new Pdfium(api);
  }

  /** Replaced whenever the memory grows, so never keep it across a call. */
  get heap(): Uint8Array {
    return (this.api.pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;
  }

  allocate(size: number): number {
    const pointer = this.api.pdfium.wasmExports.malloc(size || 1);
    if (!pointer) throw new Error('There is not enough memory for this PDF');
    return pointer;
  }

  free(pointer: number): void {
    this.api.pdfium.wasmExports.free(pointer);
  }

  withMemory<Result>(size: number, work: (pointer: number) => Result): Result {
    const pointer = this.allocate(size);
    try {
      return work(pointer);
    } finally {
      this.free(pointer);
    }
  }

  /** The floats that `write` puts at the pointer, or nothing if it fails. */
  floats(count: number, write: (pointer: number) => boolean): number[] | undefined {
    return this.withMemory(count * 4, (pointer) =>
      write(pointer) ? [...new Float32Array(this.heap.buffer, pointer, count)] : undefined,
    );
  }

  rect(write: (pointer: number) => boolean): Rect | undefined {
    const sides = this.floats(4, write);
    if (!sides) return undefined;
    const [left, top, right, bottom] = sides;
    return {
      minX: Math.min(left, right),
      minY: Math.min(top, bottom),
      maxX: Math.max(left, right),
      maxY: Math.max(top, bottom),
    };
  }

  /** For the calls that first give the size of their text, and then fill a buffer of that size. */
  text(encoding: 'utf-8' | 'utf-16le', write: (pointer: number, size: number) => number): string {
    const size = write(0, 0);
    return this.withMemory(size, (pointer) => {
      write(pointer, size);
      return new TextDecoder(encoding).decode(this.heap.slice(pointer, pointer + size)).replace(/\0+$/, '');
    });
  }
}
