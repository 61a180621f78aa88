import { newTextBox } from '@/engine/text/box';
import { rangeOf } from '@/engine/text/editing';
import { PLAIN_LOOK } from '@/engine/text/format';
import { commandFor } from '@/engine/text/keys';
import { sliceSpans } from '@/engine/text/richText';
import { roughShaper } from '@/engine/text/roughShaper';
import { TextSession } from '@/engine/text/TextSession';
import { Typesetter } from '@/engine/text/Typesetter';

import { aDocument } from './documents';

/** An open, empty text box, with a stand-in for the text field. Every character is half its size wide. */
export async function aTextBox(setup = {}, typesetter = new Typesetter(roughShaper)) {
  const { document, page, objects } = await aDocument(1, setup);
  const session = new TextSession(document, typesetter);
  session.open(newTextBox(document, page, { x: 100, y: 100 }, PLAIN_LOOK), page);
  const editing = () => session.state.get();
  const payload = () => editing().object.payload;
  const replace = (start, end, text, isComposing = false) => {
    const { content } = payload();
    session.fieldChanged(
      content.slice(0, start) + text + content.slice(end),
      start + text.length,
      isComposing,
    );
  };
  const range = () => rangeOf(editing());
  return {
    document,
    page,
    objects,
    session,
    editing,
    payload,
    replace,
    range,
    select: (start, end = start) => session.select(start, { offset: end }),
    type(text) {
      for (const character of text) replace(range().start, range().end, character);
    },
    /** Deletes one UTF-16 unit, the least that a field could. */
    backspace() {
      const { start, end } = range();
      if (!session.perform({ type: 'backspace' }) && end) replace(start < end ? start : end - 1, end, '');
    },
    press: (key, modifiers = {}) => session.perform(commandFor({ key, ...modifiers })),
    /** The parts of the text that have a mark. */
    marked(mark) {
      const { content, spans } = payload();
      let end = 0;
      return sliceSpans(spans, 0, content.length).flatMap(({ length, format }) => {
        const part = content.slice(end, (end += length));
        return format[mark] ? [part] : [];
      });
    },
  };
}
