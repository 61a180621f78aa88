import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf, notify } from '@/components/notices';
import { RECORDING_MAX_MS } from '@/constants/media';
import { RefusedFile } from '@/engine/media/fileTypes';
import { useEditor } from '@/modules/notebook';
import { mediaDevice } from '@/services/recording/mediaDevice';
import type { ClipKind, Recording, StartRecording, Take } from '@/services/recording/types';

import { placeTake } from './placeClip';

const TICK_MS = 200;

export type RecorderState =
  | { readonly step: 'idle' | 'denied' | 'opening' | 'saving' }
  | { readonly step: 'ready'; readonly start: StartRecording }
  | { readonly step: 'recording'; readonly recording: Recording }
  | { readonly step: 'unsaved'; readonly take: Take; readonly cause: string };

export interface Recorder {
  readonly state: RecorderState;
  readonly elapsedMs: number;
  /** Asks for permission and opens the device. */
  open(): void;
  /** Audio starts at once. Video waits for `record`, so that the shot can be framed. */
  onReady(start: StartRecording): void;
  onError(error: unknown): void;
  record(start: StartRecording): void;
  save(take: Take): Promise<void>;
}

/** From permission to an object on the page. However a recording ends, what it has is kept. */
export function useRecorder(kind: ClipKind, onPlaced: () => void): Recorder {
  const { t } = useTranslation();
  const editor = useEditor();
  const [state, setState] = useState<RecorderState>({ step: 'idle' });
  const [elapsedMs, setElapsedMs] = useState(0);
  const isMounted = useRef(false);
  const recording = state.step === 'recording' ? state.recording : undefined;

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  // A layout effect, so that the recording is stopped before its device is let go.
  useLayoutEffect(() => {
    if (!recording) return undefined;
    const timer = setInterval(() => {
      setElapsedMs(recording.elapsedMs());
      if (recording.elapsedMs() >= RECORDING_MAX_MS[kind]) recording.stop();
    }, TICK_MS);
    return () => {
      clearInterval(timer);
      recording.stop();
    };
  }, [recording, kind]);

  const onError = (error: unknown): void => {
    setState({ step: 'idle' });
    setElapsedMs(0);
    notify({ isError: true, message: t('media.recordFailed', { cause: messageOf(error) }) });
  };
  const save = (take: Take): Promise<void> => {
    setState({ step: 'saving' });
    return placeTake(editor, take).then(onPlaced, (error: unknown) => {
      if (error instanceof RefusedFile) onError(new Error(t('media.nothingRecorded')));
      else setState({ step: 'unsaved', take, cause: messageOf(error) });
    });
  };
  const run = async (start: StartRecording): Promise<void> => {
    setState({ step: 'opening' });
    const started = await start(editor.document.notebook.get().id);
    if (!isMounted.current) started.stop();
    setState({ step: 'recording', recording: started });
    await save(await started.finished);
  };
  const record = (start: StartRecording): void => void run(start).catch(onError);

  return {
    state,
    elapsedMs,
    open() {
      mediaDevice
        .requestAccess(kind)
        .then((granted) => setState({ step: granted ? 'opening' : 'denied' }), onError);
    },
    onReady(start) {
      if (kind === 'audio') record(start);
      // A camera says that it is ready again after each change of its settings.
      else
        setState((now) => (now.step === 'opening' || now.step === 'ready' ? { step: 'ready', start } : now));
    },
    onError,
    record,
    save,
  };
}
