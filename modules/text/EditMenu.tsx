import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { messageOf, notify } from '@/components/notices';
import { Pill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { SIZE, SPACE } from '@/constants/theme';
import { isCaret, rangeOf, type Editing } from '@/engine/text/editing';
import type { TextSession } from '@/engine/text/TextSession';
import { useDerived } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { caretOnScreen } from './caretOnScreen';

interface Props {
  readonly session: TextSession;
  readonly editing: Editing;
}

const MENU_WIDTH = 300;

/** Cut, copy and paste beside the selection, for those without a keyboard's shortcuts. */
export function EditMenu({ session, editing }: Props): ReactElement {
  const { t } = useTranslation();
  const { stage } = useEditor();
  const { start, end } = rangeOf(editing);
  const top = useDerived(stage.camera.pose, () => {
    const above = (caretOnScreen(stage, session, { offset: start })?.minY ?? 0) - SIZE.bar;
    return above >= stage.camera.viewport.top
      ? above
      : Math.max(above + 2 * SIZE.bar, stage.camera.viewport.top);
  });
  const left = useDerived(stage.camera.pose, () => {
    const wanted = (caretOnScreen(stage, session, { offset: start })?.minX ?? 0) - MENU_WIDTH / 2;
    return Math.max(SPACE.sm, Math.min(wanted, stage.camera.viewport.width - MENU_WIDTH - SPACE.sm));
  });

  const isUnchanged = (): boolean => session.state.get() === editing;
  const actions = {
    async cut() {
      if ((await setStringAsync(session.copy())) && isUnchanged()) session.paste('');
    },
    async copy() {
      await setStringAsync(session.copy());
      if (isUnchanged()) session.select(start, { offset: end }, 'handles');
    },
    async paste() {
      const text = await getStringAsync();
      if (text && isUnchanged()) session.paste(text);
    },
    selectAll: async () => session.perform({ type: 'selectAll' }),
  };
  const run = (name: keyof typeof actions): void =>
    void actions[name]()
      .catch((error: unknown) =>
        notify({ isError: true, message: t('text.menu.refused', { cause: messageOf(error) }) }),
      )
      .then(() => session.wantsKeys.emit());

  const offered = isCaret(editing)
    ? (['paste', 'selectAll'] as const)
    : (['cut', 'copy', 'paste', 'selectAll'] as const);
  return (
    <View style={[styles.place, { top, left }]}>
      <Pill label={t('text.menu.label')}>
        {offered.map((name) => (
          <Tappable key={name} style={styles.item} onPress={() => run(name)}>
            <Typography variant="label">{t(`text.menu.${name}`)}</Typography>
          </Tappable>
        ))}
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', width: MENU_WIDTH, alignItems: 'center', pointerEvents: 'box-none' },
  item: { height: SIZE.target, paddingHorizontal: SPACE.md, justifyContent: 'center' },
});
