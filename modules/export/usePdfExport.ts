import { useEffect, useRef, useState } from 'react';

import { useEditor } from '@/modules/notebook';

import { exportPdf, type PdfExport } from './exportPdf';
import { reportExportFailure } from './reportExportFailure';

interface RunningExport {
  /** Set while an export is under way. */
  readonly progress?: number;
  start(job: Omit<PdfExport, 'signal' | 'onProgress'>): void;
  cancel(): void;
}

/** One export at a time, which ends with the view that started it. */
export function usePdfExport(): RunningExport {
  const { document } = useEditor();
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<number>();
  useEffect(() => () => running.current?.abort(), []);
  return {
    progress,
    start(job) {
      running.current = new AbortController();
      const { signal } = running.current;
      const show = (share?: number): void => void (signal.aborted || setProgress(share));
      show(0);
      exportPdf(document, { ...job, signal, onProgress: (share) => show(Math.round(share * 100) / 100) })
        .catch((error: unknown) => signal.aborted || reportExportFailure(error))
        .finally(show);
    },
    cancel() {
      running.current?.abort();
      setProgress(undefined);
    },
  };
}
