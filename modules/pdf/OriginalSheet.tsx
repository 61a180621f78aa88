import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Closable } from '@/components/Sheet';
import { deviceViewer } from '@/services/pdf/deviceViewer';
import type { PdfFile } from '@/services/pdf/protocol';
import { storedPdf } from '@/services/pdf/storedPdfs';

import { reportPdfFailure } from './pdfFailure';
import { useSourcePdf } from './useSourcePdf';
import { ViewerSheet } from './ViewerSheet';

export function OriginalSheet({ onClose }: Closable): ReactElement | null {
  const { t } = useTranslation();
  const assetId = useSourcePdf();
  const [file, setFile] = useState<PdfFile>();
  useEffect(() => {
    if (assetId) storedPdf(assetId).then(setFile, reportPdfFailure);
  }, [assetId]);
  if (!file || !deviceViewer) return null;
  return <ViewerSheet title={t('pdf.original')} viewer={deviceViewer} file={file} onClose={onClose} />;
}
