import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/BlankSlate';
import { notify } from '@/components/notices';
import { ProgressMeter } from '@/components/ProgressMeter';
import { Sheet, type Closable } from '@/components/Sheet';
import { SearchField } from '@/components/TextField';
import { GIF_SEARCH } from '@/constants/catalogue';
import { ApiFailure } from '@/engine/api/ApiFailure';
import type { Gif } from '@/engine/api/catalogue';
import { sleep } from '@/engine/sleep';
import { useIsTablet } from '@/hooks/useIsTablet';
import { Listing } from '@/modules/catalogue';
import { reportAddFailure } from '@/modules/files';
import { placeImageFile } from '@/modules/images';
import { useSelect } from '@/modules/lasso';
import { useEditor } from '@/modules/notebook';
import { downloadEntry, searchGifs } from '@/services/api/catalogue';
import { describeFailure } from '@/services/api/describeFailure';

import { GifTile } from './GifTile';

const report = (error: unknown): void =>
  error instanceof ApiFailure
    ? notify({ isError: true, message: describeFailure(error) })
    : reportAddFailure(error);

export function GifSheet({ onClose, onPlaced }: Closable & { readonly onPlaced: () => void }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const select = useSelect();
  const columns = useIsTablet() ? 4 : 2;
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Gif>();
  const download = useRef<AbortController>(undefined);
  useEffect(() => () => download.current?.abort(), []);

  const load = useCallback(
    async (signal: AbortSignal) => {
      // The next keystroke aborts this search before it is sent.
      if (query) await sleep(GIF_SEARCH.pauseMs);
      return searchGifs(query, signal);
    },
    [query],
  );
  const place = (gif: Gif): void => {
    if (chosen) return;
    setChosen(gif);
    download.current = new AbortController();
    const { signal } = download.current;
    downloadEntry(gif, (file) => placeImageFile(editor, file), { signal }).then(
      (picture) => {
        onPlaced();
        select([picture]);
      },
      (error: unknown) => {
        setChosen(undefined);
        if (!signal.aborted) report(error);
      },
    );
  };
  return (
    <Sheet tall title={t('gifs.title')} onClose={onClose}>
      <SearchField
        label={t('gifs.search')}
        maxLength={GIF_SEARCH.maxLength}
        value={query}
        onChangeText={setQuery}
      />
      {chosen && <ProgressMeter label={t('catalogue.downloading', { title: chosen.title })} />}
      <Listing load={load} offlineTitle={t('gifs.offline')}>
        {(gifs) => (
          <FlashList
            data={gifs}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <BlankSlate glyph="search" title={t('gifs.none')} hint={t('gifs.noneHint')} />
            }
            renderItem={({ item }) => <GifTile gif={item} onPress={() => place(item)} />}
          />
        )}
      </Listing>
    </Sheet>
  );
}
