import type { EditorFeature } from '@/modules/notebook';

import { RulerOverlay } from './RulerOverlay';
import { isRulerOn } from './rulerState';

export { guideAlongRuler } from './rulerState';

const glyph = { path: 'M2.5 16.5l14-14 5 5-14 14zM6 13l2 2M9.5 9.5l2 2M13 6l2 2' };

export const rulerFeature: EditorFeature = {
  toolbar: [{ id: 'ruler', glyph, label: 'ruler.title', isOn: isRulerOn }],
  Overlay: RulerOverlay,
};
