import type { HardwareKeys } from './types';

/** React Native reports key presses only inside a text field. */
export const hardwareKeys: HardwareKeys = { areReported: false, listen: () => () => {} };
