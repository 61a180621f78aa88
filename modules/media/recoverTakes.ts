import { notify } from '@/components/notices';
import type { Unsubscribe } from '@/engine/events';
import { RefusedFile } from '@/engine/media/fileTypes';
import { reportAddFailure } from '@/modules/files';
import type { Editor } from '@/modules/notebook';
import { i18n } from '@/services/i18n';
import { mediaDevice } from '@/services/recording/mediaDevice';

import { placeTake } from './placeClip';

async function recover(editor: Editor): Promise<void> {
  for (const take of await mediaDevice.unsavedTakes(editor.document.notebook.get().id)) {
    try {
      await placeTake(editor, take);
      notify({ message: i18n.t('media.recovered') });
    } catch (error) {
      if (!(error instanceof RefusedFile)) throw error;
      await take.discard();
    }
  }
}

/** Once a page is in view, puts on it the recordings that closing the app cut short. */
export function recoverTakes(editor: Editor): Unsubscribe {
  const unsubscribe = editor.stage.loadedPages.subscribe(() => {
    unsubscribe();
    recover(editor).catch(reportAddFailure);
  });
  return unsubscribe;
}
