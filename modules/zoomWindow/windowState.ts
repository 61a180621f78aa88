import { Watched } from '@/engine/events';
import type { ZoomWindow } from '@/engine/view/ZoomWindow';

export const isWindowOn = new Watched(false);
/** Set by the strip, for its frame on the page. */
export const openWindow = new Watched<ZoomWindow | undefined>(undefined);
