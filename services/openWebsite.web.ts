import { Linking } from 'react-native';

import type { openWebsite as onPhones } from './openWebsite';

/** In a tab that has no hold on the app's window, where expo-web-browser would open a small pop-up. */
export const openWebsite: typeof onPhones = (url) => Linking.openURL(url);
