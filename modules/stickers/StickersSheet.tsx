import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { messageOf, notify } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { useIsTablet } from '@/hooks/useIsTablet';
import { AddFilesButton, reportAddFailure } from '@/modules/files';
import { GifSheet } from '@/modules/gifs';
import { useSelect } from '@/modules/lasso';
import { useEditor } from '@/modules/notebook';
import { i18n } from '@/services/i18n';
import { pickFromPhotos } from '@/services/images/pickFromPhotos';
import { listStickers, type Sticker } from '@/services/storage/stickers';

import { addStickerFromFile, placeSticker, removeSticker, saveSticker, stickersChanged } from './collection';
import { NameSheet } from './NameSheet';
import { StickerTile } from './StickerTile';

const report = (error: unknown): void =>
  notify({ isError: true, message: i18n.t('stickers.failed', { cause: messageOf(error) }) });

function useStickers(): Sticker[] | undefined {
  const [stickers, setStickers] = useState<Sticker[]>();
  useEffect(() => {
    const load = (): void => void listStickers().then(setStickers, report);
    load();
    return stickersChanged.subscribe(load);
  }, []);
  return stickers;
}

export function StickersSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const select = useSelect();
  const stickers = useStickers();
  const columns = useIsTablet() ? 4 : 2;
  const [edited, setEdited] = useState<Sticker>();
  const [findsGif, setFindsGif] = useState(false);

  const place = (sticker: Sticker): void => {
    onClose();
    placeSticker(editor, sticker).then((picture) => select([picture]), reportAddFailure);
  };
  const remove = (sticker: Sticker): void => {
    setEdited(undefined);
    const action = { label: t('common.undo'), onPress: () => void saveSticker(sticker).catch(report) };
    removeSticker(sticker).then(() => notify({ message: t('stickers.deleted'), action }), report);
  };
  // In place of this sheet, not over it: iOS leaves the lower of two sheets up when both close at once.
  if (findsGif) return <GifSheet onPlaced={onClose} onClose={() => setFindsGif(false)} />;
  return (
    <Sheet tall title={t('stickers.title')} onClose={onClose}>
      <AddFilesButton
        glyph="plus"
        label={t('stickers.fromImage')}
        pick={() => pickFromPhotos('images')}
        add={addStickerFromFile}
      />
      <Button glyph="search" label={t('gifs.open')} onPress={() => setFindsGif(true)} />
      {stickers?.length === 0 && (
        <BlankSlate glyph="smile" title={t('stickers.empty')} hint={t('stickers.emptyHint')} />
      )}
      {!!stickers?.length && (
        <FlashList
          data={stickers}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <StickerTile sticker={item} onPlace={() => place(item)} onEdit={() => setEdited(item)} />
          )}
        />
      )}
      {edited && (
        <NameSheet
          title={t('stickers.rename')}
          initialName={edited.name}
          onSave={(name) => saveSticker({ ...edited, name })}
          onClose={() => setEdited(undefined)}
        >
          <Button
            variant="danger"
            glyph="trash-2"
            label={t('stickers.delete')}
            onPress={() => remove(edited)}
          />
        </NameSheet>
      )}
    </Sheet>
  );
}
