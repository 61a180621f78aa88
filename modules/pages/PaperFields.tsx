import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Labeled } from '@/components/Labeled';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderField } from '@/components/SliderField';
import { PAPER_COLORS, RULING_SPACING } from '@/constants/paper';
import type { Page } from '@/engine/model/page';

import { PaperChoice } from './PaperChoice';

export type PaperLook = Pick<Page, 'paper' | 'paperColor' | 'spacing' | 'templateKind' | 'templateDate'>;

interface Props {
  readonly value: PaperLook;
  readonly onChange: (change: Partial<PaperLook>) => void;
  /** Shown under the papers, as further choices. */
  readonly children?: ReactNode;
}

export function PaperFields({
  value: { paper, paperColor, spacing, templateKind },
  onChange,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <PaperChoice
        value={templateKind ? undefined : paper}
        paperColor={paperColor}
        onChange={(next) => onChange({ paper: next, templateKind: undefined, templateDate: undefined })}
      />
      {children}
      <Labeled label={t('pages.paperColor')}>
        <SegmentedControl
          label={t('pages.paperColor')}
          choices={PAPER_COLORS.map((value) => ({ value, label: t(`pages.colors.${value}`) }))}
          value={paperColor}
          onChange={(next) => onChange({ paperColor: next })}
        />
      </Labeled>
      {(templateKind || paper !== 'blank') && (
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
