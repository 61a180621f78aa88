import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { SPACE } from '@/constants/theme';
import { useDerived, useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { trailOf } from './jumps';

/** Offers the way back after a jump. */
export function WayBack(): ReactElement | null {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const { camera } = stage;
  const trail = trailOf(stage);
  const pages = useWatched(document.pages);
  const places = useWatched(trail)
    .map((place) => ({ place, number: pages.findIndex(({ id }) => id === place.pageId) + 1 }))
    .filter(({ number }) => number);
  const top = useDerived(camera.pose, () => camera.viewport.top);
  const last = places.at(-1);
  if (!last) return null;
  const goBack = (): void => {
    camera.restore(last.place);
    trail.set(places.slice(0, -1).map(({ place }) => place));
  };
  return (
    <Pill label={t('pdf.wayBack')} style={[styles.pill, { top }]}>
      <Button
        variant="quiet"
        glyph="arrow-left"
        label={t('pdf.returnTo', { number: last.number })}
        onPress={goBack}
      />
      <IconButton glyph="x" label={t('pdf.stayHere')} onPress={() => trail.set([])} />
    </Pill>
  );
}

const styles = StyleSheet.create({ pill: { position: 'absolute', left: SPACE.md } });
