import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Labeled } from './Labeled';
import { Typography } from './Typography';

interface Props extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly error?: string;
}

export function TextField({ label, error, ...props }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Labeled label={label}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        {...props}
        style={[styles.input, !!error && styles.invalid]}
      />
      {!!error && (
        <Typography variant="detail" tone="danger" role="alert">
          {error}
        </Typography>
      )}
    </Labeled>
  );
}

export function SearchField({ label, ...props }: Omit<Props, 'error'>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.search}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={[styles.input, styles.searchInput]}
      />
      <View style={styles.searchIcon}>
        <Icon glyph="search" tone="muted" size={18} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    ...TYPE.body,
    minHeight: SIZE.target + SPACE.xs,
    paddingHorizontal: SPACE.lg,
    color: palette.ink,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    outlineColor: palette.accent,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: SIZE.target, borderRadius: RADIUS.pill },
  searchIcon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
}));
