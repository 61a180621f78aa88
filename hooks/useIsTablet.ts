import { useWindowDimensions } from 'react-native';

import { SIZE } from '@/constants/theme';

/** A phone on its side is wide but short, and keeps the phone layout. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SIZE.tabletWidth && height >= SIZE.sheetWidth;
}
