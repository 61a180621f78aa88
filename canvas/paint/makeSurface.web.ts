import { HeapSurface } from './HeapSurface';
import type { makeSurface as onPhone } from './makeSurface';

export const makeSurface: typeof onPhone = HeapSurface.make;
