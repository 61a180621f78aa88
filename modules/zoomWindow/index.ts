import type { EditorFeature } from '@/modules/notebook';

import { WindowFrame } from './WindowFrame';
import { isWindowOn } from './windowState';
import { ZoomDock } from './ZoomDock';

const glyph = { path: 'M3 14h18v7H3zM9 3h6v4H9zM9 7l-6 7M15 7l6 7' };

export const zoomWindowFeature: EditorFeature = {
  toolbar: [{ id: 'zoomWindow', glyph, label: 'zoomWindow.title', isOn: isWindowOn }],
  Overlay: WindowFrame,
  Dock: ZoomDock,
};
