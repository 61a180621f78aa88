import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';
import { sequenceEnd } from '@/engine/planner/sequence';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';
import { useCurrentPage, useEditor } from '@/modules/notebook';

import { AddPageSheet } from './AddPageSheet';
import { PageActionsSheet } from './PageActionsSheet';
import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL = { width: 92, height: 124 };

interface Props {
  readonly columns: number;
  readonly onPick?: () => void;
}

/** Thumbnails of the pages, to go to, add, copy, move and delete them. */
export function PageStrip({ columns, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { document, stage } = useEditor();
  const pages = useWatched(document.pages);
  const current = useCurrentPage();
  const [firstShown] = useState(current?.index);
  const [actionsFor, setActionsFor] = useState<Id>();
  const [addingAfter, setAddingAfter] = useState<Page>();

  const list = useRef<FlashListRef<Page>>(null);
  const currentIndex = current?.index;
  useEffect(() => {
    if (currentIndex === undefined || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // The first and last in sight may be cut off.
    if (endIndex >= 0 && (currentIndex <= startIndex || currentIndex >= endIndex))
      void list.current.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
  }, [currentIndex]);

  const renderPage = ({ item: page, index }: { item: Page; index: number }): ReactElement => {
    const isCurrent = page.id === current?.page.id;
    const number = index + 1;
    return (
      <View style={styles.cell}>
        <Tappable
          aria-label={t('pages.page', { number })}
          active={isCurrent}
          style={[styles.frame, isCurrent && styles.current]}
          onLongPress={() => setActionsFor(page.id)}
          onPress={() => {
            stage.camera.showPage(page.id);
            onPick?.();
          }}
        >
          <PageThumbnail document={document} page={page} {...THUMBNAIL} />
        </Tappable>
        <Row style={styles.caption}>
          <Typography variant="label" tone={isCurrent ? 'accentText' : 'muted'}>
            {number}
          </Typography>
          <IconButton
            glyph="more-horizontal"
            label={t('pages.actions', { number })}
            onPress={() => setActionsFor(page.id)}
          />
        </Row>
      </View>
    );
  };
  return (
    <>
      <FlashList
        ref={list}
        data={pages}
        numColumns={columns}
        initialScrollIndex={firstShown || undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ id }) => id}
        renderItem={renderPage}
      />
      <Button
        variant={columns === 1 ? 'tile' : 'secondary'}
        glyph="plus"
        label={t('pages.add')}
        onPress={() => setAddingAfter(current && sequenceEnd(pages, current.page))}
      />
      {actionsFor && <PageActionsSheet pageId={actionsFor} onClose={() => setActionsFor(undefined)} />}
      {addingAfter && (
        <AddPageSheet after={addingAfter} onAdded={onPick} onClose={() => setAddingAfter(undefined)} />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { alignItems: 'center' },
  frame: {
    width: THUMBNAIL.width + SPACE.md,
    height: THUMBNAIL.height + SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.desk,
  },
  current: { borderColor: palette.accent },
  caption: { width: THUMBNAIL.width, paddingLeft: SPACE.sm, justifyContent: 'space-between' },
}));
