import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import type { DrawOp } from '@/engine/drawing/ops';
import { rectAt } from '@/engine/geometry/rect';

import { renderImageUri } from './paint/renderImage';

interface Props {
  readonly ops: readonly DrawOp[];
  readonly width: number;
  readonly height: number;
  /** Screen pixels a point. */
  readonly zoom?: number;
}

/** Drawing ops as a small picture, by the page's own painter: for samples and previews. */
export function DrawingImage({ ops, width, height, zoom = 1 }: Props): ReactElement {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    let wanted = true;
    void renderImageUri([ops], rectAt(0, 0, width / zoom, height / zoom), zoom * PixelRatio.get()).then(
      (result) => wanted && setUri(result),
    );
    return () => void (wanted = false);
  }, [ops, width, height, zoom]);
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit="fill"
      style={{ width, height }}
    />
  );
}
