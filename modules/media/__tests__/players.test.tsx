import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';

import { Watched } from '@/engine/events';
import { EditorContext } from '@/modules/notebook';
import { anEmitter } from '@/testing/emitter';

import { AudioPlayer } from '../AudioPlayer';
import { playing } from '../playing';
import { VideoPlayer } from '../VideoPlayer';

const clip = { x: 0, y: 0, w: 160, h: 90, rotation: 0, payload: { durationMs: 5000 } };
const camera = {
  pose: new Watched({}),
  zoom: 1,
  viewport: { width: 400, height: 700, top: 0, bottom: 0 },
  layout: { slotOf() {} },
};

function open(Player, usePlayer, fields) {
  const player = { ...anEmitter(), play: jest.fn(), pause: jest.fn(), ...fields };
  usePlayer.mockReturnValue(player);
  playing.set({ clip, uri: 'file:///clip' });
  render(
    <EditorContext value={{ stage: { camera } }}>
      <Player {...playing.get()} />
    </EditorContext>,
  );
  return player;
}

function openAudio(status, fields) {
  useAudioPlayerStatus.mockReturnValue({ playing: false, currentTime: 0, duration: 5, ...status });
  return open(AudioPlayer, useAudioPlayer, fields);
}

const openVideo = (status, fields) =>
  open(VideoPlayer, useVideoPlayer, { status, currentTime: 0, duration: 5, ...fields });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('audio starts once it has loaded, and a later status does not undo a pause', async () => {
  const player = openAudio({ playing: true });
  player.emit('playbackStatusUpdate', { isLoaded: false });
  expect(player.play).not.toHaveBeenCalled();
  player.emit('playbackStatusUpdate', { isLoaded: true });
  await press('Pause');
  player.emit('playbackStatusUpdate', { isLoaded: true });
  expect([player.play.mock.calls.length, player.pause.mock.calls.length]).toEqual([1, 1]);
});

test('audio that has ended plays again only once it is back at the start', async () => {
  let arrive;
  const player = openAudio(
    { currentTime: 5 },
    { seekTo: jest.fn(() => new Promise((resolve) => (arrive = resolve))) },
  );
  await press('Play');
  expect([player.seekTo.mock.calls, player.play.mock.calls]).toEqual([[[0]], []]);
  await act(async () => arrive());
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a video that was ready before its view starts, and only once', () => {
  const player = openVideo('readyToPlay');
  expect(player.play).toHaveBeenCalledTimes(1);
  player.emit('statusChange', { status: 'readyToPlay' });
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a video starts when it becomes ready, and follows the position bar', () => {
  const player = openVideo('loading', { currentTime: 1, seekBy: jest.fn() });
  expect(player.play).not.toHaveBeenCalled();
  player.emit('statusChange', { status: 'readyToPlay' });
  expect(player.play).toHaveBeenCalledTimes(1);
  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 4);
  expect(player.seekBy).toHaveBeenCalledWith(3);
  expect(screen.getByText(/0:04/)).toBeTruthy();
});

test.each([
  ['audio', () => openAudio({ error: 'No codec' })],
  ['video', () => openVideo('error')],
])('%s that the device cannot play closes its player', (_, openIt) => {
  openIt();
  expect(playing.get()).toBeUndefined();
});
