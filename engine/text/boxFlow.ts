import { PAPER_TONES, RULING_SPACING } from '@/constants/paper';
import { TEXT_METRICS } from '@/constants/text';

import { inflate, type Rect } from '../geometry/rect';
import type { Page } from '../model/page';
import { frameRect } from '../objects/frame';
import { rulingOf } from '../paper/ruling';
import { lineAdvance } from './layout';
import { insetOf } from './lists';
import type { TextObject, TextPayload } from './payload';
import { inkOn, type Rules, type TextFlow } from './textOp';

/** Degrees within which a box counts as upright. */
const UPRIGHT = 0.01;

const isUpright = (degrees: number): boolean => Math.abs(degrees - 360 * Math.round(degrees / 360)) < UPRIGHT;

/** The page's ruling in the box's own coordinates, if the box sits on it. */
function rulesFor({ y, rotation, payload }: TextObject, page: Page): Rules | undefined {
  const ruling = payload.box.onLines && isUpright(rotation) ? rulingOf(page) : undefined;
  return ruling?.rows.length ? { y: ruling.rows[0] - y, spacing: ruling.spacing } : undefined;
}

/** A box's text in the box's own coordinates. */
export function flowOf(object: TextObject, page: Page): TextFlow {
  const { padding, fill } = object.payload.box;
  return {
    text: object.payload,
    x: padding,
    y: padding,
    width: object.w - 2 * padding,
    ink: fill ? inkOn(fill) : PAPER_TONES[page.paperColor].ink,
    rules: rulesFor(object, page),
  };
}

const largestSize = ({ spans }: TextPayload): number =>
  spans.reduce((most, { format }) => Math.max(most, format.size), 0);

/** In font sizes: a full-width character, on a line that wrapping leaves half empty. */
const WORST_ADVANCE = 2;

/** More than the text can need on any paper, found without its fonts. */
function worstHeight({ w, payload }: TextObject): number {
  const size = largestSize(payload);
  const heights = payload.content.split('\n').map(({ length }, at) => {
    const paragraph = payload.paragraphs[at];
    const room = Math.max(
      size,
      w - 2 * payload.box.padding - insetOf(paragraph, size, payload.paragraphs.length),
    );
    const lines = Math.max(1, Math.ceil((length * size * WORST_ADVANCE) / room));
    return (
      lines *
      (lineAdvance(size, size, paragraph.lineSpacing) + Math.ceil(paragraph.lineSpacing) * RULING_SPACING.max)
    );
  });
  return heights.reduce((sum, height) => sum + height, 2 * payload.box.padding + size);
}

/** Holds all that a box draws, in its own coordinates, also when its frame is too small for its text. */
export function reachOf(object: TextObject): Rect {
  const { box, fitted, paragraphs } = object.payload;
  const size = largestSize(object.payload);
  const margin = size * TEXT_METRICS.overhang + box.borderWidth;
  // A locked box cannot be fitted again when its paper changes.
  if (fitted && !(object.locked && box.onLines)) return inflate(frameRect(object), margin);
  const inset = paragraphs.reduce(
    (most, paragraph) => Math.max(most, insetOf(paragraph, size, paragraphs.length)),
    0,
  );
  const maxX = Math.max(object.w, 2 * box.padding + inset + size);
  return inflate(
    { minX: 0, minY: -RULING_SPACING.max / 2, maxX, maxY: Math.max(object.h, worstHeight(object)) },
    margin,
  );
}
