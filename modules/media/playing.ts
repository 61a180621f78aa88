import { messageOf, notify } from '@/components/notices';
import { Watched } from '@/engine/events';
import type { MediaObject } from '@/engine/objects/media';
import { i18n } from '@/services/i18n';
import { mediaDevice } from '@/services/recording/mediaDevice';

export interface Playing {
  readonly clip: MediaObject;
  readonly uri: string;
}

/** The one clip whose player is open. */
export const playing = new Watched<Playing | undefined>(undefined);

export function play(clip: MediaObject): void {
  mediaDevice.playableUri(clip.payload.assetId).then(
    (uri) => playing.set({ clip, uri }),
    (error: unknown) =>
      notify({ isError: true, message: i18n.t('media.playFailed', { cause: messageOf(error) }) }),
  );
}

export const closePlayer = (): void => playing.set(undefined);

/** For a clip that came from a device with other formats. */
export function refuseToPlay(): void {
  closePlayer();
  notify({ isError: true, message: i18n.t('common.unsupportedFile') });
}
