import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { messageOf, notify } from '@/components/notices';
import { FileRefusal } from '@/engine/file/FileRefusal';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { pickFiles } from '@/services/files/pickFiles';

import { openNotebookFile } from './openNotebookFile';

export function OpenFileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [busy, setBusy] = useState(false);

  const open = async (): Promise<void> => {
    const [file] = await pickFiles();
    if (!file) return;
    setBusy(true);
    navigation.navigate('Editor', { notebookId: await openNotebookFile(file) });
  };
  const report = (error: unknown): void => {
    const reason = error instanceof FileRefusal ? error.reason : 'failed';
    notify({ isError: true, message: t(`files.refusals.${reason}`, { cause: messageOf(error) }) });
  };
  return (
    <Button
      variant="tile"
      glyph="folder"
      label={t('files.open')}
      busy={busy}
      onPress={() =>
        void open()
          .catch(report)
          .finally(() => setBusy(false))
      }
    />
  );
}
