import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { themedStyles } from '@/hooks/useTheme';
import type { StoredNotebook } from '@/services/storage/notebooks';

import { NotebookCard } from './NotebookCard';
import { NotebookMenu } from './NotebookMenu';

const CARD_WIDTH = 190;
const NEW_TILE = 'new';

type ShelfItem = StoredNotebook | typeof NEW_TILE;

interface Props {
  readonly notebooks: readonly StoredNotebook[];
  readonly view: 'grid' | 'list';
  readonly header: ReactElement;
  readonly empty: ReactElement;
  readonly footer: ReactNode;
}

export function NotebookShelf({ notebooks, view, header, empty, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const clearance = useTabBarClearance();
  const width = Math.min(useWindowDimensions().width, SIZE.contentWidth);
  const [menuFor, setMenuFor] = useState<StoredNotebook>();
  const columns = view === 'grid' ? Math.max(2, Math.floor(width / CARD_WIDTH)) : 1;
  const items: readonly ShelfItem[] =
    view === 'grid' && notebooks.length ? [...notebooks, NEW_TILE] : notebooks;

  // The list gets whole rows: its own grid keeps stale heights, so that cards overlap after a change.
  const rows = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => items.at(row * columns + column)),
  );

  const renderItem = (item: ShelfItem): ReactElement =>
    item === NEW_TILE ? (
      <Tappable
        aria-label={t('library.start')}
        style={styles.newTile}
        onPress={() => navigation.navigate('NewNotebook')}
      >
        <Icon glyph="plus" tone="accentText" size={SPACE.xxl} />
        <Typography variant="label" tone="accentText">
          {t('library.start')}
        </Typography>
      </Tappable>
    ) : (
      <NotebookCard
        notebook={item}
        view={view}
        onOpen={() => navigation.navigate('Editor', { notebookId: item.id })}
        onMenu={() => setMenuFor(item)}
      />
    );
  const renderRow = ({ item: row }: { item: (ShelfItem | undefined)[] }): ReactElement => (
    <View style={styles.row}>
      {row.map((item, column) => (
        <View key={column} style={styles.cell}>
          {item && renderItem(item)}
        </View>
      ))}
    </View>
  );
  return (
    <View style={styles.shelf}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: clearance }}
        ListHeaderComponent={<View style={styles.inset}>{header}</View>}
        ListEmptyComponent={<View style={styles.inset}>{empty}</View>}
        ListFooterComponent={<View style={styles.inset}>{footer}</View>}
      />
      {menuFor && <NotebookMenu notebook={menuFor} onClose={() => setMenuFor(undefined)} />}
    </View>
  );
}

const GUTTER = SPACE.sm - 2;

const useStyles = themedStyles((palette) => ({
  shelf: { flex: 1, marginHorizontal: -GUTTER },
  inset: { padding: GUTTER, gap: SPACE.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1, padding: GUTTER },
  newTile: {
    flexGrow: 1,
    minHeight: 176,
    gap: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.strongLine,
  },
}));
