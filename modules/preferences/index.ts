export { AppearancePanel } from './AppearancePanel';
export { preferencesChanged, preferencesSlice, selectPreferences } from './preferencesSlice';
