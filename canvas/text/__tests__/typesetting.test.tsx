import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, TextInput } from 'react-native';

import { rectAt } from '@/engine/geometry/rect';
import { flowOf } from '@/engine/text/boxFlow';
import { labelOp } from '@/engine/text/textOp';
import { anObject, aPage } from '@/testing/documents';
import { aTextBox } from '@/testing/text';

import { changedLines } from '../changedLines';
import { KeyField } from '../KeyField';
import { positionText, typesetter } from '../typesetting';

jest.mock('@/canvas/fonts/faces', () => jest.requireActual('@/testing/bundledFaces'));

const page = aPage();
const wordsOf = async (payload) => {
  const object = anObject(page.id, 'text', { size: 14, align: 'left', ...payload }, { w: 200 });
  return (await positionText(flowOf(object, page))).filter(
    ({ type, isSpace }) => type === 'word' && !isSpace,
  );
};

test('each paragraph runs the way that its own text does', async () => {
  const [greeting, number, mark, hello] = await wordsOf({ content: 'مرحبا 123!\nHello!' });
  expect([greeting, number, mark, hello].map(({ text, rtl }) => [text, rtl])).toEqual([
    ['مرحبا', true],
    ['123', false],
    ['!', true],
    ['Hello!', false],
  ]);
  expect(greeting.x + greeting.width).toBeCloseTo(200);
  expect(mark.x).toBeLessThan(number.x);
  expect(number.x).toBeLessThan(greeting.x);
  expect(hello.x).toBe(0);
});

test('justified lines fill the column, all but the last', async () => {
  const words = await wordsOf({
    content: 'The 😀 quick brown fox jumps over the lazy dog. '.repeat(20),
    align: 'justify',
  });
  const ends = [...new Map(words.map(({ x, y, width }) => [y, x + width])).values()];
  expect(ends.pop()).toBeLessThan(200);
  expect(ends).toEqual(ends.map(() => expect.closeTo(200)));
  expect(new Set(words.map(({ text }) => text)).size).toBe(10);
});

test('control characters and half an emoji leave the rest of a label whole', async () => {
  const ops = await positionText(
    labelOp('a\0b\u2028c\ud83d\td', rectAt(0, 0, 200, 20), { size: 12, color: '#000000' }),
  );
  expect(ops.filter(({ isSpace }) => !isSpace).map(({ text, y }) => [text, y])).toEqual(
    ['a', 'b', 'c?', 'd'].map((text) => [text, 12]),
  );
});

async function aLoadedBox(text) {
  await wordsOf({ content: text });
  const box = await aTextBox({}, typesetter);
  box.session.paste(text);
  return box;
}

test.each([
  ['office 👩‍👩‍👧 e\u0301', 1, [0, 1, 2, 3, 4, 5, 6, 7, 15, 16, 18]],
  ['سلام عليكم', -1, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
])(
  'the carets of %s follow one another, also inside ligatures, and a tap finds each',
  async (text, direction, offsets) => {
    const carets = (await aLoadedBox(text)).session.carets();
    const xs = offsets.map((offset) => carets.rectOf({ offset }).minX);
    expect(xs.slice(1).map((x, at) => Math.sign(x - xs[at]))).toEqual(xs.slice(1).map(() => direction));
    expect(xs.map((x) => carets.placeAt({ x, y: 5 }).offset)).toEqual(offsets);
  },
);

test('a key repaints only its own word', async () => {
  const box = await aLoadedBox('first\nsecond\nthe very third\nfourth\nfifth');
  const [before] = box.objects();
  box.select(24);
  box.type('x');
  const [area, ...others] = changedLines(before, box.objects()[0], box.page);
  expect(others).toEqual([]);
  expect(area.minX).toBeGreaterThan(before.x + 30);
  expect(area.minY).toBeGreaterThan(before.y + 14);
  expect(area.maxY).toBeLessThan(before.y + before.h - 14);
});

test("a phone's keyboard composes, corrects and selects through the field that a screen reader reads", async () => {
  // React Native's stand-in for TextInput lacks this method.
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  const box = await aTextBox();
  render(<KeyField session={box.session} label="Text box" onTravel={() => {}} />);
  const field = () => screen.getByLabelText('Text box');
  const send = (...values) =>
    values.forEach((text) => fireEvent(field(), 'change', { nativeEvent: { text } }));
  send('-', '- ');
  expect([field().props.value, box.payload().paragraphs[0].list]).toEqual(['', 'bullet']);
  send('n', 'ni', 'nihao', '你好', '你好 teh', '你好 the ');
  fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 6 } } });
  act(() => box.session.format({ chars: { bold: true } }));
  expect([field().props.value, box.marked('bold')]).toEqual(['你好 the ', ['the']]);
  // Only starting the list moved the field's caret: doing so while typing would end a composition.
  expect(setSelection.mock.calls).toEqual([[0, 0]]);
});

test.each([true, false])(
  'a tap brings back a keyboard that Back has hidden (showing: %s)',
  async (isShowing) => {
    const box = await aTextBox();
    render(<KeyField session={box.session} label="Text box" onTravel={() => {}} />);
    const calls = [];
    TextInput.prototype.blur = () => calls.push('blur');
    TextInput.prototype.focus = () => calls.push('focus');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isShowing);
    box.session.wantsKeys.emit();
    expect(calls).toEqual(Platform.OS === 'android' && !isShowing ? ['blur', 'focus'] : ['focus']);
  },
);
