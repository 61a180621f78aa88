import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SPACE } from '@/constants/theme';
import { addPageAfter } from '@/engine/document/pageEdits';
import { PULL_TO_ADD } from '@/engine/input/PointerRouter';
import { useDerived, useSignal } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

/** Under the last page: pulling on past it adds a page like it, and so does the button. */
export function EndOfPages(): ReactElement | null {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const { camera, input } = stage;
  const endY = useDerived(camera.pose, () => {
    const { y, zoom } = camera.pose.get();
    return camera.viewport.width && camera.isAtEnd ? Math.round(y + camera.layout.height * zoom) : undefined;
  });
  const willAdd = useDerived(input.pull, () => input.pull.get() >= PULL_TO_ADD);

  const add = (): void => {
    const pages = document.pages.get();
    camera.showPage(addPageAfter(document, pages[pages.length - 1]).id);
  };
  useSignal(input.pulledPastEnd, () => {
    stage.tick();
    add();
  });

  if (endY === undefined) return null;
  return (
    <View style={[styles.place, { top: endY + SPACE.md }]}>
      <Button
        glyph="plus"
        variant={willAdd ? 'primary' : 'quiet'}
        label={t(willAdd ? 'pages.releaseToAdd' : 'pages.pullToAdd')}
        onPress={add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});
