export { OpenFileButton } from './OpenFileButton';
export { shareNotebookFile } from './shareNotebookFile';
