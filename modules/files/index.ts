export { OpenFileButton } from './OpenFileButton';
export { fileNameFor, shareNotebookFile } from './shareNotebookFile';
