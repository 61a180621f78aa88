import { z } from 'zod';

import {
  INDENT_MAX,
  LINE_SPACING_RANGE,
  TEXT_BORDER_RANGE,
  TEXT_MAX_LENGTH,
  TEXT_PADDING_MAX,
  TEXT_SIZE_READ_MAX,
} from '@/constants/text';

import { colorSchema, referenceSchema } from '../model/fields';
import type { PlacedObject } from '../model/object';
import {
  ALIGNMENTS,
  fieldsWhere,
  LIST_KINDS,
  PLAIN_BOX,
  PLAIN_CHARS,
  PLAIN_PARAGRAPH,
  SCRIPTS,
  sideOf,
  type Alignment,
  type BoxFormat,
  type ParagraphFormat,
} from './format';
import { tidySpans, withLineFeeds, type RichText } from './richText';

const SOURCES = ['typed', 'dictated'] as const;

export interface TextPayload extends RichText {
  readonly box: BoxFormat;
  readonly source: (typeof SOURCES)[number];
  /** The box is as wide as its text, up to the page's margin, until the user gives it a width. */
  readonly autoWidth: boolean;
  /** The frame was measured from this text where it lies, so it is known to hold all of it. */
  readonly fitted: boolean;
}

export type TextObject = PlacedObject<'text', TextPayload>;

const sizeSchema = z.number().positive().max(TEXT_SIZE_READ_MAX);

const spanSchema = z
  .object({
    fontId: referenceSchema.nullable(),
    size: sizeSchema,
    bold: z.boolean(),
    italic: z.boolean(),
    underline: z.boolean(),
    strike: z.boolean(),
    color: colorSchema.nullable(),
    highlight: colorSchema.nullable(),
    script: z.enum(SCRIPTS),
  })
  .partial()
  .extend({ length: z.int().min(0) });

const paragraphSchema = z
  .object({
    align: z.enum([...ALIGNMENTS, 'start']),
    lineSpacing: z.number().min(LINE_SPACING_RANGE.min).max(LINE_SPACING_RANGE.max),
    indent: z.int().min(0).max(INDENT_MAX),
    list: z.enum(LIST_KINDS),
    ticked: z.boolean(),
  })
  .partial();

const boxSchema = z
  .object({
    fill: colorSchema.nullable(),
    border: colorSchema.nullable(),
    borderWidth: z.number().min(TEXT_BORDER_RANGE.min).max(TEXT_BORDER_RANGE.max),
    padding: z.number().min(0).max(TEXT_PADDING_MAX),
    onLines: z.boolean(),
  })
  .partial();

const jsonSchema = z.object({
  content: z.string().max(TEXT_MAX_LENGTH),
  fontId: referenceSchema.nullable().default(null),
  size: sizeSchema,
  align: z.enum(ALIGNMENTS),
  source: z.enum(SOURCES).default('typed'),
  spans: z
    .array(spanSchema)
    .max(TEXT_MAX_LENGTH + 1)
    .default([]),
  paragraphs: z
    .array(paragraphSchema)
    .max(TEXT_MAX_LENGTH + 1)
    .default([]),
  box: boxSchema.default({}),
  autoWidth: z.boolean().default(false),
  fitted: z.boolean().default(false),
});

/** The file's `left` is also what a tool writes when nothing was chosen, so direction decides. */
const baseParagraph = (align: Alignment): ParagraphFormat => ({
  ...PLAIN_PARAGRAPH,
  align: align === 'left' ? 'start' : align,
});

/** In the file, spans and paragraphs hold only what differs from the text's own `fontId`, `size` and `align`. */
export const textPayloadSchema = jsonSchema.transform(
  ({ fontId, size, align, spans, paragraphs, box, ...rest }): TextPayload => {
    const content = withLineFeeds(rest.content);
    const base = { ...PLAIN_CHARS, fontId, size };
    const given = spans.map(({ length, ...format }) => ({ length, format: { ...base, ...format } }));
    return {
      ...rest,
      content,
      spans: tidySpans(content, [...given, { length: 1, format: base }]),
      paragraphs: content.split('\n').map((_, at) => ({ ...baseParagraph(align), ...paragraphs[at] })),
      box: { ...PLAIN_BOX, ...box },
    };
  },
);

const differing = <Format extends object>(format: Format, base: Format): Partial<Format> =>
  fieldsWhere(format, (key) => format[key] !== base[key]);

export function textPayloadToJson({
  spans,
  paragraphs,
  box,
  ...rest
}: TextPayload): z.input<typeof jsonSchema> {
  const { fontId, size } = spans[0].format;
  const align = sideOf(paragraphs[0].align, false);
  return {
    ...rest,
    fontId,
    size,
    align,
    spans: spans.map(({ length, format }) => ({
      length,
      ...differing(format, { ...PLAIN_CHARS, fontId, size }),
    })),
    paragraphs: paragraphs.map((format) => differing(format, baseParagraph(align))),
    box: differing(box, PLAIN_BOX),
  };
}
