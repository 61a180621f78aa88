import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { cardStyle } from './cardStyle';
import { Icon } from './Icon';

interface ArrowProps {
  readonly side: 'left' | 'right';
  readonly onPress: () => void;
}

/** Hidden from keyboards and screen readers, for which the row scrolls to whatever has the focus. */
function Arrow({ side, onPress }: ArrowProps): ReactElement {
  return (
    <Pressable aria-hidden tabIndex={-1} style={[useStyles().arrow, { [side]: 0 }]} onPress={onPress}>
      <Icon glyph={`chevron-${side}`} tone="muted" size={14} />
    </Pressable>
  );
}

interface Props {
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A floating row of controls that scrolls when it must. It is opaque, since a blur would repaint with each pen sample. */
export function Pill({ label, style, children }: Props): ReactElement {
  const styles = useStyles();
  const row = useRef<ScrollView>(null);
  const extent = useRef({ view: 0, content: 0, offset: 0 });
  const [hasEarlier, setHasEarlier] = useState(false);
  const [hasMore, setHasMore] = useState(false);
  const measure = (change: Partial<typeof extent.current>): void => {
    const { view, content, offset } = Object.assign(extent.current, change);
    setHasEarlier(offset > SPACE.sm);
    setHasMore(view > 0 && content - offset - view > SPACE.sm);
  };
  const turn = (direction: 1 | -1): void => {
    const { view, offset } = extent.current;
    row.current?.scrollTo({ x: Math.max(0, offset + direction * (view - SIZE.target)) });
  };
  return (
    <View role="toolbar" aria-label={label} style={[styles.pill, style]}>
      <ScrollView
        ref={row}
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
      {hasEarlier && <Arrow side="left" onPress={() => turn(-1)} />}
      {hasMore && <Arrow side="right" onPress={() => turn(1)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    ...cardStyle(palette),
    maxWidth: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    boxShadow: palette.floatingShadow,
  },
  content: { alignItems: 'center', paddingHorizontal: SPACE.xs, paddingVertical: 2 },
  arrow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surface,
  },
}));
