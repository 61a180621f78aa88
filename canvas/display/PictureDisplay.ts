import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';

import { IDENTITY, type Matrix } from '@/engine/geometry/matrix';
import type { Pose } from '@/engine/view/Camera';

import type { Raster } from '../paint/Raster';
import { BLEND_MODES, toSkMatrix } from '../paint/skiaValues';
import {
  LAYERS,
  type Bitmap,
  type Display,
  type Layer,
  type PageBox,
  type PageLook,
  type Plane,
  type PlaneStyle,
} from './display';

interface PlaneState extends PlaneStyle {
  readonly layer: Layer;
  readonly images: Map<Raster, SkImage>;
  matrix: Matrix;
  visible: boolean;
}

interface PageState {
  readonly planes: Set<PlaneState>;
  look?: PageLook;
  pose?: Pose;
}

function drawPlane(canvas: SkCanvas, { images, matrix, opacity = 1, blend = 'normal' }: PlaneState): void {
  const paint = Skia.Paint();
  // Antialiased edges would show as seams between neighbouring tiles.
  paint.setAntiAlias(false);
  paint.setAlphaf(opacity);
  paint.setBlendMode(BLEND_MODES[blend]);
  canvas.save();
  canvas.concat(toSkMatrix(matrix));
  for (const [{ pixels }, image] of images) {
    canvas.drawImageOptions(image, pixels.minX, pixels.minY, FilterMode.Linear, MipmapMode.None, paint);
  }
  canvas.restore();
  paint.dispose();
}

function drawPage(canvas: SkCanvas, { planes, look, pose }: PageState, floating: boolean): void {
  if (!look || !pose) return;
  canvas.save();
  canvas.concat(toSkMatrix([pose.zoom, 0, 0, pose.zoom, pose.x, pose.y]));
  if (!floating) {
    const paper = Skia.Paint();
    paper.setColor(Skia.Color(look.color));
    canvas.drawRect({ x: 0, y: 0, width: look.width, height: look.height }, paper);
    paper.dispose();
  }
  [...planes]
    .filter(({ visible, layer }) => visible && (layer === 'floating') === floating)
    .sort((a, b) => LAYERS.indexOf(a.layer) - LAYERS.indexOf(b.layer))
    .forEach((plane) => drawPlane(canvas, plane));
  canvas.restore();
}

/** Records the pages as one picture of immutable images, which the UI thread can draw while painting goes on. */
export class PictureDisplay implements Display {
  private readonly pages = new Set<PageState>();
  /** Kept, since Skia reports each new recorder to the garbage collector as 1 MB, and each pen sample needs one. */
  private readonly recorder = Skia.PictureRecorder();
  private recordingDue = false;

  constructor(private readonly present: (picture: SkPicture) => void) {}

  addPage(): PageBox {
    const page: PageState = { planes: new Set() };
    this.pages.add(page);
    return {
      describe: (look) => this.change(() => (page.look = look)),
      place: (pose) => this.change(() => (page.pose = pose)),
      addPlane: (layer, style) => this.addPlane(page, layer, style),
      remove: () => this.change(() => this.pages.delete(page)),
    };
  }

  private addPlane(page: PageState, layer: Layer, style?: PlaneStyle): Plane {
    const plane: PlaneState = { ...style, layer, images: new Map(), matrix: IDENTITY, visible: true };
    page.planes.add(plane);
    return {
      place: (matrix) => this.change(() => (plane.matrix = matrix)),
      setVisible: (visible) => this.change(() => (plane.visible = visible)),
      addBitmap: (raster) => this.addBitmap(plane, raster),
      remove: () => this.change(() => page.planes.delete(plane)),
    };
  }

  private addBitmap({ images }: PlaneState, raster: Raster): Bitmap {
    // A recorded picture holds its own reference to each image, so ours can go at once.
    const remove = (): void =>
      this.change(() => {
        images.get(raster)?.dispose();
        images.delete(raster);
      });
    return {
      refresh() {
        remove();
        images.set(raster, raster.surface.makeImageSnapshot());
      },
      remove,
    };
  }

  private change(apply: () => unknown): void {
    apply();
    if (this.recordingDue) return;
    this.recordingDue = true;
    queueMicrotask(() => {
      this.recordingDue = false;
      const canvas = this.recorder.beginRecording();
      for (const floating of [false, true]) this.pages.forEach((page) => drawPage(canvas, page, floating));
      this.present(this.recorder.finishRecordingAsPicture());
    });
  }
}
