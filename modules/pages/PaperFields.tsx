import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labeled } from '@/components/Labeled';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderField } from '@/components/SliderField';
import { PAPER_COLORS, RULING_SPACING } from '@/constants/paper';
import type { Page } from '@/engine/model/page';

import { PaperChoice } from './PaperChoice';

export type PaperLook = Pick<Page, 'paper' | 'paperColor' | 'spacing'>;

interface Props {
  readonly value: PaperLook;
  readonly onChange: (change: Partial<PaperLook>) => void;
}

export function PaperFields({ value: { paper, paperColor, spacing }, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <PaperChoice value={paper} paperColor={paperColor} onChange={(next) => onChange({ paper: next })} />
      <Labeled label={t('pages.paperColor')}>
        <SegmentedControl
          label={t('pages.paperColor')}
          choices={PAPER_COLORS.map((value) => ({ value, label: t(`pages.colors.${value}`) }))}
          value={paperColor}
          onChange={(next) => onChange({ paperColor: next })}
        />
      </Labeled>
      {paper !== 'blank' && (
        <SliderField
          label={t('pages.spacing')}
          value={spacing}
          min={RULING_SPACING.min}
          max={RULING_SPACING.max}
          step={1}
          display={t('common.points', { value: spacing })}
          onChange={(next) => onChange({ spacing: next })}
        />
      )}
    </>
  );
}
