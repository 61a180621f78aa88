import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SIZE, SPACE } from '@/constants/theme';

import { ColorPickerSheet } from './ColorPickerSheet';
import { colorUsed } from './colorsSlice';
import { MoreColorsButton } from './MoreColorsButton';
import { SwatchRow, type ColorChoice } from './SwatchRow';

interface Props extends ColorChoice {
  readonly label: string;
  /** The colours that are one tap away. Those that do not fit on one line are in the picker. */
  readonly suggestions: readonly string[];
}

/** The one way to choose a colour, for every tool and the cover. */
export function ColorField({ label, value, suggestions, onChange }: Props): ReactElement {
  const dispatch = useDispatch();
  const [isPicking, setPicking] = useState(false);
  const [measured, setMeasured] = useState<number>();
  // Until it is measured, the field is taken to span a sheet, so that the sheet opens at its right height.
  const sheetWidth = Math.min(useWindowDimensions().width, SIZE.sheetWidth) - 2 * SPACE.xl;
  const shown = suggestions.slice(0, Math.max(1, Math.floor((measured ?? sheetWidth) / SIZE.target) - 1));
  const choose = (color: string): void => {
    dispatch(colorUsed(color));
    onChange(color);
  };
  return (
    <View onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      <SwatchRow label={label} colors={shown} value={value} onChange={choose}>
        <MoreColorsButton
          color={value && !shown.includes(value) ? value : undefined}
          onPress={() => setPicking(true)}
        />
      </SwatchRow>
      {isPicking && (
        <ColorPickerSheet
          title={label}
          value={value}
          suggestions={suggestions.slice(shown.length)}
          onChange={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
