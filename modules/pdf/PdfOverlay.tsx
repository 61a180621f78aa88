import type { ReactElement } from 'react';

import { useSignal } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { reportPdfFailure } from './pdfFailure';
import { PdfGate } from './PdfGate';
import { followTappedLink } from './pdfLinks';
import { useSourcePdf } from './useSourcePdf';
import { WayBack } from './WayBack';

export function PdfOverlay(): ReactElement {
  const editor = useEditor();
  const assetId = useSourcePdf();
  useSignal(editor.stage.input.tapped, (tap) => void followTappedLink(editor, tap).catch(reportPdfFailure));
  return (
    <>
      {assetId && <PdfGate assetId={assetId} />}
      <WayBack />
    </>
  );
}
