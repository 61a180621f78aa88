import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

interface Props {
  readonly overline: string;
  readonly title: string;
  readonly onBack?: () => void;
  /** Round buttons beside the title. */
  readonly actions?: ReactNode;
  /** `form` scrolls its children in a narrow column. `list` is wide, and leaves scrolling to them. */
  readonly layout?: 'form' | 'list';
  /** Stays in view under a form. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function Screen({
  overline,
  title,
  onBack,
  actions,
  layout = 'form',
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearance = useTabBarClearance();
  const column = [styles.column, layout === 'list' && styles.wide];
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row gap={SPACE.xs} style={[column, styles.header]}>
          {onBack && (
            <IconButton
              glyph="chevron-left"
              variant="outlined"
              label={t('common.back')}
              style={styles.back}
              onPress={onBack}
            />
          )}
          <View style={styles.fill}>
            <Typography variant="overline" tone="accentText" numberOfLines={1}>
              {overline}
            </Typography>
            <Typography
              variant={onBack ? 'title' : 'display'}
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Typography>
          </View>
          {actions}
        </Row>
        {layout === 'list' ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, { paddingBottom: footer ? SPACE.lg : clearance }]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <SafeAreaView edges={['bottom']} style={[column, styles.footer]}>
            {footer}
          </SafeAreaView>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: SIZE.formWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    gap: SPACE.lg,
  },
  wide: { maxWidth: SIZE.contentWidth, gap: SPACE.md },
  header: { paddingTop: SPACE.xl, paddingBottom: SPACE.md, gap: SPACE.xs },
  back: { marginRight: SPACE.sm },
  footer: { paddingTop: SPACE.md, paddingBottom: SPACE.md },
}));
