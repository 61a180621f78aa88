import { z } from 'zod';

import { PLANNER_DAYS } from '@/constants/planner';

import { optional } from '../model/fields';
import { TEMPLATE_KINDS, WEEKDAYS } from '../model/page';
import { daysAfter } from './days';

// The first day's week may begin before it.
const first = daysAfter(PLANNER_DAYS.first, -6);
const { last } = PLANNER_DAYS;

/** The template's part of a page, wherever a page is read from outside. */
export const templateFields = {
  templateKind: optional(z.enum(TEMPLATE_KINDS)),
  templateDate: optional(
    z.iso.date().refine((day) => day >= first && day <= last, `Must be from ${first} to ${last}`),
  ),
  weekStart: optional(z.literal(WEEKDAYS)),
  language: optional(z.string().max(35)),
};
