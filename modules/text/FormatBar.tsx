import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { Glyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { PillDivider } from '@/components/PillDivider';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useFontName } from '@/modules/fonts';

import { BoxSheet } from './BoxSheet';
import { FontSheet } from './FontSheet';
import { ALIGN_GLYPHS, COLOR_GLYPH, LIST_GLYPHS, MARK_GLYPHS, STYLES_GLYPH } from './glyphs';
import { LettersSheet } from './LettersSheet';
import { ParagraphSheet } from './ParagraphSheet';
import { StylesSheet } from './StylesSheet';
import { useFormatting } from './useFormatting';
import { useTextSession } from './useTextSession';

const SHEETS = {
  styles: StylesSheet,
  font: FontSheet,
  letters: LettersSheet,
  paragraph: ParagraphSheet,
  box: BoxSheet,
};
const MARKS = ['bold', 'italic', 'underline', 'strike'] as const;
const LISTS = ['bullet', 'number', 'tick'] as const;
const MIXED = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-checked']: 'mixed' };

interface ToggleProps {
  readonly glyph: Glyph;
  readonly label: string;
  /** Nothing for a mixed selection. */
  readonly value: boolean | undefined;
  readonly onChange: (value: boolean) => void;
}

function Toggle({ value, onChange, ...button }: ToggleProps): ReactElement {
  const styles = useStyles();
  const isMixed = value === undefined;
  return (
    <View>
      <IconButton {...button} active={value} {...(isMixed && MIXED)} onPress={() => onChange(!value)} />
      {isMixed && <View style={[styles.under, styles.mixed]} />}
    </View>
  );
}

function Chip({
  text,
  label,
  onPress,
}: Record<'text' | 'label', string> & { readonly onPress: () => void }): ReactElement {
  return (
    <Tappable aria-label={label} style={useStyles().chip} onPress={onPress}>
      <Typography variant="label" numberOfLines={1}>
        {text}
      </Typography>
    </Tappable>
  );
}

export function FormatBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useTextSession();
  const { look, side, isEditing, change } = useFormatting();
  const { chars, paragraph } = look;
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const OpenSheet = open && SHEETS[open];
  const fontName = useFontName(chars.fontId ?? null);
  const name = chars.fontId === undefined ? t('text.mixed') : fontName;
  const size = chars.size === undefined ? t('text.mixed') : t('text.points', { value: chars.size });
  return (
    <>
      <Pill label={t('text.bar')}>
        <IconButton
          glyph="check"
          label={t('text.done')}
          disabled={!isEditing}
          onPress={() => session.close()}
        />
        <Chip text={name} label={t('text.font', { name })} onPress={() => setOpen('font')} />
        <Chip text={size} label={t('text.sizeOf', { size })} onPress={() => setOpen('letters')} />
        {MARKS.map((mark) => (
          <Toggle
            key={mark}
            glyph={MARK_GLYPHS[mark]}
            label={t(`text.${mark}`)}
            value={chars[mark]}
            onChange={(on) => change({ chars: { [mark]: on } })}
          />
        ))}
        <View>
          <IconButton glyph={COLOR_GLYPH} label={t('text.color')} onPress={() => setOpen('letters')} />
          <View
            style={[
              styles.under,
              chars.color === undefined ? styles.mixed : styles.color,
              !!chars.color && { backgroundColor: chars.color },
            ]}
          />
        </View>
        <PillDivider />
        <IconButton
          glyph={ALIGN_GLYPHS[side ?? 'left']}
          label={t('text.paragraph')}
          onPress={() => setOpen('paragraph')}
        />
        {LISTS.map((list) => (
          <Toggle
            key={list}
            glyph={LIST_GLYPHS[list]}
            label={t(`text.list.${list}`)}
            value={paragraph.list && paragraph.list === list}
            onChange={(on) => change({ paragraph: { list: on ? list : 'none', ticked: false } })}
          />
        ))}
        <PillDivider />
        <IconButton glyph={STYLES_GLYPH} label={t('text.styles.label')} onPress={() => setOpen('styles')} />
        <IconButton glyph="square" label={t('text.box')} onPress={() => setOpen('box')} />
      </Pill>
      {OpenSheet && <OpenSheet onClose={() => setOpen(undefined)} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    minWidth: SIZE.target,
    maxWidth: 120,
    height: SIZE.target,
    paddingHorizontal: SPACE.sm,
    justifyContent: 'center',
  },
  under: { position: 'absolute', alignSelf: 'center', borderRadius: 2, pointerEvents: 'none' },
  mixed: { bottom: SPACE.xs, width: SPACE.md, height: 2, backgroundColor: palette.accentText },
  color: {
    bottom: SPACE.sm,
    width: SIZE.icon,
    height: 5,
    borderWidth: 1,
    borderColor: palette.strongLine,
    backgroundColor: palette.ink,
  },
}));
