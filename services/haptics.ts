import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function lightTick(): void {
  // A browser's only haptic is a long buzz, and a device without an engine may refuse.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
