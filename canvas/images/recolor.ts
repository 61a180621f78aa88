import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import type { SkImage, SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';

import { rectAt } from '@/engine/geometry/rect';
import { toneMatrix, type ImageEdit, type Keying } from '@/engine/images/imageEdit';
import { MOST_KEYS } from '@/engine/images/keyColors';

import { Raster } from '../paint/Raster';
import { schedulePaint, type Steps } from '../paint/scheduler';
import { sizeOf } from './pixels';

/** About this many pixels are filtered between pauses. */
const BAND_PIXELS = 32_768;

const KEY_OUT = `
uniform shader image;
uniform float3 keys[${MOST_KEYS}];
uniform float tolerance;

half4 main(float2 at) {
  half4 color = image.eval(at);
  float3 plain = color.rgb / max(color.a, 0.001);
  float nearest = 2;
  for (int key = 0; key < ${MOST_KEYS}; key++) nearest = min(nearest, distance(plain, keys[key]));
  // A short ramp keeps the cut's edge smooth.
  return color * half(smoothstep(tolerance, tolerance * 1.25 + 0.01, nearest / sqrt(3.0)));
}`;

let keyOut: SkRuntimeEffect | null | undefined;

function keyed(image: SkShader, { keys, tolerance }: Keying): SkShader {
  keyOut ??= Skia.RuntimeEffect.Make(KEY_OUT);
  if (!keyOut) throw new Error('The background filter could not be built');
  const uniforms = Array.from({ length: MOST_KEYS }, (_, at) => keys[at % keys.length]).flat();
  return keyOut.makeShaderWithChildren([...uniforms, tolerance], [image]);
}

/** Applies an edit's background removal and tones, and lends the result to `read`, which must not keep it. */
export function recolor<Result>(
  image: SkImage,
  edit: ImageEdit,
  read: (result: SkImage) => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function* filter(): Steps {
      const made: { dispose(): void }[] = [];
      const own = <Item extends { dispose(): void }>(item: Item): Item => {
        made.push(item);
        return item;
      };
      try {
        const { width, height } = sizeOf(image);
        const { canvas, surface } = own(new Raster(rectAt(0, 0, width, height), 1));
        const plain = own(
          image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
        );
        const paint = own(Skia.Paint());
        paint.setShader(edit.keying?.keys.length ? own(keyed(plain, edit.keying)) : plain);
        paint.setColorFilter(own(Skia.ColorFilter.MakeMatrix(toneMatrix(edit))));
        const rows = Math.ceil(BAND_PIXELS / width);
        for (let y = 0; y < height; y += rows) {
          canvas.drawRect({ x: 0, y, width, height: rows }, paint);
          yield;
        }
        resolve(read(own(surface.makeImageSnapshot())));
      } catch (error) {
        reject(error);
      } finally {
        for (const item of made) item.dispose();
      }
    }
    schedulePaint({ priority: 0, steps: filter() });
  });
}
