import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';

import { VIDEO_BITS_PER_SECOND } from '@/constants/media';
import type { Id } from '@/engine/model/ids';

import { PART_MS, TakeJournal } from './takeJournal';
import type { CaptureView, ClipKind, Recording, Take } from './types';

const FACING_MODES = { front: 'user', back: 'environment' };
const VIEWFINDER: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

// expo-camera records no video in a browser, and expo-audio loses a recording there if the microphone goes away.
async function record(stream: MediaStream, kind: ClipKind, notebookId: Id): Promise<Recording> {
  const recorder = new MediaRecorder(stream, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
  const journal = new TakeJournal(notebookId, kind);
  recorder.ondataavailable = ({ data }) => journal.add(data);
  recorder.start(PART_MS);
  const startedAt = performance.now();
  const elapsedMs = (): number => performance.now() - startedAt;
  const stop = (): void => recorder.stop();
  for (const track of stream.getTracks()) track.addEventListener('ended', stop);
  const finished = new Promise<Take>(
    (resolve) => (recorder.onstop = () => resolve(journal.close(elapsedMs()))),
  );
  return { finished, elapsedMs, stop };
}

export const Capture: CaptureView = ({ kind, facing, onReady, onError }) => {
  const viewfinder = useRef<HTMLVideoElement>(null);
  const announce = useEffectEvent(onReady);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let wanted = true;
    const video = kind === 'video' && { facingMode: FACING_MODES[facing], width: 1280 };
    const opening = navigator.mediaDevices.getUserMedia({ audio: true, video }).then(
      (stream) => {
        if (wanted && viewfinder.current) viewfinder.current.srcObject = stream;
        if (wanted) announce((notebookId) => record(stream, kind, notebookId));
        return stream.getTracks();
      },
      (error: unknown) => {
        if (wanted) fail(error);
        return [];
      },
    );
    return () => {
      wanted = false;
      void opening.then((tracks) => tracks.forEach((track) => track.stop()));
    };
  }, [kind, facing]);
  return kind === 'video' ? (
    <video ref={viewfinder} aria-hidden autoPlay muted playsInline style={VIEWFINDER} />
  ) : null;
};
