import { boundaryAtOrAfter, paragraphIndexAt, wholeParagraphs, type Range } from './boundaries';
import { hasFields, sharedFields, type CharFormat, type ParagraphFormat } from './format';

export interface Span {
  readonly length: number;
  readonly format: CharFormat;
}

export interface RichText {
  readonly content: string;
  /**
   * They cover the content and one more unit, which stands for a last line feed. A line feed's format is that of
   * its paragraph while the paragraph is empty.
   */
  readonly spans: readonly Span[];
  /** One for each line feed, and one more. */
  readonly paragraphs: readonly ParagraphFormat[];
}

export const withLineFeeds = (text: string): string => text.replace(/\r\n?/g, '\n');

export const uniformText = (content: string, chars: CharFormat, paragraph: ParagraphFormat): RichText => ({
  content,
  spans: [{ length: content.length + 1, format: chars }],
  paragraphs: content.split('\n').map(() => paragraph),
});

/** Fits spans to the content: none is empty, equals its neighbour or ends inside a grapheme. */
export function tidySpans(content: string, spans: readonly Span[]): Span[] {
  const tidy: Span[] = [];
  let asked = 0;
  let covered = 0;
  spans.forEach(({ length, format }, at) => {
    asked += length;
    const isLast = at === spans.length - 1 || asked > content.length;
    const end = isLast ? content.length + 1 : boundaryAtOrAfter(content, asked);
    if (end <= covered) return;
    const previous = tidy.at(-1);
    const joins = previous && hasFields(previous.format, format);
    if (joins) tidy[tidy.length - 1] = { length: previous.length + end - covered, format: previous.format };
    else tidy.push({ length: end - covered, format });
    covered = end;
  });
  return tidy;
}

export function sliceSpans(spans: readonly Span[], start: number, end: number = Infinity): Span[] {
  const slice: Span[] = [];
  let at = 0;
  for (const span of spans) {
    if (at >= end) break;
    const length = Math.min(end, at + span.length) - Math.max(start, at);
    if (length > 0) slice.push({ length, format: span.format });
    at += span.length;
  }
  return slice;
}

export const formatAt = ({ spans }: RichText, offset: number): CharFormat =>
  sliceSpans(spans, offset, offset + 1)[0].format;

export const startsParagraph = ({ content }: RichText, offset: number): boolean =>
  !offset || content[offset - 1] === '\n';

const endsParagraph = ({ content }: RichText, offset: number): boolean =>
  offset === content.length || content[offset] === '\n';

/** The format of what is typed over the range: that of what it replaces, or else of what it continues. */
export const typingFormat = (text: RichText, { start, end }: Range): CharFormat =>
  formatAt(text, start < end || startsParagraph(text, start) ? start : start - 1);

export const paragraphAt = (text: RichText, offset: number): ParagraphFormat =>
  text.paragraphs[paragraphIndexAt(text.content, offset)];

export function sliceText(text: RichText, { start, end }: Range): RichText {
  const { content, spans, paragraphs } = text;
  return {
    content: content.slice(start, end),
    spans: sliceSpans(spans, start, end + 1),
    paragraphs: paragraphs.slice(paragraphIndexAt(content, start), paragraphIndexAt(content, end) + 1),
  };
}

/** The first paragraph of `fragment` joins the one that it lands in, and takes that one's format. */
export function replaceRange(text: RichText, { start, end }: Range, fragment: RichText): RichText {
  const { length } = fragment.content;
  const content = text.content.slice(0, start) + fragment.content + text.content.slice(end);
  // An emptied or new paragraph goes on in the format that was being typed.
  const leavesEmpty = startsParagraph({ ...text, content }, start + length) && endsParagraph(text, end);
  const own = Number(leavesEmpty);
  const spans = [
    ...sliceSpans(text.spans, 0, start),
    ...sliceSpans(fragment.spans, 0, length + own),
    ...sliceSpans(text.spans, end + own),
  ];
  const first = paragraphIndexAt(text.content, start);
  const last = paragraphIndexAt(text.content, end);
  const paragraphs = [
    ...text.paragraphs.slice(0, first + 1),
    ...fragment.paragraphs.slice(1),
    ...text.paragraphs.slice(last + 1),
  ];
  // What stands after the edit keeps its paragraph's format when it has that paragraph to itself.
  const keepsLast = startsParagraph(text, end) && startsParagraph({ ...text, content }, start + length);
  if (keepsLast && !leavesEmpty) {
    const index = first + fragment.paragraphs.length - 1;
    if (index > first) paragraphs[first] = { ...paragraphs[first], ticked: false };
    paragraphs[index] = text.paragraphs[last];
  }
  return { content, spans: tidySpans(content, spans), paragraphs };
}

export function formatChars(text: RichText, { start, end }: Range, change: Partial<CharFormat>): RichText {
  const takesFeed = endsParagraph(text, end) && (start < end || startsParagraph(text, end));
  const until = end + Number(takesFeed);
  const changed = sliceSpans(text.spans, start, until).map(({ length, format }) => ({
    length,
    format: { ...format, ...change },
  }));
  const spans = [...sliceSpans(text.spans, 0, start), ...changed, ...sliceSpans(text.spans, until)];
  return { ...text, spans: tidySpans(text.content, spans) };
}

export function mapFormats<Text extends RichText>(text: Text, map: (format: CharFormat) => CharFormat): Text {
  const spans = text.spans.map(({ length, format }) => ({ length, format: map(format) }));
  return { ...text, spans: tidySpans(text.content, spans) };
}

function paragraphsIn({ content }: RichText, range: Range): [first: number, last: number] {
  const { start, end } = wholeParagraphs(content, range);
  return [paragraphIndexAt(content, start), paragraphIndexAt(content, end)];
}

export function formatParagraphs(
  text: RichText,
  range: Range,
  change: (format: ParagraphFormat) => Partial<ParagraphFormat>,
): RichText {
  const [first, last] = paragraphsIn(text, range);
  const paragraphs = text.paragraphs.map((format, at) =>
    at < first || at > last ? format : { ...format, ...change(format) },
  );
  return { ...text, paragraphs };
}

/** What all of a range that is not empty has in common. A field that is missing is mixed. */
export const sharedChars = (text: RichText, { start, end }: Range): Partial<CharFormat> =>
  sharedFields(sliceSpans(text.spans, start, end).map(({ format }) => format));

export function sharedParagraphs(text: RichText, range: Range): Partial<ParagraphFormat> {
  const [first, last] = paragraphsIn(text, range);
  return sharedFields(text.paragraphs.slice(first, last + 1));
}
