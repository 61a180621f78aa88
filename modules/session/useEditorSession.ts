import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { currentSession, type LiveSession } from './LiveSession';

/** The session that shares the Editor's notebook, if there is one. */
export function useEditorSession(): LiveSession | undefined {
  const { id } = useWatched(useEditor().document.notebook);
  const session = useWatched(currentSession);
  return session?.membership.notebookId === id ? session : undefined;
}
