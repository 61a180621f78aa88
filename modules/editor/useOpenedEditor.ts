import { useEffect, useState } from 'react';

import { Stage } from '@/canvas/Stage';
import { messageOf } from '@/components/notices';
import type { Id } from '@/engine/model/ids';
import { useSignal } from '@/hooks/useWatched';
import { acquireNotebook, notebookReplaced, type Editor } from '@/modules/notebook';
import { readLastView } from '@/services/storage/lastView';

interface Opening {
  readonly editor?: Editor;
  readonly failure?: string;
}

/** Opens the notebook where it was left, and again whenever its stored copy is replaced. */
export function useOpenedEditor(notebookId: Id): Opening {
  const [opening, setOpening] = useState<Opening>({});
  const [replacements, setReplacements] = useState(0);
  useSignal(notebookReplaced, (id) => id === notebookId && setReplacements(replacements + 1));

  useEffect(() => {
    let wanted = true;
    const { opening: notebook, release } = acquireNotebook(notebookId);
    Promise.all([notebook, readLastView(notebookId)]).then(
      ([open, view]) => wanted && setOpening({ editor: { ...open, stage: new Stage(open.document, view) } }),
      (error: unknown) => wanted && setOpening({ failure: messageOf(error) }),
    );
    return () => {
      wanted = false;
      setOpening({});
      release();
    };
  }, [notebookId, replacements]);
  return opening;
}
