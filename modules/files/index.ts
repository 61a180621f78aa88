export { AddFilesButton } from './AddFilesButton';
export { OpenFileButton } from './OpenFileButton';
export { reportAddFailure } from './reportAddFailure';
export { fileNameFor, shareNotebookFile } from './shareNotebookFile';
export { buildSyncedFile, fetchSyncedFile } from './syncedFile';
