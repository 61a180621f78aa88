import { Asset } from 'expo-asset';

import { DEFAULT_FONT, isBundledFont, type FallbackId } from '@/engine/fonts/bundled';
import { standaloneFace } from '@/engine/fonts/collection';
import { outsideFiles } from '@/services/files/outsideFiles';
import { readAssetBytes } from '@/services/storage/assets';
import { familiesOf, type StoredFace } from '@/services/storage/fonts';

import { BUNDLED_FILES } from './bundledFiles';

/** A face that can be loaded, bundled or imported. */
export interface FaceSource {
  /** Unique, so that two fonts with one name never clash. */
  readonly key: string;
  readonly weight: number;
  readonly italic: boolean;
  /** A font file that holds this face alone. */
  bytes(): Promise<Uint8Array>;
}

async function bundledBytes(file: number): Promise<Uint8Array> {
  const { localUri, uri, name } = await Asset.fromModule(file).downloadAsync();
  return (await outsideFiles.open(localUri ?? uri, name)).bytes();
}

export const bundledFaces = (id: FallbackId): FaceSource[] =>
  BUNDLED_FILES[id].map((file, at) => ({
    key: `${id}-${at}`,
    weight: at % 2 ? 700 : 400,
    italic: at >= 2,
    bytes: () => bundledBytes(file),
  }));

const importedFace = ({ id, weight, italic, assetId, faceIndex }: StoredFace): FaceSource => ({
  key: `face-${id}`,
  weight,
  italic,
  bytes: async () => standaloneFace(await readAssetBytes(assetId), faceIndex),
});

/** The faces of the family that a text's `fontId` names: a bundled family's id, or the id of any imported face. */
export function facesOf(fontId: string | null): FaceSource[] {
  if (fontId && isBundledFont(fontId)) return bundledFaces(fontId);
  const imported = fontId ? familiesOf(new Set([fontId])) : [];
  return imported.length ? imported.map(importedFace) : bundledFaces(DEFAULT_FONT);
}
