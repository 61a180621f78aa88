export { lassoFeature } from './lassoFeature';
export { lassoSlice } from './lassoSlice';
export type { SelectionAction, SelectionSheetProps } from './selectionAction';
export { useSelect } from './useSelection';
