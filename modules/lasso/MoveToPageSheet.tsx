import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { messageOf, notify } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { IDENTITY } from '@/engine/geometry/matrix';
import type { Page } from '@/engine/model/page';
import { moveSelectionTo } from '@/engine/selection/edits';
import { extentOfAll } from '@/engine/selection/extent';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';
import { PageThumbnail } from '@/modules/pages';

import { useSelection } from './useSelection';

const THUMBNAIL = { width: 180, height: 180 };

/** For a page that is too far to drag to. The objects keep their place on the paper. */
export function MoveToPageSheet({ from, onClose }: Closable & { readonly from: Page }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { document, stage } = useEditor();
  const selection = useSelection();
  const pages = useWatched(document.pages);
  const [chosen, setChosen] = useState(() => {
    const number = pages.findIndex(({ id }) => id === from.id) + 1;
    return number < pages.length ? number + 1 : number - 1;
  });
  const number = Math.min(chosen, pages.length);
  const target = pages[number - 1];

  const move = (): void => {
    onClose();
    document
      .withPages([target.id], () => {
        moveSelectionTo(selection, target, IDENTITY);
        stage.camera.showPage(target.id);
        const moved = selection.current.get();
        if (moved) stage.camera.reveal(target.id, extentOfAll(moved.objects));
      })
      .catch((error: unknown) =>
        notify({ isError: true, message: t('lasso.failed', { cause: messageOf(error) }) }),
      );
  };
  return (
    <Sheet title={t('lasso.moveToPage')} onClose={onClose}>
      <View style={styles.picture}>
        <PageThumbnail document={document} page={target} {...THUMBNAIL} />
      </View>
      <SliderField
        label={t('lasso.page')}
        value={number}
        min={1}
        max={pages.length}
        step={1}
        display={t('lasso.pageOf', { number, total: pages.length })}
        onChange={setChosen}
      />
      <Button variant="primary" label={t('lasso.move')} disabled={target.id === from.id} onPress={move} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: { alignSelf: 'center', borderWidth: 1, borderColor: palette.line },
}));
