import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Labeled } from '@/components/Labeled';
import { Sheet } from '@/components/Sheet';
import type { Day } from '@/engine/planner/days';
import type { Template } from '@/engine/planner/sequence';
import { formatDay } from '@/engine/planner/wording';

import { DayPicker } from './DayPicker';

interface Props {
  readonly template: Template;
  readonly onChange: (day: Day) => void;
}

export function StartDayField({ template: { day, weekStart }, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const date = formatDay(day, 'fullDate', i18n.language);
  const pick = (next: Day): void => {
    onChange(next);
    setPicking(false);
  };
  return (
    <Labeled label={t('planner.startDate')}>
      <Button
        glyph="calendar"
        label={date}
        aria-label={t('planner.startDateIs', { date })}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet title={t('planner.startDate')} onClose={() => setPicking(false)}>
          <DayPicker value={day} weekStart={weekStart} onChange={pick} />
        </Sheet>
      )}
    </Labeled>
  );
}
