import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { ChoiceProps } from './SegmentedControl';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

interface Props<Value> extends ChoiceProps<Value> {
  readonly renderPicture?: (value: Value) => ReactNode;
}

/** A choice between more options than a segmented control holds, each with a picture if it has one. */
export function ChoiceTiles<Value>({
  label,
  choices,
  value,
  onChange,
  renderPicture,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            style={[styles.tile, !renderPicture && styles.chip, chosen && styles.chosen]}
            onPress={() => onChange(choice.value)}
          >
            {renderPicture?.(choice.value)}
            <Typography variant={renderPicture ? 'caption' : 'label'} tone={chosen ? 'accentText' : 'muted'}>
              {choice.label}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    padding: SPACE.xs,
    gap: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chip: { paddingHorizontal: SPACE.md, backgroundColor: palette.raised },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
