import { makeTypeface } from '@/canvas/fonts/typefaces';
import { standaloneFace } from '@/engine/fonts/collection';
import { FONT_BYTES_MAX, FontRefusal } from '@/engine/fonts/FontRefusal';
import type { IncomingFile } from '@/services/files/types';
import { storeAsset } from '@/services/storage/assets';
import { adoptFonts } from '@/services/storage/fonts';

function canDraw(bytes: Uint8Array, faceIndex: number): boolean {
  const typeface = makeTypeface(standaloneFace(bytes, faceIndex));
  typeface?.dispose();
  return typeface !== null;
}

/** Stores every face of a font file, or throws a `FontRefusal` and stores nothing. */
export async function importFont(file: IncomingFile): Promise<void> {
  if (file.size > FONT_BYTES_MAX) throw new FontRefusal('tooLarge');
  const bytes = await file.bytes();
  const { describeFont } = await import('@/engine/fonts/parseFont');
  const faces = describeFont(bytes);
  if (!faces.every(({ faceIndex }) => canDraw(bytes, faceIndex))) throw new FontRefusal('damaged');
  const asset = await storeAsset(file.chunks, {
    kind: 'font',
    mime: faces.length > 1 ? 'font/collection' : 'font/sfnt',
  });
  await adoptFonts(
    faces.map(({ family, faceIndex }) => ({ id: `${faceIndex}`, family, faceIndex, assetId: asset.id })),
  );
}
