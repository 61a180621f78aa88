import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { messageOf, notify } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { shareNotebookFile } from '@/modules/files';
import { useEditor } from '@/modules/notebook';

export function ExportSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { document } = useEditor();
  const [busy, setBusy] = useState(false);
  const share = (): void => {
    setBusy(true);
    shareNotebookFile(document).then(onClose, (error: unknown) => {
      setBusy(false);
      notify({ isError: true, message: t('files.exportFailed', { cause: messageOf(error) }) });
    });
  };
  return (
    <Sheet title={t('files.export')} onClose={onClose}>
      <Typography variant="detail" tone="muted">
        {t('files.notebookFileHint')}
      </Typography>
      <Button glyph="archive" label={t('files.exportNotebookFile')} busy={busy} onPress={share} />
    </Sheet>
  );
}
