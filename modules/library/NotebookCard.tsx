import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cardStyle } from '@/components/cardStyle';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { OVER_CONTENT, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { SyncBadge } from '@/modules/sync';
import type { StoredNotebook } from '@/services/storage/notebooks';

interface Props {
  readonly notebook: StoredNotebook;
  readonly view: 'grid' | 'list';
  readonly onOpen: () => void;
  readonly onMenu: () => void;
}

export function NotebookCard({ notebook, view, onOpen, onMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, coverColor, pageCount, updatedAt, sourcePdfAssetId } = notebook;
  const isGrid = view === 'grid';
  const pages = t('library.pageCount', { count: pageCount });
  const edited = t(isToday(updatedAt) ? 'library.editedToday' : 'library.edited', {
    date: new Date(updatedAt),
  });
  return (
    <View style={styles.cell} testID="notebook-card">
      <Tappable
        aria-label={title}
        accessibilityHint={`${pages}, ${edited}`}
        style={[styles.card, !isGrid && styles.rowCard]}
        onPress={onOpen}
        onLongPress={onMenu}
      >
        <View
          style={[styles.cover, isGrid ? styles.gridCover : styles.rowCover, { backgroundColor: coverColor }]}
        >
          <View style={styles.spine} />
          <Icon
            glyph={sourcePdfAssetId ? 'file-text' : 'feather'}
            color={OVER_CONTENT.sheen}
            size={isGrid ? 28 : 20}
          />
        </View>
        <View style={[styles.text, !isGrid && styles.rowText]}>
          <Typography variant="strong" numberOfLines={isGrid ? 2 : 1}>
            {title}
          </Typography>
          <View style={isGrid ? styles.details : styles.rowDetails}>
            <Typography variant="caption" tone="muted" numberOfLines={1}>
              {pages}
            </Typography>
            <Typography variant="caption" tone="muted" numberOfLines={1}>
              {edited}
            </Typography>
            <SyncBadge notebookId={notebook.id} />
          </View>
        </View>
      </Tappable>
      <IconButton
        glyph="more-vertical"
        label={t('library.actions')}
        accessibilityHint={title}
        style={[styles.menu, !isGrid && styles.rowMenu]}
        onPress={onMenu}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { flexGrow: 1 },
  card: { ...cardStyle(palette), flexGrow: 1, overflow: 'hidden' },
  rowCard: { flexDirection: 'row' },
  cover: { paddingLeft: SPACE.md, alignItems: 'center', justifyContent: 'center' },
  gridCover: { height: 96 },
  rowCover: { width: SIZE.bar },
  spine: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: SPACE.md,
    backgroundColor: OVER_CONTENT.shade,
  },
  text: { flexGrow: 1, flexShrink: 1, padding: SPACE.md, gap: SPACE.xs, justifyContent: 'space-between' },
  details: { marginRight: SIZE.target - SPACE.lg },
  rowText: { paddingRight: SIZE.target },
  rowDetails: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  menu: { position: 'absolute', right: 0, bottom: SPACE.xs },
  rowMenu: { bottom: '50%', marginBottom: -SIZE.target / 2 },
}));
