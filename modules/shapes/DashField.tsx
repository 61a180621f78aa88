import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labeled } from '@/components/Labeled';
import { SegmentedControl, type ChoiceProps } from '@/components/SegmentedControl';
import { DASHES, type Dash } from '@/engine/ink/inkStyle';

export function DashField(props: Pick<ChoiceProps<Dash>, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const choices = DASHES.map((value) => ({ value, label: t(`pens.dashes.${value}`) }));
  return (
    <Labeled label={t('pens.line')}>
      <SegmentedControl label={t('pens.line')} choices={choices} {...props} />
    </Labeled>
  );
}
