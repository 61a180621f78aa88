import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { usePointerGesture } from '../input/usePointerGesture';
import type { DisplayViewProps } from './display';
import { PictureDisplay } from './PictureDisplay';

export function DisplayView({ onDisplay, pointers, pageIdPrefix }: DisplayViewProps): ReactElement {
  const [blank] = useState(() => createPicture(() => {}));
  const picture = useSharedValue(blank);
  useEffect(() => onDisplay(new PictureDisplay((next) => picture.set(next))), [onDisplay, picture]);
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
