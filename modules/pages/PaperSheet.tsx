import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitText } from '@/canvas/text/typesetting';
import { Sheet, type Closable } from '@/components/Sheet';
import type { Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';
import type { CanvasObject } from '@/engine/objects/registry';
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
  // Seated from where they were at first, or dragging the spacing would carry them down the page.
  const textBoxes = useRef<CanvasObject[]>(undefined);
  const changePaper = (changed: Page): Promise<void> =>
    document.withPages([changed.id], ([content]) => {
      textBoxes.current ??= content.all().filter(({ kind }) => kind === 'text');
      const put = textBoxes.current.flatMap(({ id, y }) => {
        const box = content.get(id);
        return box ? fitText({ ...box, y }, changed) : [];
      });
      document.edit({ putPages: [changed], put }, step);
    });
  return (
    <Sheet clear title={t('pages.paper')} onClose={onClose}>
      {page && <PaperFields value={page} onChange={(change) => void changePaper({ ...page, ...change })} />}
    </Sheet>
  );
}
