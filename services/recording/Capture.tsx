import { RecordingPresets, setAudioModeAsync, useAudioRecorder, type AudioRecorder } from 'expo-audio';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { VIDEO_BITS_PER_SECOND } from '@/constants/media';

import { outsideFiles } from '../files/outsideFiles';
import type { CaptureProps, CaptureView, ClipKind, Recording, Take } from './types';

/** Ends the recording as the app leaves the screen, since the system may then end the app without warning. */
function watch(
  kind: ClipKind,
  written: Promise<string | null | undefined>,
  { stop, elapsedMs }: Omit<Recording, 'finished'>,
): Recording {
  const leaving = AppState.addEventListener('change', (state) => state === 'background' && stop());
  const finished = written
    .then(async (uri): Promise<Take> => {
      if (!uri) throw new Error('Nothing was recorded');
      const file = await outsideFiles.open(uri, kind);
      return { kind, file, durationMs: elapsedMs(), discard: async () => new File(uri).delete() };
    })
    .finally(() => leaving.remove());
  return { finished, stop, elapsedMs };
}

async function recordAudio(recorder: AudioRecorder): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();
  const { uri } = recorder;
  let isOver = false;
  let durationMs = 0;
  let end = (): void => {};
  // The recorder's own count leaves out a pause for a phone call, and goes back to nothing once it stops.
  const elapsedMs = (): number =>
    isOver ? durationMs : (durationMs = Math.max(durationMs, recorder.getStatus().durationMillis));
  const ended = new Promise<void>((resolve) => (end = resolve));
  const status = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => isFinished && end());
  const written = ended.then(async () => {
    isOver = true;
    status.remove();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    return uri;
  });
  recorder.record();
  const stop = (): void => {
    if (isOver) return;
    elapsedMs();
    isOver = true;
    recorder.stop().then(end, end);
  };
  return watch('audio', written, { stop, elapsedMs });
}

async function recordVideo(camera: CameraView): Promise<Recording> {
  const startedAt = Date.now();
  // iOS heeds the bit rate only when the codec is named. H.264 is also the one that every browser plays.
  const written = camera.recordAsync({ codec: 'avc1' }).then((video) => video?.uri);
  return watch('video', written, {
    stop: () => camera.stopRecording(),
    elapsedMs: () => Date.now() - startedAt,
  });
}

function Microphone({ onReady }: CaptureProps): null {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const announce = useEffectEvent(onReady);
  useEffect(() => announce(() => recordAudio(recorder)), [recorder]);
  return null;
}

function Viewfinder({ facing, onReady, onError }: CaptureProps): ReactElement {
  const camera = useRef<CameraView>(null);
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady(() => recordVideo(camera.current!))}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const Capture: CaptureView = (props) => {
  // Otherwise the screen would lock by itself, which ends the recording.
  useKeepAwake();
  return props.kind === 'audio' ? <Microphone {...props} /> : <Viewfinder {...props} />;
};
