type KeyPress = Pick<KeyboardEvent, 'key' | 'code' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey'>;

/**
 * Names a key press, such as `p`, `mod+shift+z` or `shift+arrowleft`. `mod` is Ctrl or Cmd.
 * Shift is left out for digits and signs, since layouts differ on which of those need it.
 */
export function chordOf({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): string {
  // A letter of another script stands for the Latin one on the same key.
  const latin = /^[^ -~]$/.test(key) ? /^Key([A-Z])$/.exec(code)?.[1] : undefined;
  const name = (latin ?? key).toLowerCase();
  const isSign = /^[^a-z]$/.test(name);
  return [(ctrlKey || metaKey) && 'mod', altKey && 'alt', shiftKey && !isSign && 'shift', name]
    .filter(Boolean)
    .join('+');
}
