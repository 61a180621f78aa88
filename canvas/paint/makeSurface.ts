import { Skia, type SkSurface } from '@shopify/react-native-skia';

/** A surface that is painted by the CPU, or null if there is no memory for it. */
export const makeSurface = (width: number, height: number): SkSurface | null =>
  Skia.Surface.Make(width, height);
