import type { EditorFeature } from '@/modules/notebook';

import { SessionBar } from './SessionBar';
import { SessionSheet } from './SessionSheet';
import { useEditorSession } from './useEditorSession';

export { JoinButton, JoinScreen } from './JoinScreen';
export { SessionResumer } from './SessionResumer';
export { sessionSlice } from './sessionSlice';

const useIsShared = (): boolean => !!useEditorSession();
const useIsPrivate = (): boolean => !useEditorSession();

export const sessionFeature: EditorFeature = {
  menu: [
    {
      id: 'startSession',
      glyph: 'users',
      label: 'session.start',
      Sheet: SessionSheet,
      useIsShown: useIsPrivate,
    },
    { id: 'session', glyph: 'users', label: 'session.title', Sheet: SessionSheet, useIsShown: useIsShared },
  ],
  Dock: SessionBar,
};
