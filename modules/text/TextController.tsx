import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { KeyField } from '@/canvas/text/KeyField';
import type { KeyFieldProps } from '@/canvas/text/keyFieldProps';
import { shaper } from '@/canvas/text/typesetting';
import { notify } from '@/components/notices';
import { TEXT_MAX_LENGTH } from '@/constants/text';
import { contains, heightOf } from '@/engine/geometry/rect';
import { pageRect } from '@/engine/model/page';
import { runsPastFoot } from '@/engine/text/box';
import { TextTool } from '@/engine/tools/TextTool';
import { useDerived, useSignal } from '@/hooks/useWatched';
import { travel, useActiveTool, useEditor } from '@/modules/notebook';

import { caretOnScreen } from './caretOnScreen';
import { EditMenu } from './EditMenu';
import { selectDefaultLook } from './textSlice';
import { useTextGuides } from './useTextGuides';
import { useTextSession } from './useTextSession';

type TextState = Parameters<typeof selectDefaultLook>[0];

/** Moving the field costs a render and a layout. A keyboard's candidates need only be this near the caret. */
const FIELD_SLACK = 80;

export function TextController(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const { stage } = editor;
  const store = useStore<TextState>();
  const session = useTextSession();
  const withMenu = useDerived(session.state, () => {
    const editing = session.state.get();
    return editing?.aid === 'menu' ? editing : undefined;
  });
  const { chars } = useSelector(selectDefaultLook);
  const tool = useMemo(
    () => new TextTool(stage, session, () => selectDefaultLook(store.getState())),
    [stage, session, store],
  );
  useActiveTool(tool);
  useTextGuides(stage, session);
  useEffect(() => () => session.close(), [session]);
  // Asking for a face loads it, so that it is there for the first key.
  useEffect(() => void shaper.missing('', chars), [chars]);

  // Once a stylus is in use, fingers scroll, but their taps still place the caret.
  useSignal(stage.input.tapped, ({ page, point, answered }) => {
    if (answered) return;
    const isWritable = stage.document.content(page.id) && contains(pageRect(page), point);
    if (isWritable)
      tool.tap({ ...point, time: performance.now(), constrained: false }, { page, device: 'touch' });
    else session.close();
  });
  useSignal(session.tooLong, () =>
    notify({ isError: true, message: t('text.tooLong', { most: TEXT_MAX_LENGTH }) }),
  );

  const isCutOff = useDerived(session.state, () => {
    const object = session.state.get()?.object;
    const page = object && stage.document.page(object.pageId);
    return !!page && runsPastFoot(object, page);
  });
  useEffect(() => {
    if (isCutOff) notify({ message: t('text.pastFoot') });
  }, [isCutOff, t]);

  const [caret, setCaret] = useState<KeyFieldProps['caret']>();
  function followCaret(): void {
    const rect = caretOnScreen(stage, session);
    if (rect && caret?.y === rect.minY && Math.abs(caret.x - rect.minX) < FIELD_SLACK) return;
    // In a box on its side, the caret has no height.
    setCaret(rect && { x: rect.minX, y: rect.minY, height: Math.max(1, heightOf(rect)) });
  }
  useSignal(session.state, followCaret);
  useSignal(stage.settled, followCaret);

  return (
    <View style={styles.over}>
      <KeyField
        session={session}
        label={t('text.field')}
        caret={caret}
        onTravel={(direction) => void travel(editor, direction)}
      />
      {withMenu && <EditMenu session={session} editing={withMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({ over: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' } });
