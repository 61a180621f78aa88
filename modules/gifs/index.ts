export { GifSheet } from './GifSheet';
