import { Skia } from '@shopify/react-native-skia';

import type { toSkPath as onPhone } from './toSkPath';

/** The web binding only flattens the commands again, and splitting them first would take a third of all painting. */
export const toSkPath: typeof onPhone = (path) =>
  Skia.Path.MakeFromCmds({ flat: () => path } as unknown as number[][]);
