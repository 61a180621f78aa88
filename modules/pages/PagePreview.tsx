import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingImage } from '@/canvas/DrawingImage';
import { RADIUS } from '@/constants/theme';
import { createPage, type PageSetup } from '@/engine/model/page';
import { backdropOf } from '@/engine/paper/backdrop';
import { themedStyles } from '@/hooks/useTheme';

const PAPER = { width: 44, height: 60, spacing: 6 };
/** A template has more to show. */
const TEMPLATE = { width: 88, height: 112, spacing: 6 };

/** A page in miniature. It is laid out at this size, since a real page's rules would fade away when scaled down. */
export function PagePreview(look: Omit<PageSetup, 'width' | 'height'>): ReactElement {
  const styles = useStyles();
  const page = createPage({ ...look, ...(look.templateKind ? TEMPLATE : PAPER) }, '');
  return (
    <View style={styles.sheet}>
      <DrawingImage ops={backdropOf(page, {})} width={page.width} height={page.height} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: { overflow: 'hidden', borderRadius: RADIUS.small, borderWidth: 1, borderColor: palette.line },
}));
