import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';

import { saveAll, savingFails } from './openNotebooks';

/** Shows for as long as edits cannot be written. */
export function SaveWarning(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useWatched(savingFails)) return null;
  return (
    <Row role="alert" gap={SPACE.md} style={styles.warning}>
      <Icon glyph="alert-triangle" tone="danger" />
      <View style={styles.text}>
        <Typography variant="strong" tone="danger">
          {t('notebook.notSaved')}
        </Typography>
        <Typography variant="detail">{t('notebook.notSavedHint')}</Typography>
      </View>
      <Button label={t('common.retry')} onPress={() => void saveAll()} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  warning: {
    padding: SPACE.md,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.danger,
  },
  text: { flex: 1 },
}));
