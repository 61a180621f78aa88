import { Watched } from '@/engine/events';
import type { Ruler } from '@/engine/ruler/Ruler';
import type { PenOptions } from '@/engine/tools/PenTool';

export const isRulerOn = new Watched(false);
export const rulerInView = new Watched<Ruler | undefined>(undefined);

/** Leads a pen along the ruler, whenever that is out. */
export const guideAlongRuler: PenOptions['guide'] = (start, page, inkWidth) =>
  rulerInView.get()?.guide(start, page, inkWidth);
