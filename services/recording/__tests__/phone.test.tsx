import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { Camera } from 'expo-camera';
import { createVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { anAdtsFrame } from '@/testing/adts';
import { anEmitter } from '@/testing/emitter';

import { Capture } from '../Capture';
import { mediaDevice } from '../mediaDevice';

const mockFiles = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      name: uri.split('/').at(-1),
      exists: mockFiles.has(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));
jest.mock('../../files/chunks', () => ({
  readChunks: ({ uri }) => [mockFiles.get(uri)],
  writeChunks: ({ uri }, chunks) => mockWrite(uri, chunks),
}));
jest.mock('../../files/outsideFiles', () => ({ outsideFiles: { open: async (uri) => ({ uri }) } }));

async function mockWrite(uri, chunks) {
  const bytes = [];
  for await (const chunk of chunks) bytes.push(...chunk);
  mockFiles.set(uri, Uint8Array.from(bytes));
}

/** 441 frames last 10.24 s. */
const RECORDED = Uint8Array.from(Array(441).fill([1, 2, 3]).flatMap(anAdtsFrame));
const TAKE = { kind: 'audio', durationMs: 10_240, file: { uri: 'file:///cache/take.aac.m4a' } };

async function startAudio() {
  let durationMillis = 5000;
  const recorder = {
    ...anEmitter(),
    uri: 'file:///cache/Audio/take.aac',
    prepareToRecordAsync: async () => {},
    record: () => mockFiles.set(recorder.uri, RECORDED),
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
  expect(await recording.finished).toMatchObject(TAKE);
  expect(recording.elapsedMs()).toBe(5000);
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

test('a recording that the system ends is kept', async () => {
  const { recorder, recording } = await startAudio();
  recorder.emit('recordingStatusUpdate', { isFinished: true });
  expect(await recording.finished).toMatchObject(TAKE);
});

test('a recording under way is not offered as unsaved, and saving it leaves nothing behind', async () => {
  const { recording } = await startAudio();
  expect(await mediaDevice.unsavedTakes('notebook')).toEqual([]);
  recording.stop();
  await (await recording.finished).discard();
  expect([mockFiles.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
});

test('the next run of the app finds the audio that a crash cut short, once and for its own notebook', async () => {
  const { recorder } = await startAudio();
  mockFiles.set(recorder.uri, Uint8Array.of(...RECORDED, ...anAdtsFrame([4, 5]).slice(0, -1)));
  let restarted;
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.isolateModules(() => (restarted = jest.requireActual('../mediaDevice').mediaDevice));
  expect(await restarted.unsavedTakes('other')).toEqual([]);
  expect(await restarted.unsavedTakes('notebook')).toMatchObject([TAKE]);
  expect(await restarted.unsavedTakes('notebook')).toEqual([]);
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

test('a clip that plays but states no length is taken', async () => {
  const player = { ...anEmitter(), release: jest.fn() };
  createVideoPlayer.mockReturnValue(player);
  player.replaceAsync = async () => {
    player.emit('sourceLoad', { duration: 0, availableVideoTracks: [] });
    player.status = 'readyToPlay';
    player.emit('statusChange', { status: player.status });
  };
  expect(await mediaDevice.probe('a')).toEqual({ durationMs: 0 });
});
