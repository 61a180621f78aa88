export { NotebookEditor } from './NotebookEditor';
