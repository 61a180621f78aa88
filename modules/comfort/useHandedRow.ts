import type { ViewStyle } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsLeftHanded } from './comfortSlice';

/** The style of a row whose sides swap in the left-handed layout. */
export function useHandedRow(): ViewStyle {
  return { flexDirection: useSelector(selectIsLeftHanded) ? 'row-reverse' : 'row' };
}
