import { MEDIA_MAX_BYTES } from '@/constants/media';
import { longestSide, scaledPixels } from '@/engine/images/size';
import { RefusedFile, type FileType } from '@/engine/media/fileTypes';
import { PLACEHOLDER_SIZES, type MediaObject } from '@/engine/objects/media';
import { placeInView, type Editor } from '@/modules/notebook';
import { identify } from '@/services/files/identify';
import type { IncomingFile } from '@/services/files/types';
import { mediaDevice } from '@/services/recording/mediaDevice';
import type { ClipFacts, Take } from '@/services/recording/types';
import { storeAsset } from '@/services/storage/assets';

/** A new video's longest side, in points. */
const VIDEO_SIDE = 320;

async function place(
  editor: Editor,
  file: IncomingFile,
  type: FileType,
  facts: ClipFacts,
): Promise<MediaObject> {
  const { picture } = facts;
  const kind = picture ? 'video' : 'audio';
  const durationMs = Math.round(facts.durationMs);
  const { id } = await storeAsset(file.chunks, { kind, mime: `${kind}/${type.subtype}`, durationMs });
  const size = picture ? scaledPixels(picture, VIDEO_SIDE / longestSide(picture)) : PLACEHOLDER_SIZES.audio;
  return placeInView<MediaObject>(editor, kind, size, { assetId: id, durationMs });
}

/** Puts an audio or video file on the page in view. Throws a `RefusedFile` for one that this device cannot play. */
export async function placeClipFile(editor: Editor, file: IncomingFile): Promise<MediaObject> {
  const type = await identify(file, 'clip', MEDIA_MAX_BYTES);
  const facts = await mediaDevice.probe(file.uri).catch(() => {
    throw new RefusedFile('unsupported');
  });
  return place(editor, file, type, facts);
}

/** A recording cannot be made again, so it is kept whatever its size, and even if it cannot be measured. */
export async function placeTake(editor: Editor, { kind, file, durationMs, discard }: Take): Promise<void> {
  const type = await identify(file, 'clip', Infinity);
  const timed = { durationMs, picture: kind === 'video' ? PLACEHOLDER_SIZES.video : undefined };
  await place(editor, file, type, await mediaDevice.probe(file.uri).catch(() => timed));
  if (await editor.saver.flush()) await discard();
}
