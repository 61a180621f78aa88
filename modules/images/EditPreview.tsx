import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IMAGE_BACKING } from '@/constants/media';
import { OVER_CONTENT, PALETTES, SIZE } from '@/constants/theme';
import { distance, type Point } from '@/engine/geometry/point';
import { cornersOf, type Rect } from '@/engine/geometry/rect';
import { withEdges, type ImageEdit } from '@/engine/images/imageEdit';

import type { EditSource } from './openEditSource';
import { useEditPreview } from './useEditPreview';

/** Of the window's height. */
const HEIGHT_SHARE = 0.3;
/** Room around the image for half a touch target at each corner. */
const MARGIN = SIZE.target / 2;
const HANDLE = 18;

interface Props {
  readonly source: EditSource;
  readonly edit: ImageEdit;
  /** Given while the crop's corners can be dragged. */
  readonly onCrop?: (crop: Rect) => void;
  /** Given while a colour can be picked. The point is in shares of the unflipped image's sides. */
  readonly onPick?: (at: Point) => void;
}

export function EditPreview({ source, edit, onCrop, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const uri = useEditPreview(source, edit);
  const [room, setRoom] = useState(2 * MARGIN);
  const [corner, setCorner] = useState(0);
  const tallest = useWindowDimensions().height * HEIGHT_SHARE;
  const zoom = Math.min((room - 2 * MARGIN) / source.size.width, tallest / source.size.height);
  const [width, height] = [source.size.width * zoom, source.size.height * zoom];
  const { crop, flipX, flipY } = edit;
  const corners = cornersOf(crop).map(({ x, y }) => ({ x: MARGIN + x * width, y: MARGIN + y * height }));
  const shareOf = ({ x, y }: Point): Point => ({ x: (x - MARGIN) / width, y: (y - MARGIN) / height });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!!onCrop)
    .minDistance(1)
    .onBegin((at) => {
      const gaps = corners.map((each) => distance(each, at));
      setCorner(gaps.indexOf(Math.min(...gaps)));
    })
    .onUpdate((at) => {
      const { x, y } = shareOf(at);
      const [horizontal, vertical] = [corner % 3 ? 'maxX' : 'minX', corner < 2 ? 'minY' : 'maxY'];
      onCrop?.(withEdges(crop, { [horizontal]: x, [vertical]: y }));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!!onPick)
    .onStart((at) => {
      const { x, y } = shareOf(at);
      onPick?.({ x: flipX ? 1 - x : x, y: flipY ? 1 - y : y });
    });

  const cutAway = {
    borderLeftWidth: crop.minX * width,
    borderTopWidth: crop.minY * height,
    borderRightWidth: (1 - crop.maxX) * width,
    borderBottomWidth: (1 - crop.maxY) * height,
  };
  return (
    <View style={styles.center} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View collapsable={false} style={styles.margin}>
          <View role="img" aria-label={t('images.preview')} style={[styles.image, { width, height }]}>
            <Image
              source={uri}
              alt=""
              cachePolicy="none"
              contentFit="fill"
              style={{ width, height, transform: [{ scaleX: flipX ? -1 : 1 }, { scaleY: flipY ? -1 : 1 }] }}
            />
            <View style={[styles.shade, cutAway]} />
          </View>
          {onCrop &&
            corners.map(({ x, y }, at) => (
              <View key={at} style={[styles.handle, { left: x - HANDLE / 2, top: y - HANDLE / 2 }]} />
            ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center' },
  margin: { padding: MARGIN },
  image: { backgroundColor: IMAGE_BACKING, pointerEvents: 'none' },
  shade: { ...StyleSheet.absoluteFill, borderColor: PALETTES.dark.scrim },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    borderWidth: 2,
    borderColor: OVER_CONTENT.accent,
    backgroundColor: OVER_CONTENT.handle,
    pointerEvents: 'none',
  },
});
