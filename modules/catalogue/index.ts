export { ContentLibrary } from './ContentLibrary';
export { Listing } from './Listing';
