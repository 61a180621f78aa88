import { TEXT_BOX, TEXT_METRICS } from '@/constants/text';

import type { NotebookDocument } from '../document/NotebookDocument';
import { invert, mapPoint, mapRect } from '../geometry/matrix';
import { clamp, distance, type Point } from '../geometry/point';
import { centerOf, contains, inflate } from '../geometry/rect';
import type { Frame } from '../model/object';
import type { Page } from '../model/page';
import { frameMatrix, frameRect } from '../objects/frame';
import { flowOf } from './boxFlow';
import type { TextLook } from './format';
import { insetOf } from './lists';
import type { TextObject, TextPayload } from './payload';
import { tickBoxOf } from './positioned';
import { formatParagraphs, uniformText } from './richText';
import type { Typesetter } from './Typesetter';

/** Keeps rounding from wrapping a line that its box was sized for. */
const WIDTH_SLACK = 0.5;
/** The middle of a lower-case letter, in font sizes above the baseline. */
const LETTER_MIDDLE = 0.3;

export const toBox = (frame: Frame, onPage: Point): Point => mapPoint(invert(frameMatrix(frame)), onPage);

/** Gives a frame another size. Its top left corner stays put at any rotation, or moves to `corner` of the old frame. */
export function resized<Item extends Frame>(
  frame: Item,
  w: number,
  h: number,
  corner: Point = { x: 0, y: 0 },
): Item {
  if (!frame.rotation) return { ...frame, x: frame.x + corner.x, y: frame.y + corner.y, w, h };
  const center = mapPoint(frameMatrix(frame), { x: corner.x + w / 2, y: corner.y + h / 2 });
  return { ...frame, x: center.x - w / 2, y: center.y - h / 2, w, h };
}

export const withPayload = (object: TextObject, change: Partial<TextPayload>): TextObject => ({
  ...object,
  payload: { ...object.payload, ...change },
});

/** An empty box, not yet on the page, whose first line runs through `at`. */
export function newTextBox(
  document: NotebookDocument,
  page: Page,
  at: Point,
  { chars, paragraph, box }: TextLook,
): TextObject {
  const payload = {
    ...uniformText('', chars, paragraph),
    box,
    source: 'typed',
    autoWidth: true,
    fitted: false,
  } as const;
  const x = clamp(at.x - box.padding, 0, Math.max(0, page.width - TEXT_BOX.pageMargin - TEXT_BOX.minRoom));
  const y = Math.max(0, at.y - box.padding - chars.size * (TEXT_METRICS.ascent - LETTER_MIDDLE));
  const draft = document.create<TextObject>(page.id, 'text', { x, y, w: 0, h: 0, rotation: 0, payload });
  const { rules } = flowOf(draft, page);
  if (!rules) return draft;
  // A tap between two rules means the lower one, and a tap just under a rule means that rule.
  const baseline = rules.y + Math.ceil((at.y - y - rules.y) / rules.spacing - 0.2) * rules.spacing;
  return { ...draft, y: y + baseline - box.padding - chars.size * TEXT_METRICS.ascent };
}

/** The box with a frame that just holds its text, seated on the page's ruling if it should be. */
export function fitTextBox(typesetter: Typesetter, object: TextObject, page: Page): TextObject {
  const { autoWidth, paragraphs, box, spans } = object.payload;
  const { size } = spans[0].format;
  const widestInset = paragraphs.reduce(
    (most, paragraph) => Math.max(most, insetOf(paragraph, size, paragraphs.length)),
    0,
  );
  const narrowest = 2 * box.padding + Math.max(TEXT_BOX.minWidth, widestInset + size);
  const room = Math.max(
    narrowest,
    autoWidth ? Math.max(TEXT_BOX.minRoom, page.width - TEXT_BOX.pageMargin - object.x) : object.w,
  );
  const { lines, neededWidth, loading } = typesetter.layOut(flowOf({ ...object, w: room }, page));

  // Alignment needs room to show in.
  const hugs =
    autoWidth && !loading && paragraphs.every(({ align }) => align !== 'center' && align !== 'right');
  const w = hugs ? clamp(neededWidth + 2 * box.padding + WIDTH_SLACK, narrowest, room) : room;
  const top = lines[0].top - box.padding;
  const h = lines[lines.length - 1].bottom + box.padding - top;
  const framed = resized(object, w, h, { x: 0, y: Math.abs(top) < 1e-6 ? 0 : top });
  return withPayload(framed, { fitted: !loading });
}

export const runsPastFoot = (object: TextObject, page: Page): boolean =>
  mapRect(frameMatrix(object), inflate(frameRect(object), -object.payload.box.padding)).maxY > page.height;

/** The box with the tick box that is nearest to a point on the page toggled, if one lies within `reach`. */
export function tickedAt(
  typesetter: Typesetter,
  object: TextObject,
  page: Page,
  onPage: Point,
  reach: number,
): TextObject | undefined {
  const point = toBox(object, onPage);
  const [nearest] = typesetter
    .layOut(flowOf(object, page))
    .lines.flatMap((line) =>
      line.marker && line.paragraph.list === 'tick' ? { line, rect: tickBoxOf(line, line.marker) } : [],
    )
    .filter(({ rect }) => contains(inflate(rect, reach), point))
    .sort((a, b) => distance(centerOf(a.rect), point) - distance(centerOf(b.rect), point));
  if (!nearest) return undefined;
  const { start } = nearest.line;
  return withPayload(
    object,
    formatParagraphs(object.payload, { start, end: start }, ({ ticked }) => ({ ticked: !ticked })),
  );
}
