import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { createVideoPlayer, type SourceLoadEventPayload, type VideoPlayer } from 'expo-video';

import { fileTypeOf } from '@/engine/media/fileTypes';

import { firstChunk } from '../files/identify';
import { assetUri, readAssetChunks } from '../storage/assets';
import { unsavedAudioTakes } from './audioTakes';
import { PROBE_TIMEOUT_MS, type MediaDevice } from './types';

function load(player: VideoPlayer, uri: string): Promise<SourceLoadEventPayload> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<SourceLoadEventPayload>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The file did not load')), PROBE_TIMEOUT_MS);
    let loaded: SourceLoadEventPayload | undefined;
    // Android states no length for some files that it plays, such as bare AAC or a browser's WebM.
    const settle = (): void => {
      if (loaded && (loaded.duration > 0 || player.status === 'readyToPlay')) resolve(loaded);
    };
    player.addListener('sourceLoad', (source) => {
      loaded = source;
      settle();
    });
    player.addListener('statusChange', ({ error }) => (error ? reject(new Error(error.message)) : settle()));
    player.replaceAsync(uri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export const mediaDevice: MediaDevice = {
  requestAccess: async (kind) =>
    (await requestRecordingPermissionsAsync()).granted &&
    (kind === 'audio' || (await Camera.requestCameraPermissionsAsync()).granted),
  openSettings,

  async probe(uri) {
    const player = createVideoPlayer(null);
    try {
      const { duration, availableVideoTracks } = await load(player, uri);
      const durationMs = duration * 1000 || 0;
      if (!availableVideoTracks.length) return { durationMs };
      // A track's own size leaves out the turn of a video that was shot upright.
      const [{ width, height }] = await player.generateThumbnailsAsync([0]);
      return { durationMs, picture: { width, height } };
    } finally {
      player.release();
    }
  },

  // iOS tells a clip's format by its extension, and assets have none.
  async playableUri(assetId) {
    const type = fileTypeOf(await firstChunk(readAssetChunks(assetId)));
    const copy = new File(Paths.cache, `clip-${assetId}.${type?.extension ?? 'mp4'}`);
    const stored = new File(await assetUri(assetId));
    if (copy.size !== stored.size) await stored.copy(copy, { overwrite: true });
    return copy.uri;
  },

  // The camera names its file only when it has finished, so a video that a crash cut short is lost.
  unsavedTakes: unsavedAudioTakes,
};
