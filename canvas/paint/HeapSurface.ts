import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { MallocObj, Surface } from 'canvaskit-wasm';

import { heightOf, widthOf, type Rect } from '@/engine/geometry/rect';

import { copyStraight } from './straightAlpha';

/** Shared, since a new megabyte for each tile soon brings on a full garbage collection. */
let scratch = new Int32Array(0);

/** The web's surface. The binding's own is not premultiplied, which keeps Skia off its fast blitters. */
export class HeapSurface extends JsiSkSurface {
  private constructor(
    surface: Surface,
    private readonly memory: MallocObj,
  ) {
    super(CanvasKit, surface);
  }

  static make(width: number, height: number): HeapSurface | null {
    const memory = CanvasKit.Malloc(Int32Array, width * height);
    const { ColorType, AlphaType, ColorSpace } = CanvasKit;
    const format = {
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
      colorSpace: ColorSpace.SRGB,
    };
    const surface = CanvasKit.MakeRasterDirectSurface({ width, height, ...format }, memory, 4 * width);
    if (surface) return new HeapSurface(surface, memory);
    CanvasKit.Free(memory);
    return null;
  }

  copyTo(context: CanvasImageData, area: Rect): void {
    const [width, height] = [widthOf(area), heightOf(area)];
    if (scratch.length < width * height) scratch = new Int32Array(width * height);
    copyStraight(this.memory.toTypedArray() as Int32Array, this.width(), area, scratch);
    const bytes = new Uint8ClampedArray(scratch.buffer, 0, 4 * width * height);
    context.putImageData(new ImageData(bytes, width), area.minX, area.minY);
  }

  override dispose(): void {
    this.ref.delete();
    CanvasKit.Free(this.memory);
  }
}
