import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';

import { BUNDLED_FILES } from '@/canvas/fonts/bundledFiles';
import { Typography, type Tone } from '@/components/Typography';
import { isBundledFont } from '@/engine/fonts/bundled';
import { assetUri } from '@/services/storage/assets';

import type { Family } from './useFamilies';

const PREVIEW_SIZE = 20;

async function loadPreview(alias: string, id: string, assetId?: string): Promise<void> {
  if (isBundledFont(id)) await loadAsync(alias, BUNDLED_FILES[id][0]);
  else if (assetId) await loadAsync(alias, { uri: await assetUri(assetId) });
}

/** A family's name, in that family once the system has it. */
export function FamilyName({
  family: { id, name, faces },
  tone,
}: {
  readonly family: Family;
  readonly tone?: Tone;
}): ReactElement {
  const alias = `preview-${id}`;
  const assetId = faces.find((face) => face.id === id)?.assetId;
  const [loaded, setLoaded] = useState(() => (isLoaded(alias) ? alias : undefined));
  useEffect(() => {
    // If the system will not take the font, the name is still there to read in the interface's own.
    loadPreview(alias, id, assetId).then(
      () => setLoaded(alias),
      () => {},
    );
  }, [alias, id, assetId]);
  return (
    <Typography
      tone={tone}
      numberOfLines={1}
      style={[{ flex: 1, fontSize: PREVIEW_SIZE }, loaded === alias && { fontFamily: alias }]}
    >
      {name}
    </Typography>
  );
}
