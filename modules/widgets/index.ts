export { WidgetUpdates } from './WidgetUpdates';
