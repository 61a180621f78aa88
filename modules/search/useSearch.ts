import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { messageOf } from '@/components/notices';
import { saveAll } from '@/modules/notebook';
import { notebookStored } from '@/services/storage/notebooks';
import {
  searchLibrary,
  unsearchablePdfs,
  type SearchAnswer,
  type UnsearchablePdf,
} from '@/services/storage/search';

import { indexer } from './indexing';

interface Outcome extends SearchAnswer {
  /** The query that this answers. */
  readonly query: string;
  readonly failure?: string;
}

const NOTHING: Outcome = { query: '', results: [], hasMore: false };

/** Answers a query while the screen is in front, and again as the index grows. */
export function useSearch(query: string, limit: number): Outcome {
  const [outcome, setOutcome] = useState(NOTHING);
  const searching = useRef(Promise.resolve());
  useFocusEffect(useCallback(() => void saveAll().then(() => indexer.catchUp()), []));
  useFocusEffect(
    useCallback(() => {
      let latest = 0;
      // One search at a time, skipping those that typing has overtaken.
      const search = (): void => {
        const turn = ++latest;
        searching.current = searching.current.then(async () => {
          if (turn !== latest) return;
          const answer = await searchLibrary(query, limit).catch((error: unknown) => ({
            ...NOTHING,
            failure: messageOf(error),
          }));
          setOutcome({ ...answer, query });
        });
      };
      search();
      const subscriptions = [indexer.advanced.subscribe(search), notebookStored.subscribe(search)];
      return () => {
        latest++;
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    }, [query, limit]),
  );
  return outcome;
}

export function useUnsearchablePdfs(): readonly UnsearchablePdf[] {
  const [pdfs, setPdfs] = useState<UnsearchablePdf[]>([]);
  useFocusEffect(
    useCallback(() => {
      // A database that fails is reported by the search.
      const read = (isBusy: boolean): void => void (isBusy || unsearchablePdfs().then(setPdfs, () => {}));
      read(false);
      return indexer.isBusy.subscribe(read);
    }, []),
  );
  return pdfs;
}
