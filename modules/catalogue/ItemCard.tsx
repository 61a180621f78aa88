import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/Button';
import { Icon, type Glyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { ProgressMeter } from '@/components/ProgressMeter';
import { Row } from '@/components/Row';
import { Typography } from '@/components/Typography';
import { RADIUS, SPACE } from '@/constants/theme';
import type { LibraryItem } from '@/engine/api/catalogue';
import type { Id } from '@/engine/model/ids';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';
import { useDerived } from '@/hooks/useWatched';

import { itemDownloaded } from './catalogueSlice';
import { downloadItem, downloads } from './downloads';

const GLYPHS: Record<LibraryItem['category'], Glyph> = {
  books: 'book-open',
  planners: 'calendar',
  drawing: 'pen-tool',
  study: 'award',
};

interface Props {
  readonly item: LibraryItem;
  /** The notebook that was made of it, while that is in the Library. */
  readonly downloadedAs?: Id;
}

export function ItemCard({ item, downloadedAs }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const download = useDerived(downloads, () => downloads.get()[item.id]);
  const { title, description } = item;
  const open = (notebookId: Id): void => navigation.navigate('Editor', { notebookId });
  const start = (): void =>
    void downloadItem(item, open).then(
      (notebookId) => notebookId && dispatch(itemDownloaded({ itemId: item.id, notebookId })),
    );
  return (
    <Panel>
      <Row gap={SPACE.md}>
        <View style={styles.badge}>
          <Icon glyph={GLYPHS[item.category]} tone="accentText" size={SPACE.xxl} />
        </View>
        <View style={styles.fill}>
          <Typography variant="heading">{title}</Typography>
          {!!description && (
            <Typography variant="detail" tone="muted">
              {description}
            </Typography>
          )}
        </View>
      </Row>
      <Row gap={SPACE.md}>
        <View style={styles.fill}>
          {download ? (
            <ProgressMeter label={t('catalogue.downloading', { title })} progress={download.progress} />
          ) : (
            <Typography variant="caption" tone="muted">
              {t('catalogue.size', { kilobytes: Math.ceil(item.sizeBytes / 1000) })}
            </Typography>
          )}
        </View>
        {downloadedAs && !download ? (
          <>
            <IconButton
              glyph="download"
              variant="outlined"
              label={t('catalogue.downloadItem', { title })}
              onPress={start}
            />
            <Button
              glyph="check"
              label={t('catalogue.open')}
              aria-label={t('catalogue.openItem', { title })}
              onPress={() => open(downloadedAs)}
            />
          </>
        ) : (
          <Button
            glyph={download ? 'x' : 'download'}
            label={t(download ? 'common.cancel' : 'catalogue.download')}
            aria-label={t(download ? 'catalogue.cancelItem' : 'catalogue.downloadItem', { title })}
            disabled={download && download.progress === undefined}
            onPress={download?.cancel ?? start}
          />
        )}
      </Row>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: { padding: SPACE.lg, borderRadius: RADIUS.control, backgroundColor: palette.accentWash },
  fill: { flex: 1 },
}));
