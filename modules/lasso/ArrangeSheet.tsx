import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Glyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Labeled } from '@/components/Labeled';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/constants/theme';
import { ALIGNMENTS, alignSelection } from '@/engine/selection/alignment';
import { flipSelection, turnSelection } from '@/engine/selection/edits';
import type { Selected } from '@/engine/selection/Selection';
import { RESTACKINGS, restackSelection } from '@/engine/selection/stacking';
import { useWatched } from '@/hooks/useWatched';

import { GLYPHS } from './glyphs';
import { MoveToPageSheet } from './MoveToPageSheet';
import type { SelectionAction } from './selectionAction';
import { useSelection } from './useSelection';

interface Props extends Closable {
  readonly selected: Selected;
  readonly actions: readonly SelectionAction[];
  readonly onAction: (action: SelectionAction) => void;
}

export function ArrangeSheet({ selected, actions, onAction, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const selection = useSelection();
  const pageCount = useWatched(selection.document.pages).length;
  const [isMoving, setIsMoving] = useState(false);
  const isLocked = !selected.free.length;
  if (isMoving) return <MoveToPageSheet from={selected.page} onClose={onClose} />;

  const buttons = (label: string, entries: [Glyph, string, () => void][]): ReactElement => (
    <Labeled label={label}>
      <Row wrap gap={SPACE.xs}>
        {entries.map(([glyph, name, onPress]) => (
          <IconButton
            key={name}
            variant="outlined"
            glyph={glyph}
            label={name}
            disabled={isLocked}
            onPress={onPress}
          />
        ))}
      </Row>
    </Labeled>
  );
  return (
    <Sheet clear title={t('lasso.selected', { count: selected.objects.length })} onClose={onClose}>
      {isLocked && <Typography tone="muted">{t('lasso.isLocked')}</Typography>}
      {actions.map((action) => (
        <ListRow
          key={action.id}
          glyph={action.glyph}
          label={t(action.label)}
          onPress={() => onAction(action)}
        />
      ))}
      {pageCount > 1 && (
        <ListRow
          glyph="corner-up-right"
          label={t('lasso.moveToPage')}
          disabled={isLocked}
          onPress={() => setIsMoving(true)}
        />
      )}
      {buttons(t('lasso.turn'), [
        ['rotate-ccw', t('lasso.turnLeft'), () => turnSelection(selection, -90)],
        ['rotate-cw', t('lasso.turnRight'), () => turnSelection(selection, 90)],
        [GLYPHS.flipAcross, t('lasso.flipAcross'), () => flipSelection(selection, 'x')],
        [GLYPHS.flipDown, t('lasso.flipDown'), () => flipSelection(selection, 'y')],
      ])}
      {buttons(
        t('lasso.align'),
        ALIGNMENTS.map((edge) => [
          GLYPHS[edge],
          t(`lasso.alignments.${edge}`),
          () => alignSelection(selection, edge),
        ]),
      )}
      {buttons(
        t('lasso.order'),
        RESTACKINGS.map((how) => [
          GLYPHS[how],
          t(`lasso.restack.${how}`),
          () => restackSelection(selection, how),
        ]),
      )}
    </Sheet>
  );
}
