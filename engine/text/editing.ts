import { stepGrapheme, stepWord, type Range } from './boundaries';
import type { Carets, Place } from './Carets';
import type { CharFormat, PartialLook } from './format';
import type { TextObject } from './payload';
import { sharedChars, sharedParagraphs, typingFormat } from './richText';

/** A box that is being edited. While it is empty, it is not on its page. */
export interface Editing {
  readonly object: TextObject;
  /** The end of the selection that stays when it is extended. */
  readonly anchor: number;
  readonly focus: Place;
  /** A format that was chosen at the caret, for what is typed next. */
  readonly pending?: CharFormat;
  /** What a finger or pen gets to adjust the selection with. The menu comes with the handles. */
  readonly aid?: 'handles' | 'menu';
  /** The column that moving up and down keeps to. */
  readonly goalX?: number;
}

export const rangeOf = ({ anchor, focus }: Editing): Range => ({
  start: Math.min(anchor, focus.offset),
  end: Math.max(anchor, focus.offset),
});

export const isCaret = ({ anchor, focus }: Editing): boolean => anchor === focus.offset;

export const caretIn = (object: TextObject, offset: number): Editing => ({
  object,
  anchor: offset,
  focus: { offset },
});

/** What the format bar shows. A field that is missing is mixed. */
export function lookOf(editing: Editing): Required<PartialLook> {
  const { payload } = editing.object;
  const range = rangeOf(editing);
  return {
    chars: isCaret(editing) ? (editing.pending ?? typingFormat(payload, range)) : sharedChars(payload, range),
    paragraph: sharedParagraphs(payload, range),
    box: payload.box,
  };
}

/** `by` is to the right or down. For a line's and the text's ends, it is towards the end. */
export interface Motion {
  readonly unit: 'character' | 'word' | 'line' | 'lineEnd' | 'textEnd';
  readonly by: 1 | -1;
  readonly extend: boolean;
}

export function moved(editing: Editing, carets: Carets, { unit, by, extend }: Motion): Editing {
  const { object, anchor, focus } = editing;
  const { content } = object.payload;
  const line = carets.lineOf(focus);
  const onward = by > 0 === line.rtl ? -1 : 1;
  const goalX = editing.goalX ?? carets.rectOf(focus).minX;
  const { start, end } = rangeOf(editing);
  const destinations: Record<Motion['unit'], () => Place> = {
    character: () =>
      extend || start === end
        ? { offset: stepGrapheme(content, focus.offset, onward) }
        : { offset: onward > 0 ? end : start },
    word: () => ({ offset: stepWord(content, focus.offset, onward) }),
    line: () => carets.placeBeside(focus, by, goalX),
    lineEnd: () => (by > 0 ? { offset: line.end, atLineEnd: true } : { offset: line.start }),
    textEnd: () => ({ offset: by > 0 ? content.length : 0 }),
  };
  const place = destinations[unit]();
  return {
    object,
    anchor: extend ? anchor : place.offset,
    focus: place,
    goalX: unit === 'line' ? goalX : undefined,
  };
}
