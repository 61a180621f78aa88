import type { EditorFeature } from '@/modules/notebook';

import { LinkController, LinkHint } from './LinkController';
import { LinkFollower } from './LinkFollower';

export const linksFeature: EditorFeature = {
  toolbar: [
    { id: 'link', glyph: 'link', label: 'links.tool', Controller: LinkController, QuickRow: LinkHint },
  ],
  Overlay: LinkFollower,
};
