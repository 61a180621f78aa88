import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, type ReactElement } from 'react';

import { PlayerBar } from './PlayerBar';
import { refuseToPlay, type Playing } from './playing';

export function AudioPlayer({ clip, uri }: Playing): ReactElement {
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  useEffect(() => {
    // Only when not mixing does iOS leave the mode that dictation set, in which playback is very quiet.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    // Once it has loaded: in a browser, playing a file that then fails to load is an uncaught error.
    if (player.isLoaded) return player.play();
    const loading = player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
      if (!isLoaded) return;
      loading.remove();
      player.play();
    });
    return () => loading.remove();
  }, [player]);
  useEffect(() => {
    if (error) refuseToPlay();
  }, [error]);
  return (
    <PlayerBar
      clip={clip}
      isPlaying={playing}
      position={currentTime}
      duration={duration}
      onPlay={() => player.play()}
      onPause={() => player.pause()}
      onSeek={(position) => player.seekTo(position)}
    />
  );
}
