import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { messageOf, notify } from '@/components/notices';
import { boundsOfPoints } from '@/engine/geometry/rect';
import type { PageTap } from '@/engine/input/PointerRouter';
import type { Page } from '@/engine/model/page';
import { clipboard, pasteAt } from '@/engine/selection/clipboard';
import { EdgeScroll } from '@/engine/selection/EdgeScroll';
import { InsertSpaceTool } from '@/engine/tools/InsertSpaceTool';
import { LassoTool } from '@/engine/tools/LassoTool';
import { useSignal, useWatched } from '@/hooks/useWatched';
import { useActiveTool, useEditor } from '@/modules/notebook';
import { selectShapes } from '@/modules/shapes';

import { FloatingBar } from './FloatingBar';
import { selectLasso } from './lassoSlice';
import type { SelectionAction } from './selectionAction';
import { SelectionView } from './SelectionView';
import { usePagePlace } from './usePagePlace';
import { useLassoView, useSelection } from './useSelection';

interface Props {
  readonly actions: readonly SelectionAction[];
}

export function LassoController({ actions }: Props): ReactElement {
  const { selection, insertsSpace } = useLassoView();
  useEffect(
    () => () => {
      selection.clear();
      insertsSpace.set(false);
    },
    [selection, insertsSpace],
  );
  return useWatched(insertsSpace) ? <SpaceInserter /> : <Selector actions={actions} />;
}

function Selector({ actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { stage } = useEditor();
  const selection = useSelection();
  const { outline, ignored } = useSelector(selectLasso);
  const { snaps } = useSelector(selectShapes);
  const tool = useMemo(
    () =>
      new LassoTool(stage, selection, {
        outline,
        ignored,
        snaps,
        scroll: new EdgeScroll(stage.camera),
        offerTap: (tap) => stage.input.tapped.emit(tap),
      }),
    [stage, selection, outline, ignored, snaps],
  );
  useActiveTool(tool);
  // A finger that only scrolls still selects by a tap, once every other listener has had its turn to answer.
  useSignal(stage.input.tapped, (tap) => queueMicrotask(() => tap.answered || tool.selectAt(tap)));
  useSignal(tool.refused, () => notify({ message: t('lasso.isLocked') }));

  const selected = useWatched(selection.current);
  const isDragging = useWatched(tool.isDragging);
  const heldSpot = useWatched(tool.heldSpot);
  const canPaste = useWatched(clipboard).length > 0;
  if (selected) return <SelectionView selected={selected} actions={actions} isHidden={isDragging} />;
  return (
    <>{heldSpot && canPaste && <PasteHere spot={heldSpot} onDone={() => tool.heldSpot.set(undefined)} />}</>
  );
}

function PasteHere({ spot, onDone }: { readonly spot: PageTap; readonly onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const selection = useSelection();
  const { toScreen, viewport } = usePagePlace(spot.page.id);
  const paste = (): void => {
    onDone();
    pasteAt(selection, spot.page, spot.point);
  };
  return (
    <FloatingBar label={t('lasso.paste')} beside={boundsOfPoints([toScreen(spot.point)])} viewport={viewport}>
      <Button variant="quiet" glyph="clipboard" label={t('lasso.pasteHere')} onPress={paste} />
    </FloatingBar>
  );
}

function SpaceInserter(): null {
  const { t } = useTranslation();
  const { stage } = useEditor();
  const selection = useSelection();
  const tool = useMemo(() => {
    const tellOf = (added?: Page): void =>
      added &&
      notify({
        message: t('lasso.overflowed'),
        action: { label: t('lasso.show'), onPress: () => stage.camera.showPage(added.id) },
      });
    const complain = (error: unknown): void =>
      notify({ isError: true, message: t('lasso.failed', { cause: messageOf(error) }) });
    return new InsertSpaceTool(stage, selection, {
      scroll: new EdgeScroll(stage.camera),
      onPush: (done) => void done.then(tellOf, complain),
    });
  }, [stage, selection, t]);
  useActiveTool(tool);
  return null;
}
