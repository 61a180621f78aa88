import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { COLOR_PALETTES } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { parseHex } from '@/engine/color/hex';
import { themedStyles } from '@/hooks/useTheme';
import { EditorContext } from '@/modules/notebook';

import { selectRecentColors } from './colorsSlice';
import { EyedropperSheet } from './EyedropperSheet';
import { HueAndShade } from './HueAndShade';
import { OwnColors } from './OwnColors';
import { SwatchRow, type ColorChoice } from './SwatchRow';
import { useColorName } from './useColorName';

const METHODS = ['ready', 'mix'] as const;
const PALETTE_NAMES = Object.keys(COLOR_PALETTES) as (keyof typeof COLOR_PALETTES)[];
const DROPPER = { path: 'M14 6l2.5-2.5a2.8 2.8 0 0 1 4 4L18 10M12 4l8 8M13 7l-9 9v4h4l9-9' };

interface Props extends ColorChoice, Closable {
  readonly title: string;
  readonly suggestions: readonly string[];
}

/** Reports the colour once, however it is closed, so that trying colours out makes one edit. */
export function ColorPickerSheet({ title, value, suggestions, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useColorName();
  const isInEditor = useContext(EditorContext) !== undefined;
  const recent = useSelector(selectRecentColors);
  const [color, setColor] = useState(value);
  const [typed, setTyped] = useState<string>();
  const [isRefused, setRefused] = useState(false);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('ready');
  const [isDropping, setDropping] = useState(false);

  const choose = (next: string | undefined, text?: string): void => {
    setColor(next);
    setTyped(text);
    setRefused(false);
  };
  const close = (): void => {
    if (color && color !== value) onChange(color);
    onClose();
  };
  const finish = (): void => (typed && !parseHex(typed) ? setRefused(true) : close());
  // Half-typed text passes through other valid codes, and none of them may be left chosen.
  const type = (text: string): void => choose(parseHex(text) ?? value, text);
  const choice: ColorChoice = { value: color, onChange: choose };

  return (
    <Sheet title={title} onClose={close}>
      <Row style={styles.summary}>
        <View style={styles.fill}>
          <TextField
            label={t('colors.hex')}
            value={typed ?? color ?? ''}
            error={isRefused ? t('colors.hexRule') : undefined}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="done"
            onChangeText={type}
            onSubmitEditing={finish}
          />
        </View>
        <View style={[styles.fill, styles.named]}>
          <Typography variant="label" numberOfLines={1} aria-live="polite">
            {color ? nameOf(color) : ' '}
          </Typography>
          <Row>
            <View style={[styles.sample, { backgroundColor: color }]} />
            {isInEditor && (
              <IconButton
                glyph={DROPPER}
                variant="outlined"
                label={t('colors.eyedropper')}
                onPress={() => setDropping(true)}
              />
            )}
          </Row>
        </View>
      </Row>
      <SegmentedControl
        label={t('colors.method')}
        choices={METHODS.map((each) => ({ value: each, label: t(`colors.${each}`) }))}
        value={method}
        onChange={setMethod}
      />
      <View style={styles.groups}>
        {method === 'mix' ? (
          <HueAndShade {...choice} />
        ) : (
          PALETTE_NAMES.map((name) => (
            <SwatchRow
              key={name}
              label={t(`colors.palettes.${name}`)}
              colors={COLOR_PALETTES[name]}
              {...choice}
            />
          ))
        )}
        {suggestions.length > 0 && (
          <SwatchRow label={t('colors.palettes.suggested')} colors={suggestions} {...choice} />
        )}
        {recent.length > 0 && <SwatchRow label={t('colors.recent')} colors={recent} {...choice} />}
        <OwnColors {...choice} />
      </View>
      <Button variant="primary" label={t('common.done')} onPress={finish} />
      {isDropping && <EyedropperSheet onPick={choose} onClose={() => setDropping(false)} />}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  named: { gap: SPACE.sm },
  sample: {
    flex: 1,
    height: SIZE.target + SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.strongLine,
  },
  groups: { gap: SPACE.xs },
}));
