import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { SPACE } from '@/constants/theme';
import { Watched } from '@/engine/events';
import { useIsTablet } from '@/hooks/useIsTablet';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';

import { PageStrip } from './PageStrip';

const RAIL_WIDTH = 148;
const railShown = new Watched(false);

/** The page strip beside the canvas, on a tablet. */
export function PageRail(): ReactElement | null {
  const styles = useStyles();
  const isTablet = useIsTablet();
  if (!useWatched(railShown) || !isTablet) return null;
  return (
    <SafeAreaView edges={['bottom']} style={styles.rail}>
      <PageStrip columns={1} />
    </SafeAreaView>
  );
}

/** Shows the page strip: as a rail on a tablet, and as a sheet on a phone. */
export function PageStripButton(): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isRailShown = useWatched(railShown);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const close = (): void => setSheetOpen(false);
  return (
    <View>
      <IconButton
        glyph="layers"
        label={t('pages.title')}
        active={isTablet ? isRailShown : undefined}
        onPress={() => (isTablet ? railShown.set(!isRailShown) : setSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet tall title={t('pages.title')} onClose={close}>
          <PageStrip columns={3} onPick={close} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rail: {
    width: RAIL_WIDTH,
    padding: SPACE.sm,
    gap: SPACE.sm,
    borderRightWidth: 1,
    borderColor: palette.line,
  },
}));
