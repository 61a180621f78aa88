import type { Id } from '../model/ids';

export const ALIGNMENTS = ['left', 'center', 'right', 'justify'] as const;
export const LIST_KINDS = ['none', 'bullet', 'number', 'tick'] as const;
export const SCRIPTS = ['normal', 'super', 'sub'] as const;

export type Alignment = (typeof ALIGNMENTS)[number];
export type ListKind = (typeof LIST_KINDS)[number];

export interface CharFormat {
  /** `null` is the default font. */
  readonly fontId: Id | null;
  readonly size: number;
  readonly bold: boolean;
  readonly italic: boolean;
  readonly underline: boolean;
  readonly strike: boolean;
  /** `null` is dark or light, whichever reads on what lies behind. */
  readonly color: string | null;
  readonly highlight: string | null;
  readonly script: (typeof SCRIPTS)[number];
}

export interface ParagraphFormat {
  /** `start` is left, or right in a paragraph that runs right to left. */
  readonly align: Alignment | 'start';
  readonly lineSpacing: number;
  readonly indent: number;
  readonly list: ListKind;
  readonly ticked: boolean;
}

export interface BoxFormat {
  readonly fill: string | null;
  readonly border: string | null;
  readonly borderWidth: number;
  readonly padding: number;
  readonly onLines: boolean;
}

export const sideOf = (align: ParagraphFormat['align'], rtl: boolean): Alignment =>
  align !== 'start' ? align : rtl ? 'right' : 'left';

export const PLAIN_CHARS: CharFormat = {
  fontId: null,
  size: 14,
  bold: false,
  italic: false,
  underline: false,
  strike: false,
  color: null,
  highlight: null,
  script: 'normal',
};

export const PLAIN_PARAGRAPH: ParagraphFormat = {
  align: 'start',
  lineSpacing: 1,
  indent: 0,
  list: 'none',
  ticked: false,
};

export const PLAIN_BOX: BoxFormat = { fill: null, border: null, borderWidth: 1, padding: 0, onLines: true };

/** All that a text looks like at one place. */
export interface TextLook {
  readonly chars: CharFormat;
  readonly paragraph: ParagraphFormat;
  readonly box: BoxFormat;
}

export const PLAIN_LOOK: TextLook = { chars: PLAIN_CHARS, paragraph: PLAIN_PARAGRAPH, box: PLAIN_BOX };

/** Some fields of a look: a change to make, or what all of a selection has in common. */
export type PartialLook = { readonly [Part in keyof TextLook]?: Partial<TextLook[Part]> };

export const withLook = (look: TextLook, change: PartialLook): TextLook => ({
  chars: { ...look.chars, ...change.chars },
  paragraph: { ...look.paragraph, ...change.paragraph },
  box: { ...look.box, ...change.box },
});

const keysOf = <Format extends object>(format: Format): (keyof Format)[] =>
  Object.keys(format) as (keyof Format)[];

export const hasFields = <Format extends object>(format: Partial<Format>, fields: Partial<Format>): boolean =>
  format === fields || keysOf(fields).every((key) => format[key] === fields[key]);

export function fieldsWhere<Format extends object>(
  format: Format,
  keep: (key: keyof Format) => boolean,
): Partial<Format> {
  return Object.fromEntries(
    keysOf(format)
      .filter(keep)
      .map((key) => [key, format[key]]),
  ) as Partial<Format>;
}

/** The fields in which all the formats agree. */
export const sharedFields = <Format extends object>(formats: readonly Format[]): Partial<Format> =>
  fieldsWhere(formats[0], (key) => formats.every((format) => format[key] === formats[0][key]));
