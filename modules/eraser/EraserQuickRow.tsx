import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Pill } from '@/components/Pill';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SizeDots } from '@/components/SizeDots';
import { ERASER_SIZES } from '@/constants/ink';
import { SPACE } from '@/constants/theme';

import { eraserChanged, selectEraser } from './eraserSlice';

const MODES = ['whole', 'partial'] as const;

export function EraserMode(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label={t('eraser.mode')}
      choices={MODES.map((value) => ({ value, label: t(`eraser.modes.${value}`) }))}
      value={useSelector(selectEraser).mode}
      onChange={(mode) => dispatch(eraserChanged({ mode }))}
    />
  );
}

export function EraserQuickRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { size } = useSelector(selectEraser);
  return (
    <Pill label={t('pens.quickRow')}>
      <View style={styles.mode}>
        <EraserMode />
      </View>
      <SizeDots
        sizes={ERASER_SIZES.quick}
        value={size}
        onChange={(next) => dispatch(eraserChanged({ size: next }))}
      />
    </Pill>
  );
}

const styles = StyleSheet.create({ mode: { width: 184, marginHorizontal: SPACE.sm } });
