import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { SPACE } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';
import { StylusSwitch, useHandedRow } from '@/modules/comfort';
import { toolChosen, type SheetEntry, type ToolEntry } from '@/modules/notebook';

import { TOOLBAR } from './features';
import { SheetButton } from './SheetButton';
import { ToggleButton } from './ToggleButton';

/** The height of the tools and the quick row together, with their margins. */
export const TOOLBAR_ROOM = 124;

/** Floats at the top on a tablet, and within the thumb's reach on a phone. */
export function Toolbar({ chosen }: { readonly chosen?: ToolEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const handed = useHandedRow();
  const { bottom } = useSafeAreaInsets();
  const [open, setOpen] = useState<SheetEntry | ToolEntry>();
  return (
    <View style={[styles.place, isTablet ? styles.top : [styles.bottom, { bottom: bottom + SPACE.sm }]]}>
      <View style={[styles.tools, handed]}>
        <Pill label={t('editor.tools')}>
          {TOOLBAR.map((entry) =>
            'Controller' in entry ? (
              <IconButton
                key={entry.id}
                glyph={entry.glyph}
                label={t(entry.label)}
                active={entry === chosen}
                onPress={() => (entry === chosen ? setOpen(entry) : dispatch(toolChosen(entry.id)))}
              />
            ) : 'isOn' in entry ? (
              <ToggleButton key={entry.id} entry={entry} />
            ) : (
              <SheetButton key={entry.id} as="icon" entry={entry} onOpen={setOpen} />
            ),
          )}
        </Pill>
        <StylusSwitch />
      </View>
      {chosen?.QuickRow && <chosen.QuickRow />}
      {open?.Sheet && <open.Sheet onClose={() => setOpen(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    gap: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tools: { maxWidth: '100%', gap: SPACE.xs, pointerEvents: 'box-none' },
  top: { top: SPACE.sm },
  bottom: { flexDirection: 'column-reverse' },
});
