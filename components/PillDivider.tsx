import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACE } from '@/constants/theme';

export function PillDivider(): ReactElement {
  return <Divider style={styles.upright} />;
}

const styles = StyleSheet.create({ upright: { width: 1, height: SPACE.xxl, marginHorizontal: SPACE.xs } });
