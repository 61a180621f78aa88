import fc from 'fast-check';

import { TEXT_MAX_LENGTH } from '@/constants/text';
import { objectFromJson, objectToJson } from '@/engine/objects/json';
import { aTextBox } from '@/testing/text';

import { boundariesOf } from '../boundaries';
import { lookOf } from '../editing';
import { itemNumbers } from '../lists';
import { BUILT_IN_STYLES, wearsStyle } from '../styles';

const CTRL = { ctrlKey: true };

describe('typing', () => {
  test('is on the page at once, and a box that is empty or blank is not', async () => {
    const box = await aTextBox();
    expect(box.objects()).toEqual([]);
    box.type('a');
    expect(box.objects()[0].payload.content).toBe('a');
    box.backspace();
    expect(box.objects()).toEqual([]);
    box.type('  \n');
    box.session.close();
    expect(box.objects()).toEqual([]);
  });

  test('composing nihao and accepting 你好 gives exactly that, in the chosen format and one undo step', async () => {
    const box = await aTextBox();
    box.type('a ');
    box.press('b', CTRL);
    let composed = '';
    for (const next of ['n', 'ni', 'ni h', 'ni ha', 'ni h', 'ni hao', '你好']) {
      box.replace(2, 2 + composed.length, next, true);
      composed = next;
    }
    expect(box.payload().content).toBe('a 你好');
    expect(box.marked('bold')).toEqual(['你好']);
    await box.document.undo();
    expect(box.payload().content).toBe('a ');
  });

  test('autocorrect keeps the format of the word that it mends', async () => {
    const box = await aTextBox();
    box.type('see teh');
    box.select(4, 7);
    box.press('i', CTRL);
    box.select(7);
    box.replace(4, 7, 'the');
    expect(box.marked('italic')).toEqual(['the']);
  });

  test('a repeated letter goes in at the caret', async () => {
    const box = await aTextBox();
    box.type('aa');
    box.select(1, 2);
    box.press('b', CTRL);
    box.select(0);
    box.type('a');
    expect([box.marked('bold'), box.range().start]).toEqual([['a'], 1]);
  });

  test.each(['👩‍👩‍👧', '🇯🇵', '👍🏽', 'e\u0301\u0323', 'कि'])(
    '%s is stepped over and deleted whole',
    async (character) => {
      const box = await aTextBox();
      box.type(`a${character}`);
      box.press('ArrowLeft');
      expect(box.range().start).toBe(1);
      box.select(2);
      expect(box.range().start).toBe(1);
      box.press('ArrowRight');
      box.backspace();
      expect(box.payload().content).toBe('a');
    },
  );

  test('undo and redo go a word at a time, through the empty box', async () => {
    const box = await aTextBox();
    box.type('one two three');
    const seen = [];
    for (const direction of ['undo', 'undo', 'undo', 'redo']) {
      await box.document[direction]();
      seen.push([box.payload().content, box.range().start]);
    }
    expect(seen).toEqual([
      ['one two ', 8],
      ['one ', 4],
      ['', 0],
      ['one ', 4],
    ]);
  });

  test('text past the limit is refused whole', async () => {
    const box = await aTextBox();
    const refused = jest.fn();
    box.session.tooLong.subscribe(refused);
    box.type('a');
    box.session.paste('b'.repeat(TEXT_MAX_LENGTH));
    expect([box.payload().content, refused.mock.calls.length]).toEqual(['a', 1]);
  });

  test('what was copied in a box is pasted with its formats, and other text plain', async () => {
    const box = await aTextBox();
    box.type('ab');
    box.select(0, 1);
    box.press('b', CTRL);
    box.select(0, 2);
    const copied = box.session.copy();
    box.select(2);
    box.session.paste(copied);
    box.session.paste('\r\nc');
    expect([box.payload().content, box.marked('bold')]).toEqual(['abab\nc', ['a', 'a']]);
  });

  test('the box closes when someone else deletes it', async () => {
    const box = await aTextBox();
    box.type('a');
    await box.document.receive({ delete: box.objects() });
    expect(box.editing()).toBeUndefined();
  });
});

describe('keys', () => {
  test('up and down keep their column, and Home and End keep to the line on screen', async () => {
    const box = await aTextBox();
    box.type('alpha beta gamma\nx\nlast one');
    box.session.reframe(
      { ...box.editing().object, w: 80, payload: { ...box.payload(), autoWidth: false } },
      {},
    );
    box.select(15);
    const visit = (key, modifiers) => (box.press(key, modifiers), box.editing().focus.offset);
    expect(['ArrowDown', 'ArrowDown', 'ArrowUp', 'ArrowUp', 'ArrowUp'].map((key) => visit(key))).toEqual([
      18, 23, 18, 15, 4,
    ]);
    expect([visit('End'), visit('Home'), visit('ArrowRight', CTRL), visit('End', CTRL)]).toEqual([
      11, 0, 5, 27,
    ]);
    box.press('ArrowLeft', { ...CTRL, shiftKey: true });
    expect(box.range()).toEqual({ start: 24, end: 27 });
  });

  test('the left arrow goes onward in a paragraph that runs right to left', async () => {
    const box = await aTextBox();
    box.type('שלום');
    box.select(1);
    box.press('ArrowLeft');
    expect(box.range().start).toBe(2);
  });
});

