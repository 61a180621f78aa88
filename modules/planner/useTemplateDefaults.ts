import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { dayOf } from '@/engine/planner/days';
import type { Template } from '@/engine/planner/sequence';
import { regionWeekStart } from '@/services/regionWeekStart';

import { selectWeekStart } from './plannerSlice';

/** Today, in the app's language and with the user's week start. */
export function useTemplateDefaults(): Omit<Template, 'kind'> {
  const { i18n } = useTranslation();
  const choice = useSelector(selectWeekStart);
  const [day] = useState(() => dayOf(new Date()));
  return { day, weekStart: choice === 'region' ? regionWeekStart() : choice, language: i18n.language };
}
