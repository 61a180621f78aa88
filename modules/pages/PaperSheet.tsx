import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type Closable } from '@/components/Sheet';
import type { Id } from '@/engine/model/ids';
import { useDerived } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { PaperFields } from './PaperFields';

interface Props extends Closable {
  /** The page in view unless given. */
  readonly pageId?: Id;
}

/** Changes a page's paper as the user chooses, all in one undo step. */
export function PaperSheet({ pageId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const [step] = useState(() => ({ pageId: pageId ?? stage.camera.currentSlot?.page.id ?? '' }));
  const page = useDerived(document.pages, () => document.page(step.pageId));
  return (
    <Sheet title={t('pages.paper')} onClose={onClose}>
      {page && (
        <PaperFields
          value={page}
          onChange={(change) => document.edit({ putPages: [{ ...page, ...change }] }, step)}
        />
      )}
    </Sheet>
  );
}
