import { useEffect, useState, type ReactElement } from 'react';

import type { Id } from '@/engine/model/ids';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditor } from '@/modules/notebook';
import { askHost, faultOf } from '@/services/pdf/askHost';
import { rememberPassword, storedPdf } from '@/services/pdf/storedPdfs';

import { measurePages } from './measurePages';
import { PasswordSheet } from './PasswordSheet';
import { reportPdfFailure } from './pdfFailure';

/** Opens the notebook's PDF, and asks for its password if the app does not know it yet. */
export function PdfGate({ assetId }: { readonly assetId: Id }): ReactElement | null {
  const navigation = useAppNavigation();
  const { document } = useEditor();
  const [isLocked, setLocked] = useState(false);
  useEffect(() => {
    if (isLocked) return;
    storedPdf(assetId)
      .then((file) => measurePages(document, file))
      .catch((error: unknown) => (faultOf(error) === 'password' ? setLocked(true) : reportPdfFailure(error)));
  }, [document, assetId, isLocked]);

  const unlock = async (password: string): Promise<void> => {
    await askHost('pageCount', { ...(await storedPdf(assetId)), password });
    rememberPassword(assetId, password);
    setLocked(false);
  };
  return isLocked ? <PasswordSheet onSubmit={unlock} onClose={() => navigation.goBack()} /> : null;
}
