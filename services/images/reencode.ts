import { longestSide, pixelsWithin } from '@/engine/images/size';

import { manipulate } from './manipulate';
import type { Reencode } from './types';

export const reencode: Reencode = (uri, side, format) =>
  manipulate(uri, format, async (context) => {
    const whole = await context.renderAsync();
    if (longestSide(whole) > side) context.resize(pixelsWithin(whole, side));
    whole.release();
  });
