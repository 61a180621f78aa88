import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { pageDrawings } from '@/canvas/paint/pageDrawings';
import { renderImageUri } from '@/canvas/paint/renderImage';
import { PAPER_TONES } from '@/constants/paper';
import { subjectOf } from '@/engine/document/change';
import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { pageRect, type Page } from '@/engine/model/page';

/** Long enough that a list which is flung past does not load every page, and that writing is not followed stroke by stroke. */
const FIRST_AFTER_MS = 60;
const AGAIN_AFTER_MS = 1500;

interface Props {
  readonly document: NotebookDocument;
  readonly page: Page;
  /** The page is fitted inside this box. */
  readonly width: number;
  readonly height: number;
}

export function PageThumbnail({ document, page, width, height }: Props): ReactElement {
  const zoom = Math.min(width / page.width, height / page.height);
  const [picture, setPicture] = useState<{ pageId: string; uri: string }>();

  useEffect(() => {
    let wanted = true;
    const render = async (): Promise<void> => {
      const rect = pageRect(page);
      const uri = await document.withPages([page.id], ([content]) =>
        renderImageUri(
          pageDrawings(page, document.notebook.get(), content, rect),
          rect,
          zoom * PixelRatio.get(),
        ),
      );
      if (wanted) setPicture({ pageId: page.id, uri });
    };
    let timer = setTimeout(render, FIRST_AFTER_MS);
    const unsubscribe = document.changes.subscribe(({ objects }) => {
      if (!objects.some((revision) => subjectOf(revision).pageId === page.id)) return;
      clearTimeout(timer);
      timer = setTimeout(render, AGAIN_AFTER_MS);
    });
    return () => {
      wanted = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [document, page, zoom]);

  const size = { width: page.width * zoom, height: page.height * zoom };
  return (
    <View style={[size, { backgroundColor: PAPER_TONES[page.paperColor].paper }]}>
      {picture?.pageId === page.id && (
        <Image source={picture.uri} accessibilityLabel="" cachePolicy="none" style={size} />
      )}
    </View>
  );
}
