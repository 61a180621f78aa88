import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cardStyle } from '@/components/cardStyle';
import { IconButton } from '@/components/IconButton';
import { Typography } from '@/components/Typography';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { mapRect } from '@/engine/geometry/matrix';
import { clamp } from '@/engine/geometry/point';
import { centerOf } from '@/engine/geometry/rect';
import { clockTime } from '@/engine/media/clock';
import { frameBounds } from '@/engine/objects/frame';
import type { MediaObject } from '@/engine/objects/media';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { useDerived } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { closePlayer } from './playing';
import { usePageToScreen } from './usePageToScreen';

const BAR = { width: 320, height: SIZE.target + 4 };
/** This near its end, in seconds, a clip starts over when it is played. */
const AT_END = 0.25;

interface Props {
  readonly clip: MediaObject;
  readonly isPlaying: boolean;
  /** In seconds, as is the position. Not every file states one. */
  readonly duration: number;
  readonly position: number;
  readonly onPlay: () => void;
  readonly onPause: () => void;
  readonly onSeek: (position: number) => Promise<void> | void;
}

/** Lies under its clip, and stays at the edge of the view when that is scrolled away. */
export function PlayerBar({ clip, isPlaying, onPlay, onPause, onSeek, ...time }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { camera } = useEditor().stage;
  const view = useDerived(camera.pose, () => camera.viewport);
  const box = mapRect(usePageToScreen(clip.pageId), frameBounds(clip));
  const [dragged, setDragged] = useState<number>();

  const stated = (clip.payload.durationMs ?? 0) / 1000;
  const duration = stated || (Number.isFinite(time.duration) ? time.duration : 0);
  const position = Math.min(dragged ?? time.position, duration || Infinity);
  const progress = t('media.progress', {
    position: clockTime(position * 1000),
    duration: clockTime(duration * 1000),
  });
  const width = Math.min(BAR.width, view.width - 2 * SPACE.sm);
  const left = clamp(centerOf(box).x - width / 2, SPACE.sm, view.width - width - SPACE.sm);
  const top = clamp(box.maxY + SPACE.sm, view.top, view.height - view.bottom - BAR.height);

  const resume = async (): Promise<void> => {
    // On iOS a seek can be overtaken by the call to play, which then stops at once.
    if (duration && position > duration - AT_END) await onSeek(0);
    onPlay();
  };
  return (
    <View role="toolbar" aria-label={t('media.player')} style={[styles.bar, { left, top, width }]}>
      <IconButton
        glyph={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'media.pause' : 'media.play')}
        onPress={isPlaying ? onPause : () => void resume()}
      />
      <Slider
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={duration}
        aria-valuenow={position}
        aria-valuetext={progress}
        style={styles.slider}
        value={position}
        maximumValue={duration || 1}
        tapToSeek
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.strongLine}
        thumbTintColor={palette.accent}
        onSlidingStart={setDragged}
        onValueChange={(to) => setDragged((now) => (now === undefined ? now : to))}
        onSlidingComplete={(to) => {
          void onSeek(to);
          setDragged(undefined);
        }}
      />
      <Typography variant="caption" tone="muted" style={styles.time}>
        {progress}
      </Typography>
      <IconButton glyph="x" label={t('media.closePlayer')} onPress={closePlayer} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    ...cardStyle(palette),
    position: 'absolute',
    // Over a selection's handles, which are mounted later.
    zIndex: 1,
    height: BAR.height,
    paddingHorizontal: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: palette.floatingShadow,
  },
  slider: { flex: 1, height: SIZE.target },
  time: { marginLeft: SPACE.sm, fontVariant: ['tabular-nums'] },
}));
