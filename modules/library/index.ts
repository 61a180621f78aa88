export { Bin } from './Bin';
export { Library } from './Library';
export { librarySlice } from './librarySlice';
export { NewNotebookForm } from './NewNotebookForm';
export { useLibrary } from './useLibrary';
