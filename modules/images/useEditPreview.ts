import pLimit from 'p-limit';
import { useEffect, useState } from 'react';

import { recolor } from '@/canvas/images/recolor';
import { NO_EDIT, type ImageEdit } from '@/engine/images/imageEdit';
import type { Id } from '@/engine/model/ids';

import { openEditSource, type EditSource } from './openEditSource';

// One at a time, so that a moving slider skips the previews that it has passed, and none outlives its source.
const inTurn = pLimit(1);

/** Nothing while the image loads, and `null` if it cannot be read. */
export function useEditSource(assetId: Id): EditSource | null | undefined {
  const [source, setSource] = useState<EditSource | null>();
  useEffect(() => {
    const opening = openEditSource(assetId).catch(() => null);
    void opening.then(setSource);
    return () => void opening.then((opened) => inTurn(() => opened?.preview.dispose()));
  }, [assetId]);
  return source;
}

/** The address of a small picture of the whole image with the edit's colours. */
export function useEditPreview({ preview }: EditSource, edit: ImageEdit): string | undefined {
  const { brightness, contrast, saturation, keying } = edit;
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    let wanted = true;
    const colors = { ...NO_EDIT, brightness, contrast, saturation, keying };
    void inTurn(async () => {
      if (wanted)
        setUri(await recolor(preview, colors, (image) => `data:image/png;base64,${image.encodeToBase64()}`));
    });
    return () => void (wanted = false);
  }, [preview, brightness, contrast, saturation, keying]);
  return uri;
}
