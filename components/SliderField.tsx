import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { clamp } from '@/engine/geometry/point';
import { usePalette } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Labeled } from './Labeled';
import { Row } from './Row';

interface Props {
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  /** The value as it is shown, with its unit. */
  readonly display: string;
  readonly onChange: (value: number) => void;
}

/** The buttons at its ends give exact steps, and serve a keyboard. */
export function SliderField({ label, value, min, max, step, display, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const set = (next: number): void =>
    onChange(clamp(Number((Math.round(next / step) * step).toFixed(4)), min, max));
  return (
    <Labeled label={label} value={display}>
      <Row style={styles.row}>
        <IconButton
          glyph="minus"
          variant="outlined"
          label={t('common.decrease', { label })}
          onPress={() => set(value - step)}
        />
        <Slider
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={display}
          style={styles.slider}
          // Counted from its start, since the slider takes a value of 0 for none and goes to its minimum.
          value={value - min}
          maximumValue={max - min}
          step={step}
          tapToSeek
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.strongLine}
          thumbTintColor={palette.accent}
          onValueChange={(along) => set(min + along)}
        />
        <IconButton
          glyph="plus"
          variant="outlined"
          label={t('common.increase', { label })}
          onPress={() => set(value + step)}
        />
      </Row>
    </Labeled>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -SPACE.xs }, slider: { flex: 1, height: SIZE.target } });
