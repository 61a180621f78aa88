import { useEffect } from 'react';

import { useSignal } from '@/hooks/useWatched';
import { pdfUnlocked, readPdfText } from '@/services/pdf/storedPdfs';

import { Indexer } from './Indexer';

export const indexer = new Indexer(readPdfText);

/** Keeps the index up to date for as long as it is mounted. It needs the database. */
export function SearchIndexing(): null {
  useEffect(() => indexer.start(), []);
  useSignal(pdfUnlocked, () => indexer.reviewAll());
  return null;
}
