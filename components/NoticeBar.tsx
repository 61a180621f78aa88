import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION, SIZE, SPACE } from '@/constants/theme';
import { Watched } from '@/engine/events';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';

import { Button } from './Button';
import { cardStyle } from './cardStyle';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { currentNotice } from './notices';
import { Row } from './Row';
import { Typography } from './Typography';
import { useDepthIn } from './useDepthIn';

// A sheet is a window of its own and covers the app's bar, so each has one, and only the newest shows the notice.
const bars = new Watched<readonly string[]>([]);
const dismiss = (): void => currentNotice.set(undefined);

export function NoticeBar({ atTop = false }: { readonly atTop?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearance = useTabBarClearance();
  const { top } = useSafeAreaInsets();
  const isNewest = useDepthIn(bars) === 0;
  const notice = useWatched(currentNotice);

  useEffect(() => {
    if (notice && isNewest) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice, isNewest]);
  // Every bar counts, so that opening a sheet does not start the wait again.
  useEffect(() => {
    const timer = notice && !notice.isError ? setTimeout(dismiss, MOTION.noticeMs) : undefined;
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice || !isNewest) return null;
  const { message, isError, action } = notice;
  return (
    <View style={[styles.place, atTop ? { top: top + SPACE.sm } : { bottom: clearance + SPACE.huge }]}>
      <Row role="alert" style={styles.bar}>
        {isError && <Icon glyph="alert-circle" tone="danger" />}
        <Typography variant="label" style={styles.message}>
          {message}
        </Typography>
        {action && (
          <Button
            variant="quiet"
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton glyph="x" label={t('common.dismiss')} onPress={dismiss} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    ...cardStyle(palette),
    maxWidth: '100%',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    boxShadow: palette.floatingShadow,
  },
  message: { flexShrink: 1, maxWidth: SIZE.sheetWidth, paddingVertical: SPACE.md },
}));
