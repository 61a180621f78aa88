import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { addPagesAfter, setupLike } from '@/engine/document/pageEdits';
import type { Page } from '@/engine/model/page';
import { templateAfter, templateSetups } from '@/engine/planner/sequence';
import { useEditor } from '@/modules/notebook';
import { useTemplateDefaults } from '@/modules/planner';

import { PaperFields, type PaperLook } from './PaperFields';
import { TemplateFields } from './TemplateFields';

interface Props extends Closable {
  readonly after: Page;
  readonly onAdded?: () => void;
}

export function AddPageSheet({ after, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const defaults = useTemplateDefaults();
  const [look, setLook] = useState<Partial<PaperLook>>({});
  const [template, setTemplate] = useState(() => templateAfter(document.pages.get(), after));
  const change = (next: Partial<PaperLook>): void => {
    setLook({ ...look, ...next });
    if (next.paper) setTemplate(undefined);
  };
  const add = (): void => {
    const sheet = { ...setupLike(after), ...look };
    const setups = template ? templateSetups(sheet, template, document.pages.get()) : [sheet];
    stage.camera.showPage(addPagesAfter(document, after, setups).id);
    onClose();
    onAdded?.();
  };
  const shown = { ...after, ...look, templateKind: template?.kind };
  return (
    <Sheet
      title={t('pages.newPage')}
      pinned={<Button variant="primary" label={t('pages.insert')} onPress={add} />}
      onClose={onClose}
    >
      <PaperFields value={shown} onChange={change}>
        <TemplateFields
          value={template}
          defaults={defaults}
          paperColor={shown.paperColor}
          onChange={setTemplate}
        />
      </PaperFields>
    </Sheet>
  );
}
