import { Canvas, createPicture, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { usePointerGesture } from '../input/usePointerGesture';
import type { DisplayViewProps } from './display';
import { PictureDisplay } from './PictureDisplay';

/** The canvas also reads its picture from the JS thread, where it may see one that is a little old. */
const PICTURES_KEPT = 8;

function release(picture: SkPicture): void {
  'worklet';
  picture.dispose();
}

/**
 * Frees old pictures on the UI thread, after their successors have arrived there. Each holds a copy of the
 * pixels that the pen last changed, which Skia leaves out of the size that it reports to the garbage collector.
 */
function presenterFor(shown: SharedValue<SkPicture>): (picture: SkPicture) => void {
  const recent: SkPicture[] = [];
  return (picture) => {
    shown.set(picture);
    recent.unshift(picture);
    for (const old of recent.splice(PICTURES_KEPT)) scheduleOnUI(release, old);
  };
}

export function DisplayView({ onDisplay, pointers, pageIdPrefix }: DisplayViewProps): ReactElement {
  const [blank] = useState(() => createPicture(() => {}));
  const picture = useSharedValue(blank);
  useEffect(() => onDisplay(new PictureDisplay(presenterFor(picture))), [onDisplay, picture]);
  return (
    <GestureDetector gesture={usePointerGesture(pointers)}>
      <View style={StyleSheet.absoluteFill} collapsable={false} testID={`${pageIdPrefix}canvas`}>
        <Canvas style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
