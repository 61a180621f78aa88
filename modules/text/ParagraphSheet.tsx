import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labeled } from '@/components/Labeled';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { INDENT_MAX, LINE_SPACING_RANGE } from '@/constants/text';
import { ALIGNMENTS, PLAIN_PARAGRAPH } from '@/engine/text/format';

import { ALIGN_GLYPHS } from './glyphs';
import { useSheetFormatting } from './useFormatting';

export function ParagraphSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { look, side, change } = useSheetFormatting();
  const { paragraph } = look;
  return (
    <Sheet clear title={t('text.paragraph')} onClose={onClose}>
      <Labeled label={t('text.align.label')}>
        <SegmentedControl
          label={t('text.align.label')}
          choices={ALIGNMENTS.map((value) => ({
            value,
            label: t(`text.align.${value}`),
            glyph: ALIGN_GLYPHS[value],
          }))}
          value={side}
          onChange={(align) => change({ paragraph: { align } })}
        />
      </Labeled>
      <SliderField
        label={t('text.lineSpacing')}
        {...LINE_SPACING_RANGE}
        step={0.1}
        value={paragraph.lineSpacing ?? PLAIN_PARAGRAPH.lineSpacing}
        display={
          paragraph.lineSpacing === undefined
            ? t('text.mixed')
            : t('text.times', { value: paragraph.lineSpacing })
        }
        onChange={(lineSpacing) => change({ paragraph: { lineSpacing } })}
      />
      <SliderField
        label={t('text.indent')}
        min={0}
        max={INDENT_MAX}
        step={1}
        value={paragraph.indent ?? PLAIN_PARAGRAPH.indent}
        display={String(paragraph.indent ?? t('text.mixed'))}
        onChange={(indent) => change({ paragraph: { indent } })}
      />
    </Sheet>
  );
}
