import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Typography } from '@/components/Typography';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';

import { useAdFreeUntil } from './useAdFreeUntil';

interface BannerProps {
  readonly onRemoveAds: () => void;
}

function PlaceholderBanner({ onRemoveAds }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="complementary" aria-label={t('billing.ad')} style={styles.banner}>
      <View style={styles.text}>
        <Typography variant="detail" tone="muted">
          {t('billing.adPlaceholder')}
        </Typography>
      </View>
      <Button variant="quiet" label={t('billing.removeAds')} onPress={onRemoveAds} />
    </Row>
  );
}

/** An ad network's banner takes the placeholder's place here. */
const AdBanner: ComponentType<BannerProps> = PlaceholderBanner;

/** The banner, unless an entitlement is running. */
export function AdSlot(): ReactNode {
  const navigation = useAppNavigation();
  if (useAdFreeUntil()) return null;
  return <AdBanner onRemoveAds={() => navigation.navigate('Tabs', { screen: 'Settings' })} />;
}

const useStyles = themedStyles((palette) => ({
  banner: { paddingLeft: SPACE.lg, borderRadius: RADIUS.control, backgroundColor: palette.raised },
  text: { flex: 1 },
}));
