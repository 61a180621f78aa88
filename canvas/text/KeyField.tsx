import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View, type TextInputChangeEvent } from 'react-native';

import type { Range } from '@/engine/text/boundaries';
import { rangeOf } from '@/engine/text/editing';
import { useSignal, useWatched } from '@/hooks/useWatched';

import type { KeyFieldProps } from './keyFieldProps';

const UNSEEN = 'transparent';
/** A hardware keyboard's up and down keys follow the field's own lines, which should then be whole paragraphs. */
const FIELD_WIDTH = 4000;

export function KeyField({ session, label, caret }: KeyFieldProps): ReactElement {
  const field = useRef<TextInput>(null);
  const fieldRange = useRef<Range>({ start: 0, end: 0 });
  const editing = useWatched(session.state);
  useSignal(session.wantsKeys, () => {
    if (!session.state.get()) return;
    // Android's Back hides the keyboard and leaves the focus, and React Native will not focus a field twice.
    if (Platform.OS === 'android' && !Keyboard.isVisible()) field.current?.blur();
    field.current?.focus();
  });

  // React Native rewrites the text only when `value` differs from what was typed. The selection is treated alike.
  useEffect(() => {
    if (!editing) return field.current?.blur();
    const { start, end } = rangeOf(editing);
    if (start === fieldRange.current.start && end === fieldRange.current.end) return;
    fieldRange.current = { start, end };
    field.current?.setSelection(start, end);
  }, [editing]);

  function onChange({ nativeEvent: { text } }: TextInputChangeEvent): void {
    const now = session.state.get();
    if (!now) return;
    // What follows the selection stays as it is, whether keys, a composition or autocorrect made the change.
    const offset = Math.max(0, text.length - (now.object.payload.content.length - rangeOf(now).end));
    fieldRange.current = { start: offset, end: offset };
    session.fieldChanged(text, offset);
  }

  return (
    <View style={[styles.window, { left: caret?.x ?? 0, top: caret?.y ?? 0, height: caret?.height ?? 1 }]}>
      <TextInput
        ref={field}
        multiline
        caretHidden
        contextMenuHidden
        aria-label={label}
        aria-hidden={!editing}
        selectionColor={UNSEEN}
        selectionHandleColor={UNSEEN}
        underlineColorAndroid={UNSEEN}
        disableFullscreenUI
        style={styles.field}
        value={editing?.object.payload.content ?? ''}
        onChange={onChange}
        onKeyPress={({ nativeEvent: { key } }) =>
          key === 'Backspace' && session.state.get() && session.perform({ type: 'backspace' })
        }
        onSelectionChange={({ nativeEvent: { selection } }) => {
          fieldRange.current = selection;
          session.fieldSelected(selection);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', width: 2, overflow: 'hidden', pointerEvents: 'none' },
  field: { width: FIELD_WIDTH, padding: 0, color: UNSEEN },
});
