import { setAudioModeAsync, useAudioRecorder, type AudioRecorder } from 'expo-audio';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { VIDEO_BITS_PER_SECOND } from '@/constants/media';
import type { Id } from '@/engine/model/ids';

import { outsideFiles } from '../files/outsideFiles';
import { CRASH_PROOF_AUDIO, noteAudioTake } from './audioTakes';
import type { CaptureProps, CaptureView, Recording, Take } from './types';

/** Ends the recording as the app leaves the screen, since the system may then end the app without warning. */
function watched(recording: Recording): Recording {
  const leaving = AppState.addEventListener('change', (state) => state === 'background' && recording.stop());
  return { ...recording, finished: recording.finished.finally(() => leaving.remove()) };
}

async function recordAudio(recorder: AudioRecorder, notebookId: Id): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();
  const toTake = await noteAudioTake(notebookId, recorder.uri!);
  let isOver = false;
  let durationMs = 0;
  let end = (): void => {};
  // The recorder's own count leaves out a pause for a phone call, and goes back to nothing once it stops.
  const elapsedMs = (): number =>
    isOver ? durationMs : (durationMs = Math.max(durationMs, recorder.getStatus().durationMillis));
  const ended = new Promise<void>((resolve) => (end = resolve));
  const status = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => isFinished && end());
  const finished = ended.then(async () => {
    isOver = true;
    status.remove();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    return toTake();
  });
  recorder.record();
  const stop = (): void => {
    if (isOver) return;
    elapsedMs();
    isOver = true;
    recorder.stop().then(end, end);
  };
  return watched({ finished, stop, elapsedMs });
}

async function recordVideo(camera: CameraView): Promise<Recording> {
  const startedAt = Date.now();
  const elapsedMs = (): number => Date.now() - startedAt;
  // iOS heeds the bit rate only when the codec is named. H.264 is also the one that every browser plays.
  const finished = camera.recordAsync({ codec: 'avc1' }).then(async (video): Promise<Take> => {
    if (!video) throw new Error('Nothing was recorded');
    const file = await outsideFiles.open(video.uri, 'video');
    return {
      kind: 'video',
      file,
      durationMs: elapsedMs(),
      discard: async () => new File(video.uri).delete(),
    };
  });
  return watched({ finished, elapsedMs, stop: () => camera.stopRecording() });
}

function Microphone({ onReady }: CaptureProps): null {
  const recorder = useAudioRecorder(CRASH_PROOF_AUDIO);
  const announce = useEffectEvent(onReady);
  useEffect(() => announce((notebookId) => recordAudio(recorder, notebookId)), [recorder]);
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
