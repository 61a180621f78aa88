import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { messageOf, notify } from '@/components/notices';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type Closable } from '@/components/Sheet';
import { SIZE, SPACE } from '@/constants/theme';
import type { Point } from '@/engine/geometry/point';
import { NO_EDIT, type ImageEdit } from '@/engine/images/imageEdit';
import { colorsAt } from '@/engine/images/keyColors';
import type { PictureObject } from '@/engine/objects/picture';
import type { SelectionSheetProps } from '@/modules/lasso';
import { useEditor } from '@/modules/notebook';

import { BackgroundFields, CropFields, SizeFields, ToneFields } from './EditFields';
import { EditPreview } from './EditPreview';
import type { EditSource } from './openEditSource';
import { saveEditedImage } from './saveEditedImage';
import { useEditSource } from './useEditPreview';

const FIELDS = { crop: CropFields, size: SizeFields, tones: ToneFields, background: BackgroundFields };
type Tab = keyof typeof FIELDS;
const TABS = Object.keys(FIELDS) as Tab[];

interface FormProps extends Closable {
  readonly picture: PictureObject;
  readonly source: EditSource;
}

function EditForm({ picture, source, onClose }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { document } = useEditor();
  const [unedited] = useState<ImageEdit>({ ...NO_EDIT, flipX: !!picture.payload.mirrored });
  const [edit, setEdit] = useState(unedited);
  const [tab, setTab] = useState<Tab>('crop');
  const [busy, setBusy] = useState(false);
  const Fields = FIELDS[tab];
  const { keying } = edit;

  const pickKey = (at: Point): void => {
    const keys = colorsAt(source.previewPixels, at);
    if (keying && keys.length) setEdit({ ...edit, keying: { ...keying, keys } });
  };
  const save = (): void => {
    setBusy(true);
    saveEditedImage(document, picture, source, edit).then(onClose, (error: unknown) => {
      setBusy(false);
      notify({ isError: true, message: t('images.saveFailed', { cause: messageOf(error) }) });
    });
  };
  return (
    <>
      <EditPreview
        source={source}
        edit={edit}
        onCrop={tab === 'crop' ? (crop) => setEdit({ ...edit, crop }) : undefined}
        onPick={tab === 'background' ? pickKey : undefined}
      />
      <SegmentedControl
        label={t('images.tabs.label')}
        choices={TABS.map((value) => ({ value, label: t(`images.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <ScrollView contentContainerStyle={styles.fields}>
        <Fields source={source} edit={edit} onChange={setEdit} />
      </ScrollView>
      <Button
        variant="primary"
        label={t('common.save')}
        busy={busy}
        disabled={edit === unedited}
        onPress={save}
      />
    </>
  );
}

export function ImageEditorSheet({ objects, onClose }: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [picture] = useState(objects[0] as PictureObject);
  const source = useEditSource(picture.payload.assetId);
  // On a phone on its side, the whole sheet scrolls instead.
  const hasRoom = useWindowDimensions().height >= SIZE.sheetWidth;
  return (
    <Sheet tall={hasRoom} title={t('images.edit')} onClose={onClose}>
      {source && <EditForm picture={picture} source={source} onClose={onClose} />}
      {source === undefined && <ActivityIndicator aria-label={t('images.loading')} />}
      {source === null && (
        <BlankSlate glyph="image" title={t('images.unreadable')} hint={t('images.unreadableHint')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.sm } });
