import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ChoiceTiles } from '@/components/ChoiceTiles';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';

import { selectWeekStart, weekStartChosen, type WeekStartChoice } from './plannerSlice';

const CHOICES = [
  ['region', 'region'],
  [1, 'monday'],
  [0, 'sunday'],
  [6, 'saturday'],
] as const;

export function WeekStartPanel(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Panel title={t('planner.weekStart')}>
      <ChoiceTiles<WeekStartChoice>
        label={t('planner.weekStart')}
        choices={CHOICES.map(([value, name]) => ({ value, label: t(`planner.weekStarts.${name}`) }))}
        value={useSelector(selectWeekStart)}
        onChange={(next) => dispatch(weekStartChosen(next))}
      />
      <Typography variant="detail" tone="muted">
        {t('planner.weekStartHint')}
      </Typography>
    </Panel>
  );
}
