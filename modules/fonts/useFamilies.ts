import { BUNDLED_FAMILIES, DEFAULT_FONT, isBundledFont } from '@/engine/fonts/bundled';
import { chooseFace } from '@/engine/fonts/families';
import { useWatched } from '@/hooks/useWatched';
import { importedFaces, type StoredFace } from '@/services/storage/fonts';

export interface Family {
  /** What a text's `fontId` is set to, to use it. */
  readonly id: string;
  readonly name: string;
  /** None for a bundled family. */
  readonly faces: readonly StoredFace[];
}

export const BUNDLED: readonly Family[] = Object.entries(BUNDLED_FAMILIES).map(([id, name]) => ({
  id,
  name,
  faces: [],
}));

export function useImportedFamilies(): Family[] {
  const kept = useWatched(importedFaces).filter(({ removed }) => !removed);
  return [...new Set(kept.map(({ family }) => family))].map((name) => {
    const faces = kept.filter(({ family }) => family === name);
    return { id: chooseFace(faces, false, false).face.id, name, faces };
  });
}

/** The name of the family that a text with this `fontId` is drawn in. */
export function useFontName(fontId: string | null): string {
  const imported = useWatched(importedFaces).find(({ id }) => id === fontId);
  return imported?.family ?? BUNDLED_FAMILIES[fontId && isBundledFont(fontId) ? fontId : DEFAULT_FONT];
}
