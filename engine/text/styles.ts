import { hasFields, PLAIN_CHARS, type CharFormat, type PartialLook } from './format';

/** A named style sets these for whole paragraphs. It leaves lists, indents and the box alone. */
export type StyleLook = Required<Pick<PartialLook, 'chars' | 'paragraph'>>;

const builtIn = (chars: Partial<CharFormat>): StyleLook => ({
  chars: { size: PLAIN_CHARS.size, bold: false, italic: false, ...chars },
  paragraph: {},
});

/** They keep the font and colours that the text has. */
export const BUILT_IN_STYLES = {
  title: builtIn({ size: 28, bold: true }),
  heading: builtIn({ size: 19, bold: true }),
  body: builtIn({}),
  caption: builtIn({ size: 10, italic: true }),
};

/** A style of the user's own, from all that a selection has in common. */
export function styleFrom({ chars, paragraph: { align, lineSpacing } }: Required<PartialLook>): StyleLook {
  return { chars, paragraph: { ...(align && { align }), ...(lineSpacing && { lineSpacing }) } };
}

export const wearsStyle = (look: Required<PartialLook>, style: StyleLook): boolean =>
  hasFields(look.chars, style.chars) && hasFields(look.paragraph, style.paragraph);
