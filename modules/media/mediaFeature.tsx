import type { EditorFeature } from '@/modules/notebook';

import { ClipOverlay } from './ClipOverlay';
import { ClipSheet } from './ClipSheet';

export const mediaFeature: EditorFeature = {
  toolbar: [
    {
      id: 'audio',
      glyph: 'mic',
      label: 'media.audio.tool',
      Sheet: (props) => <ClipSheet {...props} kind="audio" />,
    },
    {
      id: 'video',
      glyph: 'video',
      label: 'media.video.tool',
      Sheet: (props) => <ClipSheet {...props} kind="video" />,
    },
  ],
  Overlay: ClipOverlay,
};
