import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { TEXT_BORDER_RANGE, TEXT_COLORS, TEXT_PADDING_MAX, TEXT_TINTS } from '@/constants/text';
import { PLAIN_BOX, type BoxFormat } from '@/engine/text/format';

import { OptionalColor } from './OptionalColor';
import { useSheetFormatting } from './useFormatting';

/** What a box gets with its first fill or border, so that its text does not touch the edge. */
const FRAMED_PADDING = 6;

export function BoxSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { look, change } = useSheetFormatting();
  const box = { ...PLAIN_BOX, ...look.box };
  const frame = (part: Partial<BoxFormat>): void =>
    change({ box: box.fill || box.border || box.padding ? part : { ...part, padding: FRAMED_PADDING } });
  return (
    <Sheet clear title={t('text.box')} onClose={onClose}>
      <SwitchRow
        label={t('text.onLines')}
        detail={t('text.onLinesDetail')}
        value={box.onLines}
        onChange={(onLines) => change({ box: { onLines } })}
      />
      <OptionalColor
        label={t('text.fill')}
        colorLabel={t('text.fillColor')}
        value={box.fill}
        suggestions={TEXT_TINTS}
        onChange={(fill) => frame({ fill })}
      />
      <OptionalColor
        label={t('text.border')}
        colorLabel={t('text.borderColor')}
        value={box.border}
        suggestions={TEXT_COLORS}
        onChange={(border) => frame({ border })}
      />
      {box.border !== null && (
        <SliderField
          label={t('text.borderWidth')}
          {...TEXT_BORDER_RANGE}
          step={0.5}
          value={box.borderWidth}
          display={t('text.points', { value: box.borderWidth })}
          onChange={(borderWidth) => change({ box: { borderWidth } })}
        />
      )}
      <SliderField
        label={t('text.padding')}
        min={0}
        max={TEXT_PADDING_MAX}
        step={1}
        value={box.padding}
        display={t('text.points', { value: box.padding })}
        onChange={(padding) => change({ box: { padding } })}
      />
    </Sheet>
  );
}
