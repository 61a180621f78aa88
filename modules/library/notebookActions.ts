import { notify, reportUnsaved } from '@/components/notices';
import { withNewIds } from '@/engine/file/withNewIds';
import { fittedTitle } from '@/engine/library/newNotebook';
import type { Notebook } from '@/engine/model/notebook';
import { saveAll } from '@/modules/notebook';
import { i18n } from '@/services/i18n';
import { setNotebookBinned } from '@/services/storage/bin';
import { readContents } from '@/services/storage/notebooks';
import { storeNotebook } from '@/services/storage/storeNotebook';

export async function duplicateNotebook({ id }: Notebook): Promise<void> {
  await saveAll();
  const copy = withNewIds(await readContents(id));
  const title = fittedTitle(copy.notebook.title, (text) => i18n.t('library.copyTitle', { title: text }));
  const now = Date.now();
  await storeNotebook({ ...copy, notebook: { ...copy.notebook, title, createdAt: now, updatedAt: now } });
}

export async function binNotebook({ id, title }: Notebook): Promise<void> {
  await setNotebookBinned(id, true);
  notify({
    message: i18n.t('library.binned', { title }),
    action: {
      label: i18n.t('common.undo'),
      onPress: () => void setNotebookBinned(id, false).catch(reportUnsaved),
    },
  });
}