describe('lists', () => {
  const kinds = (box) => box.payload().paragraphs.map(({ list }) => list);

  test.each([
    ['- ', 'bullet'],
    ['1. ', 'number'],
    ['[] ', 'tick'],
  ])('"%s" starts one, Enter goes on and Enter again ends it', async (starter, list) => {
    const box = await aTextBox();
    box.type(`${starter}a\nb\n\nc ${starter}`);
    expect([box.payload().content, kinds(box)]).toEqual([`a\nb\nc ${starter}`, [list, list, 'none']]);
  });

  test('Backspace at the start of an item takes its marker before it joins lines', async () => {
    const box = await aTextBox();
    box.type('- a\nb');
    box.select(2);
    box.backspace();
    expect([box.payload().content, kinds(box)]).toEqual(['a\nb', ['bullet', 'none']]);
    box.backspace();
    box.select(0);
    box.backspace();
    expect([box.payload().content, kinds(box)]).toEqual(['ab', ['none']]);
  });

  test('a tick stays with its item when one is added before or after it', async () => {
    const box = await aTextBox();
    box.type('[] milk');
    box.session.format({ paragraph: { ticked: true } });
    box.type('\n');
    box.select(0);
    box.type('\n');
    expect(box.payload().paragraphs.map(({ ticked }) => ticked)).toEqual([false, true, false]);
  });

  test('numbers go on past deeper items, and start again after plain text', () => {
    const items = [
      ['number', 0],
      ['number', 1],
      ['bullet', 1],
      ['number', 0],
      ['number', 1],
      ['none', 0],
      ['number', 0],
    ];
    expect(itemNumbers(items.map(([list, indent]) => ({ list, indent })))).toEqual([1, 1, 0, 2, 1, 0, 1]);
  });
});

test('a mixed selection lacks the fields that differ, and a style covers its whole paragraph', async () => {
  const box = await aTextBox();
  box.type('Cells\nare small');
  box.select(2);
  box.session.format(BUILT_IN_STYLES.title, {}, true);
  expect(box.marked('bold')).toEqual(['Cells\n']);
  expect(wearsStyle(lookOf(box.editing()), BUILT_IN_STYLES.title)).toBe(true);
  box.press('a', CTRL);
  expect(lookOf(box.editing()).chars).toMatchObject({ italic: false });
  expect(Object.keys(lookOf(box.editing()).chars)).not.toContain('bold');
});

test('random typing, formatting and undo keep the text whole', async () => {
  const typed = fc.constantFrom(
    'a',
    'word ',
    ' ',
    '\n',
    '- ',
    '[] ',
    '1. ',
    '\u0301',
    '👩‍👩‍👧',
    '🇯',
    '你好',
    'مرحبا',
  );
  const change = fc.constantFrom(
    { chars: { bold: true } },
    { chars: { size: 40, fontId: 'serif' } },
    { chars: { highlight: '#FEF08A', script: 'sub' } },
    { paragraph: { align: 'justify', indent: 2 } },
    { paragraph: { list: 'number', align: 'left' } },
    { box: { padding: 8, fill: '#FFFFFF' } },
  );
  const action = fc.oneof(
    { weight: 4, arbitrary: typed.map((text) => (box) => box.type(text)) },
    change.map((look) => (box) => box.session.format(look)),
    fc.tuple(fc.nat(30), fc.nat(30)).map((ends) => (box) => box.select(...ends)),
    fc.constantFrom('ArrowLeft', 'ArrowUp', 'ArrowDown', 'End', 'Tab').map((key) => (box) => box.press(key)),
    fc.constant((box) => box.backspace()),
    fc.constant((box) => box.session.paste(box.session.copy())),
    fc.constantFrom('undo', 'redo').map((direction) => (box) => box.document[direction]()),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 40, size: 'max' }), async (actions) => {
      const box = await aTextBox({ paper: 'lined' });
      for (const act of actions) {
        await act(box);
        const { content, spans, paragraphs } = box.payload();
        let end = 0;
        const ends = spans.map(({ length }) => (end += length));
        expect(ends.pop()).toBe(content.length + 1);
        expect(boundariesOf(content)).toEqual(
          expect.arrayContaining([...ends, box.range().start, box.range().end]),
        );
        expect(paragraphs).toHaveLength(content.split('\n').length);
        expect(box.objects().map(({ payload }) => payload)).toEqual(content ? [box.payload()] : []);
      }
      const payloads = () => box.objects().map(({ payload }) => payload);
      const last = payloads();
      expect(box.objects().map((object) => objectFromJson(objectToJson(object)).payload)).toEqual(last);
      let steps = 0;
      while (await box.document.undo()) steps++;
      expect(box.objects()).toEqual([]);
      while (steps--) await box.document.redo();
      expect(payloads()).toEqual(last);
    }),
    { numRuns: 150 },
  );
});
