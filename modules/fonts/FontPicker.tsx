import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Icon } from '@/components/Icon';
import { Sheet, type Closable } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { SearchField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { SIZE, SPACE } from '@/constants/theme';
import { DEFAULT_FONT } from '@/engine/fonts/bundled';
import { foldText } from '@/engine/search/foldText';

import { FamilyName } from './FamilyName';
import { fontUsed, selectRecentFonts } from './fontsSlice';
import { ImportFontButton } from './ImportFontButton';
import { BUNDLED, useImportedFamilies, type Family } from './useFamilies';

interface Props extends Closable {
  /** `null` is the default font, and nothing a mixed selection. */
  readonly value: string | null | undefined;
  readonly onChange: (fontId: string | null) => void;
}

export function FontPicker({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const imported = useImportedFamilies();
  const recent = useSelector(selectRecentFonts).flatMap((id) =>
    [...imported, ...BUNDLED].filter((family) => family.id === id),
  );
  const section = (title: string, families: readonly Family[]): (string | Family)[] => {
    const found = families.filter(({ name }) => foldText(name).includes(foldText(query.trim())));
    return found.length ? [title, ...found] : [];
  };
  const others = (families: readonly Family[]): Family[] =>
    families.filter((family) => !recent.includes(family));
  const rows = [
    ...section(t('fonts.recent'), recent),
    ...section(t('fonts.yours'), others(imported)),
    ...section(t('fonts.bundled'), others(BUNDLED)),
  ];

  const renderRow = ({ item }: { item: string | Family }): ReactElement => {
    if (typeof item === 'string') {
      return (
        <Typography variant="overline" tone="accentText" style={styles.section}>
          {item}
        </Typography>
      );
    }
    const chosen =
      item.id === (value === null ? DEFAULT_FONT : value) || item.faces.some(({ id }) => id === value);
    const pick = (): void => {
      dispatch(fontUsed(item.id));
      onChange(item.id === DEFAULT_FONT ? null : item.id);
      onClose();
    };
    return (
      <Tappable aria-label={item.name} active={chosen} style={styles.row} onPress={pick}>
        <FamilyName family={item} tone={chosen ? 'accentText' : 'ink'} />
        {chosen && <Icon glyph="check" tone="accentText" />}
      </Tappable>
    );
  };
  return (
    <Sheet tall title={t('fonts.font')} onClose={onClose}>
      <SearchField label={t('fonts.search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Typography tone="muted">{t('fonts.noMatch')}</Typography>}
      />
      <ImportFontButton />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  row: { minHeight: SIZE.target + SPACE.xs, flexDirection: 'row', alignItems: 'center' },
});
