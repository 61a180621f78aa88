import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { notify } from '@/components/notices';
import type { SelectionSheetProps } from '@/modules/lasso';
import { useEditor } from '@/modules/notebook';

import { addStickerFromSelection } from './collection';
import { NameSheet } from './NameSheet';

export function SaveStickerSheet({ objects, onClose }: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { document } = useEditor();
  const save = async (name: string): Promise<void> => {
    const page = document.page(objects[0].pageId);
    if (!page) throw new Error('The page has been deleted');
    await addStickerFromSelection(name, objects, page);
    notify({ message: t('stickers.saved') });
  };
  return (
    <NameSheet
      title={t('stickers.saveAs')}
      initialName={t('stickers.defaultName')}
      onSave={save}
      onClose={onClose}
    />
  );
}
