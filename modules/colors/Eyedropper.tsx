import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';
import { OVER_CONTENT, SPACE } from '@/constants/theme';
import { sampleColor } from '@/engine/color/sampleColor';
import type { Point } from '@/engine/geometry/point';
import { themedStyles } from '@/hooks/useTheme';

import type { PagePicture } from './pagePicture';

const LOUPE = { size: 96, rim: 10, power: 3 };
/** How far from the finger, in screen pixels, a thin line is still found. */
const REACH = 3;

interface Props {
  readonly picture: PagePicture;
  /** Screen pixels for each of the picture's. */
  readonly fit: number;
  readonly onPick: (color: string) => void;
}

/** A picture to drag over, with a loupe above the finger whose rim has the colour found. */
export function Eyedropper({ picture, fit, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [at, setAt] = useState<Point>();
  const [width, height] = [picture.width * fit, picture.height * fit];
  const colorAt = ({ x, y }: Point): string =>
    sampleColor(picture, { x: x / fit, y: y / fit }, picture.paper, Math.ceil(REACH / fit));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(setAt)
    .onUpdate(setAt)
    .onTouchesUp(({ changedTouches }) => onPick(colorAt(changedTouches[0])))
    .onFinalize(() => setAt(undefined));
  const lens = LOUPE.size / 2 - LOUPE.rim;
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={t('colors.pagePicture')}
        style={[styles.page, { width, height }]}
      >
        <View style={styles.inert}>
          <Image
            source={picture.uri}
            accessibilityLabel=""
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          {at && (
            <View
              style={[
                styles.loupe,
                { left: at.x - LOUPE.size / 2, top: at.y - LOUPE.size - SPACE.xl, borderColor: colorAt(at) },
              ]}
            >
              <Image
                source={picture.uri}
                accessibilityLabel=""
                cachePolicy="none"
                style={{
                  position: 'absolute',
                  left: lens - at.x * LOUPE.power,
                  top: lens - at.y * LOUPE.power,
                  width: width * LOUPE.power,
                  height: height * LOUPE.power,
                }}
              />
              <Icon glyph="plus" color={OVER_CONTENT.accent} />
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { boxShadow: `0 0 0 1px ${palette.strongLine}` },
  inert: { flex: 1, pointerEvents: 'none' },
  loupe: {
    position: 'absolute',
    width: LOUPE.size,
    height: LOUPE.size,
    borderRadius: LOUPE.size / 2,
    borderWidth: LOUPE.rim,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.desk,
    boxShadow: `0 0 0 1px ${palette.strongLine}`,
  },
}));
