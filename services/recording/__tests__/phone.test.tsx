import { render, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { Camera } from 'expo-camera';
import { createVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { Capture } from '../Capture';
import { mediaDevice } from '../mediaDevice';

jest.mock('../../files/outsideFiles', () => ({ outsideFiles: { open: async (uri) => ({ uri }) } }));

function anEmitter() {
  const listeners = {};
  const addListener = (name, listener) => (
    (listeners[name] = listener),
    { remove: () => delete listeners[name] }
  );
  return { addListener, emit: (name, event) => listeners[name]?.(event) };
}

async function startAudio() {
  let durationMillis = 5000;
  const recorder = {
    ...anEmitter(),
    uri: 'file:///take.m4a',
    prepareToRecordAsync: async () => {},
    record: jest.fn(),
    getStatus: () => ({ durationMillis }),
    stop: jest.fn(async () => void (durationMillis = 0)),
  };
  useAudioRecorder.mockReturnValue(recorder);
  const onReady = jest.fn();
  render(<Capture kind="audio" facing="back" onReady={onReady} onError={jest.fn()} />);
  return { recorder, recording: await onReady.mock.calls[0][0]('notebook') };
}

const appState = anEmitter();
beforeEach(() => jest.spyOn(AppState, 'addEventListener').mockImplementation(appState.addListener));

test('leaving the app stops an audio recording once and keeps it, with its length', async () => {
  const { recorder, recording } = await startAudio();
  appState.emit('change', 'background');
  recording.stop();
  expect(await recording.finished).toMatchObject({ durationMs: 5000, file: { uri: recorder.uri } });
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

test('a recording that the system ends is kept', async () => {
  const { recorder, recording } = await startAudio();
  recorder.emit('recordingStatusUpdate', { isFinished: true });
  expect((await recording.finished).file.uri).toBe(recorder.uri);
});

test('video is recorded by the camera view', async () => {
  let finish;
  const camera = {
    recordAsync: () => new Promise((resolve) => (finish = resolve)),
    stopRecording: () => finish({ uri: 'file:///take.mov' }),
  };
  const onReady = jest.fn();
  render(<Capture kind="video" facing="back" onReady={onReady} onError={jest.fn()} />, {
    createNodeMock: () => camera,
  });
  screen.root.props.onCameraReady();
  const recording = await onReady.mock.calls[0][0]('notebook');
  recording.stop();
  expect(await recording.finished).toMatchObject({ kind: 'video', file: { uri: 'file:///take.mov' } });
});

test('video needs the camera as well as the microphone', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect([await mediaDevice.requestAccess('audio'), await mediaDevice.requestAccess('video')]).toEqual([
    true,
    false,
  ]);
});

test('a clip is measured as it is shown, and one that the player refuses is rejected', async () => {
  const player = {
    ...anEmitter(),
    release: jest.fn(),
    generateThumbnailsAsync: async () => [{ width: 9, height: 16 }],
  };
  createVideoPlayer.mockReturnValue(player);
  player.replaceAsync = async () => player.emit('sourceLoad', { duration: 2, availableVideoTracks: [{}] });
  expect(await mediaDevice.probe('a')).toEqual({ durationMs: 2000, picture: { width: 9, height: 16 } });
  player.replaceAsync = async () => player.emit('statusChange', { error: { message: 'No codec' } });
  await expect(mediaDevice.probe('b')).rejects.toThrow('No codec');
  expect(player.release).toHaveBeenCalledTimes(2);
});
