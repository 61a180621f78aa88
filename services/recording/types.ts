import type { ComponentType } from 'react';

import type { Size } from '@/engine/images/size';
import type { Id } from '@/engine/model/ids';

import type { IncomingFile } from '../files/types';

export type ClipKind = 'audio' | 'video';

export interface ClipFacts {
  readonly durationMs: number;
  /** Only a video has one. */
  readonly picture?: Size;
}

/** A recording that has ended and is not yet an asset. */
export interface Take {
  readonly kind: ClipKind;
  readonly file: IncomingFile;
  /** As timed while recording. */
  readonly durationMs: number;
  /** Removes the recorder's own copy. */
  discard(): Promise<void>;
}

export interface Recording {
  /** Resolves after `stop`, or by itself with what there is if the recording is interrupted. */
  readonly finished: Promise<Take>;
  elapsedMs(): number;
  /** May be called more than once. */
  stop(): void;
}

export type StartRecording = (notebookId: Id) => Promise<Recording>;

export interface CaptureProps {
  readonly kind: ClipKind;
  readonly facing: 'front' | 'back';
  readonly onReady: (start: StartRecording) => void;
  readonly onError: (error: unknown) => void;
}

/** Holds the microphone while it is mounted, and for video the camera, whose view fills its parent. */
export type CaptureView = ComponentType<CaptureProps>;

export interface MediaDevice {
  /** Asks for the microphone, and for video the camera too, and says whether they may be used. */
  requestAccess(kind: ClipKind): Promise<boolean>;
  /** Missing in a browser, where a page cannot open the settings. */
  readonly openSettings?: () => Promise<void>;
  /** Rejects if this device cannot play the file. */
  probe(uri: string): Promise<ClipFacts>;
  /** An address from which the players can play a stored clip. */
  playableUri(assetId: Id): Promise<string>;
  /** Recordings for a notebook that were cut short by the app being closed. */
  unsavedTakes(notebookId: Id): Promise<Take[]>;
}

/** A player that has said nothing of a local file for this long never will. */
export const PROBE_TIMEOUT_MS = 15_000;
