import type { Motion } from './editing';

/** The fields of a keyboard event that choose a command. */
interface KeyPress {
  readonly key: string;
  readonly ctrlKey: boolean;
  readonly metaKey: boolean;
  readonly altKey: boolean;
  readonly shiftKey: boolean;
}

export type Command =
  | ({ readonly type: 'move' } & Motion)
  | { readonly type: 'toggle'; readonly mark: 'bold' | 'italic' | 'underline' }
  | { readonly type: 'travel'; readonly direction: 'undo' | 'redo' }
  | { readonly type: 'indent'; readonly by: 1 | -1 }
  | { readonly type: 'backspace' | 'selectAll' | 'close' };

const SHORTCUTS: Record<string, Command | undefined> = {
  a: { type: 'selectAll' },
  b: { type: 'toggle', mark: 'bold' },
  i: { type: 'toggle', mark: 'italic' },
  u: { type: 'toggle', mark: 'underline' },
  y: { type: 'travel', direction: 'redo' },
  z: { type: 'travel', direction: 'undo' },
};

/** What a key does in a text box, on Apple's keyboards and on others. Nothing for the keys that the text field handles. */
export function commandFor({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): Command | undefined {
  // AltGr, which types letters, arrives as Ctrl with Alt.
  const isShortcut = (ctrlKey && !altKey) || metaKey;
  const move = (unit: Motion['unit'], forward: boolean): Command => ({
    type: 'move',
    unit,
    by: forward ? 1 : -1,
    extend: shiftKey,
  });
  switch (key) {
    case 'ArrowLeft':
    case 'ArrowRight':
      return move(metaKey ? 'lineEnd' : ctrlKey || altKey ? 'word' : 'character', key === 'ArrowRight');
    case 'ArrowUp':
    case 'ArrowDown':
      return move(metaKey ? 'textEnd' : 'line', key === 'ArrowDown');
    case 'Home':
    case 'End':
      return move(isShortcut ? 'textEnd' : 'lineEnd', key === 'End');
    case 'Tab':
      return { type: 'indent', by: shiftKey ? -1 : 1 };
    case 'Backspace':
      return { type: 'backspace' };
    case 'Escape':
      return { type: 'close' };
  }
  if (!isShortcut) return undefined;
  const letter = key.toLowerCase();
  return SHORTCUTS[shiftKey ? (letter === 'z' ? 'y' : '') : letter];
}
