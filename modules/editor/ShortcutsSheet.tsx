import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { SheetEntry } from '@/modules/notebook';
import { hardwareKeys } from '@/services/keyboard/hardwareKeys';

import { SHORTCUTS } from './shortcuts';

function ShortcutsSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyNames: Partial<Record<string, string>> = t('editor.keys', { returnObjects: true });
  return (
    <Sheet title={t('editor.shortcuts')} onClose={onClose}>
      <View role="list" style={styles.list}>
        {SHORTCUTS.map(({ label, chords: [chord] }) => (
          <Row key={chord} role="listitem" gap={SPACE.xs}>
            <Typography style={styles.action}>{t(label)}</Typography>
            {chord.split(/\+(?=.)/).map((key) => (
              <Typography key={key} variant="label" style={styles.key}>
                {keyNames[key] ?? key.toUpperCase()}
              </Typography>
            ))}
          </Row>
        ))}
      </View>
    </Sheet>
  );
}

export const shortcutsEntry: SheetEntry = {
  id: 'shortcuts',
  glyph: 'command',
  label: 'editor.shortcuts',
  Sheet: ShortcutsSheet,
  useIsShown: () => hardwareKeys.areReported,
};

const useStyles = themedStyles((palette) => ({
  list: { gap: SPACE.sm },
  action: { flex: 1 },
  key: {
    minWidth: SPACE.huge,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    textAlign: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: palette.raised,
  },
}));
