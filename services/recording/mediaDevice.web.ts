import { assetUri } from '../storage/assets';
import { unsavedTakes } from './takeJournal';
import { PROBE_TIMEOUT_MS, type ClipFacts, type MediaDevice } from './types';

export const mediaDevice: MediaDevice = {
  async requestAccess(kind) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: kind === 'video' });
      for (const track of stream.getTracks()) track.stop();
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
      throw error;
    }
  },

  probe(uri) {
    const video = document.createElement('video');
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<ClipFacts>((resolve, reject) => {
      const fail = (): void => reject(new Error(video.error?.message ?? 'The file did not load'));
      const measure = (): void => {
        const { duration, videoWidth: width, videoHeight: height } = video;
        // A browser's own recordings state no length. Seeking past the end makes it find out.
        if (duration === Infinity) video.currentTime = Number.MAX_SAFE_INTEGER;
        else resolve({ durationMs: duration * 1000, picture: width ? { width, height } : undefined });
      };
      timer = setTimeout(fail, PROBE_TIMEOUT_MS);
      video.onerror = fail;
      video.onloadedmetadata = () => {
        video.ondurationchange = measure;
        measure();
      };
      video.preload = 'metadata';
      video.src = uri;
    }).finally(() => {
      clearTimeout(timer);
      video.removeAttribute('src');
      video.load();
    });
  },

  playableUri: assetUri,
  unsavedTakes,
};
