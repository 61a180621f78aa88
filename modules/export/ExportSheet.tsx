import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { useWatched } from '@/hooks/useWatched';
import { shareNotebookFile } from '@/modules/files';
import { useEditor } from '@/modules/notebook';

import { PdfExportForm } from './PdfExportForm';
import { reportExportFailure } from './reportExportFailure';

export function ExportSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { document } = useEditor();
  const { sourcePdfAssetId } = useWatched(document.notebook);
  const [busy, setBusy] = useState(false);
  const share = (): void => {
    setBusy(true);
    shareNotebookFile(document).then(onClose, (error: unknown) => {
      setBusy(false);
      reportExportFailure(error);
    });
  };
  return (
    <Sheet title={t('files.export')} onClose={onClose}>
      <PdfExportForm onClose={onClose} />
      <Button glyph="archive" label={t('files.exportNotebookFile')} busy={busy} onPress={share} />
      <Typography variant="detail" tone="muted">
        {t('files.notebookFileHint')}
      </Typography>
      {sourcePdfAssetId && (
        <Typography variant="detail" tone="caution">
          {t('export.holdsOriginal')}
        </Typography>
      )}
    </Sheet>
  );
}
