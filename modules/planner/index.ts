export { plannerSlice } from './plannerSlice';
export { StartDayField } from './StartDayField';
export { useTemplateDefaults } from './useTemplateDefaults';
export { WeekStartPanel } from './WeekStartPanel';
