export { EditorContext, useActiveTool, useEditor, type Editor } from './editorContext';
export type { EditorFeature, SheetEntry, ToggleEntry, ToolEntry } from './feature';
export {
  acquireNotebook,
  closeIfIdle,
  forgetNotebook,
  hasUnsavedWork,
  isInUse,
  notebookReplaced,
  relabel,
  saveAll,
  withNotebook,
  type OpenNotebook,
} from './openNotebooks';
export { PaperSample } from './PaperSample';
export { placeInView } from './placeInView';
export { SaveWarning } from './SaveWarning';
export { selectChosenTool, selectPreviousTool, toolChosen, toolSlice, toolsReset } from './toolSlice';
export { travel } from './travel';
export { useCurrentPage } from './useCurrentPage';
