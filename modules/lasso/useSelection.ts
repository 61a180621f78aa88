import { useDispatch } from 'react-redux';

import type { Stage } from '@/canvas/Stage';
import { fitText } from '@/canvas/text/typesetting';
import { Watched } from '@/engine/events';
import type { CanvasObject } from '@/engine/objects/registry';
import { Selection } from '@/engine/selection/Selection';
import { toolChosen, useEditor, type Editor } from '@/modules/notebook';

export const LASSO_ID = 'lasso';

/** What the lasso's views share within one Editor. None of it outlasts the choice of the lasso. */
interface LassoView {
  readonly selection: Selection;
  readonly insertsSpace: Watched<boolean>;
}

const views = new WeakMap<Stage, LassoView>();

function viewOf(stage: Stage): LassoView {
  const view = views.get(stage) ?? {
    selection: new Selection(stage.document, fitText),
    insertsSpace: new Watched(false),
  };
  views.set(stage, view);
  return view;
}

export const useLassoView = (): LassoView => viewOf(useEditor().stage);

export const selectionIn = ({ stage }: Editor): Selection => viewOf(stage).selection;

export const useSelection = (): Selection => selectionIn(useEditor());

/** The result chooses the lasso and selects objects of one page that is in memory, such as one just placed. */
export function useSelect(): (objects: readonly CanvasObject[]) => void {
  const dispatch = useDispatch();
  const { selection, insertsSpace } = useLassoView();
  return (objects) => {
    insertsSpace.set(false);
    selection.set(objects);
    dispatch(toolChosen(LASSO_ID));
  };
}
