import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Must resolve before any module that imports Skia is run. */
export const loadSkia = (): Promise<void> =>
  LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
