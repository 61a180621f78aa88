import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { boundsOfPoints, cornersOf } from '@/engine/geometry/rect';
import { frameBounds } from '@/engine/objects/frame';
import { gripsOf } from '@/engine/selection/grips';
import type { Selected } from '@/engine/selection/Selection';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useEditor } from '@/modules/notebook';

import { ArrangeSheet } from './ArrangeSheet';
import { FloatingBar } from './FloatingBar';
import { SelectionShortcuts } from './LassoShortcuts';
import type { SelectionAction } from './selectionAction';
import { SelectionFrame } from './SelectionFrame';
import { usePagePlace } from './usePagePlace';

/** With the button for more, these fill a 360 px screen. The others go to the sheet. */
const PHONE_BAR_ACTIONS = 6;

interface Props {
  readonly selected: Selected;
  readonly actions: readonly SelectionAction[];
  readonly isHidden: boolean;
}

/** The selection's frame, its bar of actions, and whichever sheet those have opened. */
export function SelectionView({ selected, actions, isHidden }: Props): ReactElement {
  const editor = useEditor();
  const { objects } = selected;
  const [open, setOpen] = useState<SelectionAction | 'more'>();
  const close = (): void => setOpen(undefined);
  const offered = actions.filter((action) => action.appliesTo(objects));
  const room = useIsTablet() ? undefined : PHONE_BAR_ACTIONS;
  const inBar = offered.filter(({ prominent }) => prominent).slice(0, room);
  const perform = (action: SelectionAction): void => {
    setOpen(action.Sheet && action);
    action.run?.(editor, objects);
  };
  return (
    <>
      <SelectionShortcuts
        ids={objects
          .map(({ id }) => id)
          .sort()
          .join()}
      />
      {!isHidden && (
        <OnPage selected={selected} actions={inBar} onAction={perform} onMore={() => setOpen('more')} />
      )}
      {open === 'more' ? (
        <ArrangeSheet
          selected={selected}
          actions={offered.filter((action) => !inBar.includes(action))}
          onAction={perform}
          onClose={close}
        />
      ) : (
        open?.Sheet && <open.Sheet objects={objects} onClose={close} />
      )}
    </>
  );
}

interface OnPageProps extends Pick<Props, 'selected' | 'actions'> {
  readonly onAction: (action: SelectionAction) => void;
  readonly onMore: () => void;
}

function OnPage({ selected, actions, onAction, onMore }: OnPageProps): ReactElement {
  const { t } = useTranslation();
  const place = usePagePlace(selected.page.id);
  const grips = gripsOf(selected, place.zoom);
  const covered = [...cornersOf(frameBounds(grips.frame)), ...grips.handles.map(({ at }) => at)];
  return (
    <>
      <SelectionFrame selected={selected} grips={grips} place={place} />
      <FloatingBar
        label={t('lasso.selected', { count: selected.objects.length })}
        beside={boundsOfPoints(covered.map(place.toScreen))}
        viewport={place.viewport}
      >
        {actions.map((action) => (
          <IconButton
            key={action.id}
            glyph={action.glyph}
            label={t(action.label)}
            onPress={() => onAction(action)}
          />
        ))}
        <IconButton glyph="more-horizontal" label={t('lasso.more')} onPress={onMore} />
      </FloatingBar>
    </>
  );
}
