import type { Unsubscribe } from '@/engine/events';
import { isCaret, rangeOf, type Editing } from '@/engine/text/editing';
import { commandFor } from '@/engine/text/keys';
import type { TextSession } from '@/engine/text/TextSession';

import type { KeyFieldProps } from './keyFieldProps';

/** Joins a browser's text field to a session. It works outside React, so that a key right after a tap finds it ready. */
export function bindTextArea(
  field: HTMLTextAreaElement,
  session: TextSession,
  travel: KeyFieldProps['onTravel'],
): Unsubscribe {
  let isComposing = false;
  let boxId: string | undefined;

  function show(editing: Editing | undefined): void {
    field.hidden = !editing;
    // Writing to the field would end a composition, which is right only when another box opens.
    if (isComposing && editing?.object.id === boxId && field.value === editing?.object.payload.content)
      return;
    isComposing = false;
    boxId = editing?.object.id;
    const content = editing?.object.payload.content ?? '';
    if (field.value !== content) field.value = content;
    const { start, end } = editing ? rangeOf(editing) : { start: 0, end: 0 };
    if (field.selectionStart !== start || field.selectionEnd !== end) field.setSelectionRange(start, end);
  }

  function readSelection(): void {
    if (!isComposing) session.fieldSelected({ start: field.selectionStart, end: field.selectionEnd });
  }

  const listening = new AbortController();
  const options = { signal: listening.signal };
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    handle: (event: HTMLElementEventMap[Type]) => void,
  ): void => field.addEventListener(type, (event) => session.state.get() && handle(event), options);

  on('compositionstart', () => (isComposing = true));
  on('compositionend', () => (isComposing = false));
  on('input', () => session.fieldChanged(field.value, field.selectionEnd, isComposing));
  on('beforeinput', (event) => {
    const direction = { historyUndo: 'undo', historyRedo: 'redo' }[event.inputType] as
      'undo' | 'redo' | undefined;
    if (!direction) return readSelection();
    event.preventDefault();
    travel(direction);
  });
  on('keydown', (event) => {
    // The Editor's own shortcuts are letters.
    event.stopPropagation();
    const command = event.isComposing ? undefined : commandFor(event);
    if (!command) return;
    readSelection();
    if (command.type === 'travel') travel(command.direction);
    if (command.type === 'travel' || session.perform(command)) event.preventDefault();
  });
  for (const type of ['copy', 'cut'] as const) {
    on(type, (event) => {
      event.stopPropagation();
      if (!isCaret(session.state.get() as Editing)) session.copy();
    });
  }
  on('paste', (event) => {
    event.stopPropagation();
    event.preventDefault();
    const text = event.clipboardData?.getData('text/plain');
    if (text) session.paste(text);
  });
  document.addEventListener(
    'selectionchange',
    () => document.activeElement === field && readSelection(),
    options,
  );
  // A press on a button would take the focus, and with it an on-screen keyboard.
  addEventListener(
    'mousedown',
    (event) =>
      document.activeElement === field &&
      (event.target as Element).closest('button') &&
      event.preventDefault(),
    { ...options, capture: true },
  );

  show(session.state.get());
  const subscriptions = [
    session.state.subscribe(show),
    session.wantsKeys.subscribe(() => field.focus({ preventScroll: true })),
  ];
  return () => {
    listening.abort();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
