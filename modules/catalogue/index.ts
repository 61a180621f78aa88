export { catalogueSlice } from './catalogueSlice';
export { ContentLibrary } from './ContentLibrary';
export { Listing } from './Listing';
