import type { ReactElement } from 'react';

import type { EditorFeature } from '@/modules/notebook';

import { FilterSheet } from './FilterSheet';
import { GLYPHS } from './glyphs';
import { LassoController } from './LassoController';
import { LassoQuickRow } from './LassoQuickRow';
import { PageShortcuts } from './LassoShortcuts';
import { OWN_ACTIONS } from './ownActions';
import type { SelectionAction } from './selectionAction';
import { LASSO_ID } from './useSelection';

/** The lasso, with what other modules add to the selection's menu. */
export function lassoFeature(added: readonly SelectionAction[]): EditorFeature {
  const actions = [...added, ...OWN_ACTIONS];
  const Controller = (): ReactElement => <LassoController actions={actions} />;
  return {
    toolbar: [
      {
        id: LASSO_ID,
        glyph: GLYPHS.lasso,
        label: 'lasso.lasso',
        Controller,
        QuickRow: LassoQuickRow,
        Sheet: FilterSheet,
      },
    ],
    Overlay: PageShortcuts,
  };
}
