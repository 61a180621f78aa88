export { AddFilesButton } from './AddFilesButton';
export { attachmentsOf } from './attachments';
export { OpenFileButton } from './OpenFileButton';
export { openNotebookFile } from './openNotebookFile';
export { reportAddFailure } from './reportAddFailure';
export { fileNameFor, shareNotebookFile } from './shareNotebookFile';
export { buildSyncedFile, fetchSyncedFile } from './syncedFile';
