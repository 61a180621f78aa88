import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { Watched } from '@/engine/events';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { NoticeBar } from './NoticeBar';
import { Row } from './Row';
import { TRANSITION } from './transition';
import { Typography } from './Typography';
import { useDepthIn } from './useDepthIn';

export interface Closable {
  readonly onClose: () => void;
}

interface Props extends Closable {
  readonly title: string;
  /** A tall sheet of fixed height, for children that are a list which scrolls by itself. */
  readonly tall?: boolean;
  /** Stays under the title while the children scroll, such as a preview. */
  readonly pinned?: ReactNode;
  /** Leaves the page undimmed, for a sheet whose changes show on it at once. */
  readonly clear?: boolean;
  readonly children: ReactNode;
}

const TALL = { lowWindow: ['94%'], highWindow: ['78%'] };
const HIGH_WINDOW = 1000;
const STICKY_HEADER = [0];

const openSheets = new Watched<readonly string[]>([]);

/** A bottom sheet, open for as long as it is rendered. The Modal gives it focus, Escape and Android's back button. */
export function Sheet({ title, tall = false, pinned, clear, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCovered = useDepthIn(openSheets) > 0;
  const insets = useSafeAreaInsets();
  const tallPoints = useWindowDimensions().height < HIGH_WINDOW ? TALL.lowWindow : TALL.highWindow;
  const padding = { paddingBottom: insets.bottom + SPACE.lg };
  const header = (
    <View style={styles.header}>
      <Row>
        <Typography variant="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
        <IconButton glyph="x" label={t('common.close')} onPress={onClose} />
      </Row>
      {pinned}
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, !clear && styles.scrim]}>
        <Pressable accessible={false} tabIndex={-1} style={styles.outside} onPress={onClose} />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.column}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              // Unless it is detached, a browser scrolls the sheet out of place to reach a field that has the focus.
              detached
              enableOverDrag={false}
              enableContentPanningGesture={false}
              enableDynamicSizing={!tall}
              snapPoints={tall ? tallPoints : undefined}
              topInset={insets.top + SPACE.huge}
              animationConfigs={TRANSITION}
              backgroundComponent={Background}
              handleComponent={Handle}
              onClose={onClose}
            >
              {tall ? (
                <View style={styles.fill}>
                  {header}
                  <View style={[styles.content, styles.fill, padding]}>{children}</View>
                </View>
              ) : (
                <BottomSheetScrollView
                  keyboardShouldPersistTaps="handled"
                  stickyHeaderIndices={STICKY_HEADER}
                >
                  {header}
                  <View style={[styles.content, padding]}>{children}</View>
                </BottomSheetScrollView>
              )}
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        <NoticeBar atTop />
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's own handle and background present themselves to screen readers as sliders.
function Background(): ReactElement {
  return <View style={useStyles().background} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  outside: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  scrim: { backgroundColor: palette.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.sheetWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  fill: { flex: 1 },
  title: { flex: 1, paddingVertical: SPACE.sm },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    backgroundColor: palette.surface,
    boxShadow: palette.sheetShadow,
  },
  grip: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, alignItems: 'center' },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: palette.strongLine },
  // Inset, so that its corners stay inside the sheet's round ones.
  header: {
    marginHorizontal: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    backgroundColor: palette.surface,
  },
  content: { paddingHorizontal: SPACE.xl, gap: SPACE.md },
}));
