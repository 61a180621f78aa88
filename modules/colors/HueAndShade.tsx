import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { RAINBOW } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';

import type { ColorChoice } from './SwatchRow';

const THUMB = 28;

export function HueAndShade({ value = RAINBOW[0], onChange }: ColorChoice): ReactElement {
  const { t } = useTranslation();
  return (
    <ColorPicker
      value={value}
      boundedThumb
      thumbSize={THUMB}
      sliderThickness={SIZE.target}
      enableColorAnnouncements={false}
      style={styles.picker}
      onCompleteJS={({ hex }) => onChange(hex.toUpperCase())}
    >
      <Panel1
        accessibilityLabel={t('colors.shade')}
        accessibilityHint={t('colors.shadeHint')}
        style={styles.shade}
      />
      <HueSlider accessibilityLabel={t('colors.hue')} style={styles.hue} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.md, marginBottom: SPACE.sm },
  shade: { height: 200, borderRadius: RADIUS.control },
  hue: { borderRadius: RADIUS.control },
});
