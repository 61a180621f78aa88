import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Typography } from '@/components/Typography';
import { host } from '@/services/platform/host';

/** Asks the browser to keep the notebooks for good, and says so if it will not. */
export function StorageWarning(): ReactElement | null {
  const { t } = useTranslation();
  const [refused, setRefused] = useState(false);
  useEffect(() => void host.keepStorage().then((kept) => setRefused(!kept)), []);
  if (!refused) return null;
  return (
    <Row>
      <Icon glyph="alert-triangle" tone="caution" size={16} />
      <Typography variant="caption" tone="muted" style={styles.text}>
        {t('library.storageNotKept')}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
