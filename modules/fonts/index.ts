export { FontPicker } from './FontPicker';
export { FontsPanel, FontsScreen } from './FontsScreen';
export { fontsSlice } from './fontsSlice';
export { useFontName } from './useFamilies';
