export { AppearancePanel } from './AppearancePanel';
export { LanguageFollower } from './LanguageFollower';
export { LanguagePanel } from './LanguagePanel';
export { preferencesChanged, preferencesSlice, selectPreferences } from './preferencesSlice';
