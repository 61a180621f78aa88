import { LINK_LABEL } from '@/constants/links';
import { COORDINATE_MAX } from '@/constants/limits';

import type { NotebookDocument } from '../document/NotebookDocument';
import { clamp } from '../geometry/point';
import { heightOf, widthOf } from '../geometry/rect';
import type { Frame } from '../model/object';
import { linkLabelOp, type LinkLabel, type LinkObject, type LinkPayload } from '../objects/link';
import { resized } from '../text/box';
import type { Typesetter } from '../text/Typesetter';
import type { LinkPlace } from './LinkTool';

/** A label with the size of the box that holds it on one line. */
export async function measureLabel(typesetter: Typesetter, text: string): Promise<LinkLabel> {
  const room = { text, w: COORDINATE_MAX, h: COORDINATE_MAX };
  const { neededWidth, lines } = await typesetter.layOutFully(linkLabelOp(room, '#000000'));
  const { padding } = LINK_LABEL;
  return { text, w: Math.ceil(neededWidth + 1) + 2 * padding, h: lines[0].bottom + padding };
}

function frameFor(place: LinkPlace, label?: LinkLabel): Frame {
  if ('area' in place) {
    const { area } = place;
    return { x: area.minX, y: area.minY, w: widthOf(area), h: heightOf(area), rotation: 0 };
  }
  if ('link' in place) {
    const { link } = place;
    const isReworded = label && label.text !== link.payload.label?.text;
    return isReworded ? resized(link, (label.w * link.h) / label.h, link.h) : link;
  }
  const { page, point } = place;
  const w = Math.min(label?.w ?? 0, page.width);
  const h = label?.h ?? 0;
  return {
    x: clamp(point.x, 0, page.width - w),
    y: clamp(point.y - h / 2, 0, page.height - h),
    w,
    h,
    rotation: 0,
  };
}

export function putLink(document: NotebookDocument, place: LinkPlace, payload: LinkPayload): Promise<void> {
  return document.withPages([place.page.id], () => {
    const body = { ...frameFor(place, payload.label), payload };
    const link =
      'link' in place ? { ...place.link, ...body } : document.create<LinkObject>(place.page.id, 'link', body);
    document.edit({ put: [link] });
  });
}
