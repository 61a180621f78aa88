import type { Language } from './languages';

/** The days that a template may be dated to. */
export const PLANNER_DAYS = { first: '1900-01-01', last: '2999-12-31' } as const;

/** The first and last hour of a daily page's schedule. */
export const SCHEDULE_HOURS = { first: 7, last: 21 } as const;

const en = {
  week: 'Week {number}',
  schedule: 'Schedule',
  toDo: 'To do',
  notes: 'Notes',
  goals: 'Goals',
  grateful: 'Grateful for',
  list: 'List',
};

export type TemplateWords = typeof en;

/** Printed on a page in the language that it was made in, whatever the interface shows now, so i18next has no part. */
export const TEMPLATE_WORDS = {
  en,
  es: {
    week: 'Semana {number}',
    schedule: 'Horario',
    toDo: 'Tareas',
    notes: 'Notas',
    goals: 'Objetivos',
    grateful: 'Doy gracias por',
    list: 'Lista',
  },
  fr: {
    week: 'Semaine {number}',
    schedule: 'Programme',
    toDo: 'À faire',
    notes: 'Notes',
    goals: 'Objectifs',
    grateful: 'Gratitude',
    list: 'Liste',
  },
  de: {
    week: 'Woche {number}',
    schedule: 'Tagesplan',
    toDo: 'Aufgaben',
    notes: 'Notizen',
    goals: 'Ziele',
    grateful: 'Dankbar für',
    list: 'Liste',
  },
  ja: {
    week: '第{number}週',
    schedule: '予定',
    toDo: 'やること',
    notes: 'メモ',
    goals: '目標',
    grateful: '感謝していること',
    list: 'リスト',
  },
} satisfies Record<Language, TemplateWords>;

/** What templates add to each paper's tones. */
export const TEMPLATE_TONES = {
  white: { muted: '#64748B', heading: '#4F46E5', wash: '#EEF0FB' },
  cream: { muted: '#75684B', heading: '#9A4A2F', wash: '#F3EAD3' },
  dark: { muted: '#A1A1AA', heading: '#A5ADFB', wash: '#2B2D36' },
} as const;
