import type { EditorFeature } from '@/modules/notebook';

import { WindowFrame } from './WindowFrame';
import { isWindowOn } from './windowState';
import { ZoomDock } from './ZoomDock';

const glyph = { path: 'M3 17h18v4H3zM15 7a4.5 4.5 0 1 1-9 0 4.5 4.5 0 0 1 9 0M14 10l3.5 3.5' };

export const zoomWindowFeature: EditorFeature = {
  toolbar: [{ id: 'zoomWindow', glyph, label: 'zoomWindow.title', isOn: isWindowOn }],
  Overlay: WindowFrame,
  Dock: ZoomDock,
};
