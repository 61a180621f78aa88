import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import type { DeviceViewer, PdfFile } from '@/services/pdf/protocol';

import { reportPdfFailure } from './pdfFailure';

interface Props extends Closable {
  readonly title: string;
  readonly viewer: DeviceViewer;
  readonly file: PdfFile;
  readonly printable?: boolean;
}

/** A file as the phone's own viewer shows it. */
export function ViewerSheet({ title, viewer, file, printable, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <viewer.View file={file} onError={reportPdfFailure} />
      {printable && (
        <Button
          glyph="printer"
          label={t('pdf.print')}
          onPress={() => void viewer.print(file.uri).catch(reportPdfFailure)}
        />
      )}
    </Sheet>
  );
}
