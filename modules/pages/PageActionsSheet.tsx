import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { notify } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { deletePage, duplicatePage, movePage } from '@/engine/document/pageEdits';
import type { Id } from '@/engine/model/ids';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { AddPageSheet } from './AddPageSheet';
import { PaperSheet } from './PaperSheet';

interface Props extends Closable {
  readonly pageId: Id;
}

export function PageActionsSheet({ pageId, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const [next, setNext] = useState<'add' | 'paper'>();
  const [moving] = useState({});
  const pages = useWatched(document.pages);
  const index = pages.findIndex(({ id }) => id === pageId);
  const page = pages[index];
  if (!page) return null;
  if (next === 'add') return <AddPageSheet after={page} onClose={onClose} />;
  if (next === 'paper') return <PaperSheet pageId={pageId} onClose={onClose} />;

  const duplicate = async (): Promise<void> => {
    onClose();
    stage.camera.showPage((await duplicatePage(document, page)).id);
  };
  const remove = (): void => {
    onClose();
    deletePage(document, page);
    const onPress = (): void => void document.edit({ putPages: [page] });
    notify({ message: t('pages.deleted'), action: { label: t('common.undo'), onPress } });
  };
  return (
    <Sheet title={t('pages.page', { number: index + 1 })} onClose={onClose}>
      {pages.length > 1 && (
        <SliderField
          label={t('pages.position')}
          value={index + 1}
          min={1}
          max={pages.length}
          step={1}
          display={t('editor.position', { number: index + 1, total: pages.length })}
          onChange={(number) => number !== index + 1 && movePage(document, page, number - 1, moving)}
        />
      )}
      <ListRow glyph="file-plus" label={t('pages.addAfter')} onPress={() => setNext('add')} />
      <ListRow glyph="copy" label={t('pages.duplicate')} onPress={() => void duplicate()} />
      {!page.pdfPageNo && (
        <ListRow glyph="grid" label={t('pages.changePaper')} onPress={() => setNext('paper')} />
      )}
      <ListRow glyph="trash-2" danger label={t('pages.delete')} onPress={remove} />
    </Sheet>
  );
}
