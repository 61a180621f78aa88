import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLACEHOLDER_TONES } from '@/constants/media';
import { transformFrame } from '@/engine/objects/frame';

import { PlayerBar } from './PlayerBar';
import { refuseToPlay, type Playing } from './playing';
import { usePageToScreen } from './usePageToScreen';

const TICK_MS = 200;

/** Plays in the clip's own frame. Pointers go through it to the page. */
export function VideoPlayer({ clip, uri }: Playing): ReactElement {
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [time, setTime] = useState({ position: 0, duration: 0 });
  const { x, y, w, h, rotation } = transformFrame(clip, usePageToScreen(clip.pageId));

  useEffect(() => {
    let hasStarted = false;
    const follow = ({ status }: { status: VideoPlayerStatus }): void => {
      if (status === 'error') refuseToPlay();
      if (status !== 'readyToPlay' || hasStarted) return;
      hasStarted = true;
      player.play();
    };
    const subscription = player.addListener('statusChange', follow);
    // A phone starts loading as the player is made, and may have finished before this listens.
    follow(player);
    return () => subscription.remove();
  }, [player]);
  // The player's own time events keep a timer running in a browser after it has gone.
  useEffect(() => {
    const timer = setInterval(
      () => setTime({ position: player.currentTime, duration: player.duration }),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [player]);

  const frame = { left: x, top: y, width: w, height: h, transform: [{ rotate: `${rotation}deg` }] };
  return (
    <>
      <View style={[styles.frame, frame]}>
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          contentFit="contain"
          surfaceType="textureView"
          style={styles.video}
        />
      </View>
      <PlayerBar
        {...time}
        clip={clip}
        isPlaying={isPlaying}
        onPlay={() => player.play()}
        onPause={() => player.pause()}
        onSeek={(position) => {
          player.seekBy(position - player.currentTime);
          setTime({ ...time, position });
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', backgroundColor: PLACEHOLDER_TONES.video, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
