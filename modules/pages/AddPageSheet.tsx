import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { addPageAfter, setupLike } from '@/engine/document/pageEdits';
import type { Page } from '@/engine/model/page';
import { useEditor } from '@/modules/notebook';

import { PaperFields, type PaperLook } from './PaperFields';

interface Props extends Closable {
  readonly after: Page;
}

export function AddPageSheet({ after, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const [look, setLook] = useState<Partial<PaperLook>>({});
  const add = (): void => {
    stage.camera.showPage(addPageAfter(document, after, { ...setupLike(after), ...look }).id);
    onClose();
  };
  return (
    <Sheet title={t('pages.newPage')} onClose={onClose}>
      <PaperFields value={{ ...after, ...look }} onChange={(change) => setLook({ ...look, ...change })} />
      <Button variant="primary" label={t('pages.insert')} onPress={add} />
    </Sheet>
  );
}
