import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { HIGHLIGHT_COLORS, INK_COLORS } from '@/constants/ink';
import { PEN_WIDTH_RANGE } from '@/constants/limits';
import { FILL_COLORS } from '@/constants/shapes';
import { BALLPOINT, PEN_STYLES } from '@/engine/ink/inkStyle';
import type { Restyle } from '@/engine/objects/kind';
import { categoryOf } from '@/engine/selection/picking';
import { restyleSelection, sharedStyleOf } from '@/engine/selection/style';
import { ColorField } from '@/modules/colors';
import { DashField } from '@/modules/shapes';

import type { SelectionSheetProps } from './selectionAction';
import { useSelection } from './useSelection';

/** Offers what the unlocked objects can take. Changes in a row to one part, as from a slider, are one undo step. */
export function RestyleSheet({ objects, onClose }: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const selection = useSelection();
  const [steps] = useState(() => ({ color: {}, width: {}, style: {}, dash: {}, fill: {} }));
  const free = objects.filter(({ locked }) => !locked);
  const shared = sharedStyleOf(free);
  const onlyHighlights = free.every((object) => categoryOf(object) === 'highlights');
  const set =
    <Part extends keyof Restyle>(part: Part) =>
    (value: Restyle[Part]): void =>
      restyleSelection(selection, { [part]: value }, steps[part]);
  return (
    <Sheet clear title={t('lasso.restyle')} onClose={onClose}>
      <ColorField
        label={t('pens.color')}
        value={shared.color}
        suggestions={onlyHighlights ? HIGHLIGHT_COLORS : INK_COLORS}
        onChange={set('color')}
      />
      {'width' in shared && (
        <SliderField
          label={t('pens.width')}
          value={shared.width ?? BALLPOINT.width}
          {...PEN_WIDTH_RANGE}
          step={0.25}
          display={shared.width ? t('common.points', { value: shared.width }) : t('lasso.mixed')}
          onChange={set('width')}
        />
      )}
      {'style' in shared && (
        <SegmentedControl
          label={t('pens.style')}
          choices={PEN_STYLES.map((value) => ({ value, label: t(`pens.styles.${value}`) }))}
          value={shared.style}
          onChange={set('style')}
        />
      )}
      {'dash' in shared && <DashField value={shared.dash} onChange={set('dash')} />}
      {'fill' in shared && (
        <>
          <ColorField
            label={t('lasso.fill')}
            value={shared.fill ?? undefined}
            suggestions={FILL_COLORS}
            onChange={set('fill')}
          />
          <Button
            glyph="slash"
            label={t('lasso.noFill')}
            disabled={shared.fill === null}
            onPress={() => set('fill')(null)}
          />
        </>
      )}
    </Sheet>
  );
}
