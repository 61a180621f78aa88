// fontkit is large, so the app imports this file only when it has a font to read.
import { create, type Font as ParsedFont } from 'fontkit';

import type { FaceDetails } from './families';
import { FontRefusal } from './FontRefusal';

/** What fontkit has but does not declare. */
interface Face extends ParsedFont {
  readonly directory: { tables: Record<string, { offset: number; length: number }> };
  readonly name?: { records: Record<string, Record<string, unknown> | undefined> };
}

const SIGNATURES: Record<string, 'font' | 'webFont' | undefined> = {
  '\0\x01\0\0': 'font',
  true: 'font',
  OTTO: 'font',
  ttcf: 'font',
  wOFF: 'webFont',
  wOF2: 'webFont',
};

function describe(face: Face, faceIndex: number, fileBytes: number): FaceDetails {
  const whole = Object.values(face.directory.tables).every(
    ({ offset, length }) => offset + length <= fileBytes,
  );
  if (!whole || !face.characterSet.length) throw new FontRefusal('damaged');
  // The typographic names group more than the four classic styles under one family.
  const named = (record: string): string | undefined => {
    const names = face.name?.records[record] ?? {};
    return [names.en, ...Object.values(names)].find(
      (name): name is string => typeof name === 'string' && !!name.trim(),
    );
  };
  const family = named('preferredFamily') ?? named('fontFamily');
  if (!family) throw new FontRefusal('damaged');
  const metrics = face['OS/2'];
  return {
    family: family.trim().slice(0, 200),
    faceIndex,
    styleName: named('preferredSubfamily') ?? named('fontSubfamily') ?? '',
    weight: metrics?.usWeightClass || 400,
    italic: !!metrics?.fsSelection.italic || !!face.italicAngle,
  };
}

/** Goes by the content alone. Throws a `FontRefusal` for anything but a whole TrueType or OpenType font or collection. */
export function describeFont(bytes: Uint8Array): FaceDetails[] {
  const format = SIGNATURES[String.fromCharCode(...bytes.subarray(0, 4))];
  if (format !== 'font') throw new FontRefusal(format ?? 'notAFont');
  try {
    const parsed = create(bytes as Buffer);
    const faces = ('fonts' in parsed ? parsed.fonts : [parsed]) as Face[];
    if (!faces.length) throw new FontRefusal('damaged');
    return faces.map((face, index) => describe(face, index, bytes.length));
  } catch {
    throw new FontRefusal('damaged');
  }
}
