import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { typesetter } from '@/canvas/text/typesetting';
import { SIZE } from '@/constants/theme';
import { subjectOf } from '@/engine/document/change';
import { tickedAt } from '@/engine/text/box';
import type { TextObject } from '@/engine/text/payload';
import { textBoxAt, TextTool } from '@/engine/tools/TextTool';
import { useSignal, useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

/** A screen reader hears typing from the text field, so this copy can wait for a pause. */
const PAUSE_MS = 700;

/** The text boxes of the pages near the view, in reading order. */
function useNearbyText(): TextObject[] {
  const { document, stage } = useEditor();
  const pageIds = useWatched(stage.loadedPages);
  const [boxes, setBoxes] = useState<TextObject[]>([]);
  useEffect(() => {
    const read = (): void =>
      setBoxes(
        pageIds.flatMap((pageId) =>
          (document.content(pageId)?.where((object) => object.kind === 'text') ?? []).sort(
            (a, b) => a.y - b.y || a.x - b.x,
          ),
        ),
      );
    let timer = setTimeout(read, PAUSE_MS);
    const unsubscribe = document.changes.subscribe(({ objects }) => {
      if (!objects.some((revision) => subjectOf(revision).kind === 'text')) return;
      clearTimeout(timer);
      timer = setTimeout(read, PAUSE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [document, pageIds]);
  return boxes;
}

/** What finished text does with any tool: its tick boxes answer a tap, and a screen reader can read it. */
export function PageText(): ReactElement {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const boxes = useNearbyText();
  useSignal(stage.input.tapped, (tap) => {
    const { page, point } = tap;
    const box = stage.input.tool.get() instanceof TextTool ? undefined : textBoxAt(stage, page, point);
    const ticked = box && tickedAt(typesetter, box, page, point, SIZE.target / 2 / stage.zoom());
    if (!ticked || tap.answered) return;
    tap.answered = true;
    document.edit({ put: [ticked] });
    stage.tick();
  });

  const spoken = ({ payload: { content, paragraphs } }: TextObject): string =>
    content
      .split('\n')
      .map((item, at) =>
        paragraphs[at].list === 'tick'
          ? t(paragraphs[at].ticked ? 'text.ticked' : 'text.unticked', { item })
          : item,
      )
      .join('\n');
  return (
    <View style={styles.unseen}>
      {boxes.map((box) => (
        <Text key={box.id} numberOfLines={1} style={styles.line}>
          {spoken(box)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, pointerEvents: 'none' },
  line: { height: 1, color: 'transparent' },
});
