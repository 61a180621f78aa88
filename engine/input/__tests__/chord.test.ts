import { chordOf } from '../chord';

test.each([
  [{ key: 'p', code: 'KeyP' }, 'p'],
  [{ key: 'P', code: 'KeyP' }, 'p'],
  [{ key: 'Z', code: 'KeyZ', metaKey: true, shiftKey: true }, 'mod+shift+z'],
  [{ key: 'z', code: 'KeyY', ctrlKey: true }, 'mod+z'],
  [{ key: 'я', code: 'KeyZ', ctrlKey: true }, 'mod+z'],
  [{ key: '+', code: 'Equal', ctrlKey: true, shiftKey: true }, 'mod++'],
  [{ key: 'ArrowLeft', code: 'ArrowLeft', shiftKey: true }, 'shift+arrowleft'],
])('%j is %s', (press, chord) => {
  expect(chordOf(press)).toBe(chord);
});
