import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '@/components/IconButton';
import { notify } from '@/components/notices';
import { Pill } from '@/components/Pill';

import { comfortChanged, selectComfort } from './comfortSlice';

export const FINGER = {
  path: 'M9 14V4.5a2 2 0 0 1 4 0V10l4.6 1a3 3 0 0 1 2.4 3.3l-.7 4.2A3 3 0 0 1 16.3 21h-4.8a4 4 0 0 1-3.2-1.6L4.5 14.5a1.7 1.7 0 0 1 2.5-2.3z',
};
const NO_FINGER = { path: `${FINGER.path}M3 3l18 18` };

/** Appears once a stylus has been seen, and shows whether fingers write. */
export function StylusSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hasStylus, rejectsPalm } = useSelector(selectComfort);
  if (!hasStylus) return null;
  const toggle = (): void => {
    dispatch(comfortChanged({ rejectsPalm: !rejectsPalm }));
    notify({ message: t(rejectsPalm ? 'comfort.fingersWrite' : 'comfort.fingersPan') });
  };
  return (
    <Pill label={t('comfort.palm')} style={styles.whole}>
      <IconButton
        glyph={rejectsPalm ? NO_FINGER : FINGER}
        label={t('comfort.stylusOnly')}
        active={rejectsPalm}
        onPress={toggle}
      />
    </Pill>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
