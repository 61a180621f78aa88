import { typesetter } from '@/canvas/text/typesetting';
import { TEXT_BOX, TEXT_MAX_LENGTH } from '@/constants/text';
import { clamp } from '@/engine/geometry/point';
import { fitTextBox, newTextBox, withPayload } from '@/engine/text/box';
import { flowOf } from '@/engine/text/boxFlow';
import { PLAIN_LOOK, type TextLook } from '@/engine/text/format';
import type { TextPayload } from '@/engine/text/payload';
import { uniformText, withLineFeeds } from '@/engine/text/richText';
import type { Editor } from '@/modules/notebook';

/** How far across and down the view the text begins. */
const PLACE = { across: 0.14, down: 0.35 };

/** Puts plain text in a new box on the page in view, below any text that is already at that place. */
export async function placeText(
  { document, stage: { camera } }: Editor,
  text: string,
  source: TextPayload['source'],
  look: TextLook = PLAIN_LOOK,
): Promise<void> {
  const slot = camera.currentSlot;
  const content = withLineFeeds(text).trim();
  if (content.length > TEXT_MAX_LENGTH)
    throw new RangeError(`A text box holds up to ${TEXT_MAX_LENGTH} characters`);
  if (!slot || !content) return;
  const { page } = slot;
  const inView = camera.toPage(slot, {
    x: camera.viewport.width * PLACE.across,
    y: camera.viewport.height * PLACE.down,
  });
  const margin = TEXT_BOX.pageMargin;
  await document.withPages([page.id], async ([objects]) => {
    const at = { x: Math.max(margin, inView.x), y: clamp(inView.y, margin, page.height - 2 * margin) };
    const boxes = objects.where((object) => object.kind === 'text');
    for (const { y, h } of boxes.sort((a, b) => a.y - b.y)) {
      if (at.y > y - look.chars.size && at.y < y + h + look.chars.size && y + h + 2 * margin < page.height)
        at.y = y + h + look.chars.size;
    }
    const box = withPayload(newTextBox(document, page, at, look), {
      ...uniformText(content, look.chars, look.paragraph),
      source,
    });
    await typesetter.layOutFully(flowOf(fitTextBox(typesetter, box, page), page));
    document.edit({ put: [fitTextBox(typesetter, box, page)] });
  });
}
