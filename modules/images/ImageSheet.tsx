import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import type { PictureObject } from '@/engine/objects/picture';
import { AddFilesButton } from '@/modules/files';
import { useSelect } from '@/modules/lasso';
import { useEditor } from '@/modules/notebook';
import { pickFiles } from '@/services/files/pickFiles';
import type { IncomingFile } from '@/services/files/types';
import { pickFromPhotos } from '@/services/images/pickFromPhotos';

import { placeImageFile } from './placeImageFile';

export function ImageSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const select = useSelect();
  const add = (file: IncomingFile): Promise<PictureObject> => placeImageFile(editor, file);
  const onAdded = (pictures: PictureObject[]): void => {
    onClose();
    select(pictures.slice(-1));
  };
  return (
    <Sheet title={t('images.add')} onClose={onClose}>
      <Typography tone="muted">{t('images.addHint')}</Typography>
      <AddFilesButton
        glyph="image"
        label={t('media.fromPhotos')}
        pick={() => pickFromPhotos('images')}
        add={add}
        onAdded={onAdded}
      />
      <AddFilesButton
        glyph="folder"
        label={t('images.fromFiles')}
        pick={() => pickFiles({ type: 'image/*', multiple: true })}
        add={add}
        onAdded={onAdded}
      />
    </Sheet>
  );
}
