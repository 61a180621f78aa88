import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OVER_CONTENT, RADIUS } from '@/constants/theme';
import { heightOf, widthOf } from '@/engine/geometry/rect';
import type { ZoomWindow } from '@/engine/view/ZoomWindow';
import { useSignal, useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { openWindow } from './windowState';

/** Marks on the page what the strip shows. */
export function WindowFrame(): ReactElement | null {
  const zoomWindow = useWatched(openWindow);
  return zoomWindow ? <Frame zoomWindow={zoomWindow} /> : null;
}

function Frame({ zoomWindow }: { readonly zoomWindow: ZoomWindow }): ReactElement | null {
  const { camera, input } = useEditor().stage;
  const [frame, setFrame] = useState(zoomWindow.frame);
  useEffect(() => input.addMovable(zoomWindow), [input, zoomWindow]);
  useSignal(camera.pose, () => setFrame(zoomWindow.frame));
  useSignal(zoomWindow.strip.pose, () => {
    const { place } = zoomWindow;
    if (place) camera.reveal(place.slot.page.id, place.rect);
    setFrame(zoomWindow.frame);
  });
  if (!frame) return null;
  const box = { left: frame.minX, top: frame.minY, width: widthOf(frame), height: heightOf(frame) };
  return <View testID="zoom-frame" style={[styles.frame, box]} />;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADIUS.small / 2,
    borderColor: OVER_CONTENT.accent,
    pointerEvents: 'none',
  },
});
