import type { Font } from '../model/font';
import type { Id } from '../model/ids';

export interface FaceDetails {
  readonly family: string;
  readonly faceIndex: number;
  readonly styleName: string;
  readonly weight: number;
  readonly italic: boolean;
}

export interface ImportedFace extends Font, FaceDetails {
  /** Hidden from the user, and kept only while some text uses its family. */
  readonly removed: boolean;
}

type Styled = Pick<FaceDetails, 'weight' | 'italic'>;

/** The same face has the same id on every device. */
export const faceIdOf = (assetId: Id, faceIndex: number): Id =>
  `${assetId.slice(0, -4)}${faceIndex.toString(16).padStart(4, '0')}`;

/** The name under which new faces of one family are kept: another, if a different font has their place under their own. */
export function freeFamilyName(
  name: string,
  faces: readonly FaceDetails[],
  known: readonly ImportedFace[],
): string {
  const clashes = (family: string): boolean =>
    known.some(
      (other) =>
        other.family === family &&
        faces.some(
          (face) =>
            face.styleName === other.styleName &&
            face.weight === other.weight &&
            face.italic === other.italic,
        ),
    );
  let family = name;
  for (let number = 2; clashes(family); number++) family = `${name} (${number})`;
  return family;
}

const BOLD_FROM = 600;

interface FaceChoice<Face> {
  readonly face: Face;
  readonly fakeBold: boolean;
  readonly fakeItalic: boolean;
}

/** The family's nearest face, and what must be synthesised because it has no such face. */
export function chooseFace<Face extends Styled>(
  faces: readonly Face[],
  bold: boolean,
  italic: boolean,
): FaceChoice<Face> {
  const miss = (face: Face): number =>
    Math.abs(face.weight - (bold ? 700 : 400)) + (face.italic === italic ? 0 : face.italic ? 2000 : 1000);
  const face = faces.reduce((best, next) => (miss(next) < miss(best) ? next : best));
  return { face, fakeBold: bold && face.weight < BOLD_FROM, fakeItalic: italic && !face.italic };
}
