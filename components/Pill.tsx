import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface Props {
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A floating row of controls that scrolls when it must. It is opaque, since a blur would repaint with each pen sample. */
export function Pill({ label, style, children }: Props): ReactElement {
  const styles = useStyles();
  const extent = useRef({ view: 0, content: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);
  const measure = (change: Partial<typeof extent.current>): void => {
    const { view, content, offset } = Object.assign(extent.current, change);
    setHasMore(view > 0 && content - offset - view > SPACE.sm);
  };
  return (
    <View role="toolbar" aria-label={label} style={[styles.pill, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => measure({ view: nativeEvent.layout.width })}
        onContentSizeChange={(content) => measure({ content })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.x })}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View style={styles.more}>
          <Icon glyph="chevron-right" tone="muted" size={14} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    maxWidth: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    boxShadow: palette.floatingShadow,
  },
  content: { alignItems: 'center', paddingHorizontal: SPACE.xs, paddingVertical: 2 },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SPACE.xl,
    justifyContent: 'center',
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
}));
