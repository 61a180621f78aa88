import type { PageContent } from '../document/PageContent';
import { clamp } from '../geometry/point';
import { centerOf, heightOf, intersection, rectAt, widthOf, type Rect } from '../geometry/rect';
import type { Size } from '../images/size';
import type { Frame } from '../model/object';
import { pageRect } from '../model/page';
import type { Camera } from './Camera';
import type { PageSlot } from './PageLayout';

/** The most of the visible part of a page that something new covers, along each side. */
const SHARE = 0.6;
const CASCADE = { step: 24, mostSteps: 12 };

/** The part of a page that shows between the floating controls, or all of it if none does. */
export function visiblePart(camera: Camera, slot: PageSlot): Rect {
  const { width, height, top, bottom } = camera.viewport;
  const min = camera.toPage(slot, { x: 0, y: top });
  const max = camera.toPage(slot, { x: width, y: Math.max(height - bottom, top + height / 4) });
  const page = pageRect(slot.page);
  return intersection({ minX: min.x, minY: min.y, maxX: max.x, maxY: max.y }, page) ?? page;
}

/** A frame of this shape in the middle of `area`, clear of what was put there before, or else stepped aside from it. */
export function spotIn(area: Rect, size: Size, content: PageContent): Frame {
  const scale = Math.min(1, (widthOf(area) * SHARE) / size.width, (heightOf(area) * SHARE) / size.height);
  const [w, h] = [size.width * scale, size.height * scale];
  const center = centerOf(area);
  const frames = Array.from({ length: CASCADE.mostSteps }, (_, at) => ({
    x: clamp(center.x - w / 2 + at * CASCADE.step, area.minX, area.maxX - w),
    y: clamp(center.y - h / 2 + at * Math.min(h, 2 * CASCADE.step), area.minY, area.maxY - h),
    w,
    h,
    rotation: 0,
  }));
  const under = ({ x, y }: Frame): Frame[] =>
    content.within(rectAt(x, y, w, h)).filter(({ kind }) => kind !== 'stroke');
  const isOffset = (frame: Frame): boolean =>
    under(frame).every(
      (other) => Math.abs(other.y + other.h / 2 - (frame.y + h / 2)) >= Math.min(h, CASCADE.step),
    );
  return frames.find((frame) => !under(frame).length) ?? frames.find(isOffset) ?? frames[0];
}
