import type { Contact, PointerSink } from '@/engine/input/pointer';
import type { Device, Sample } from '@/engine/tools/tool';

const BARREL_OR_ERASER_BUTTONS = 2 | 32;
const MIDDLE_BUTTON = 1;
const SECONDARY_BUTTON = 2;
const WHEEL_LINE_PIXELS = 16;
/** A trackpad's pinch sends many small steps, and a mouse wheel few large ones. */
const WHEEL_ZOOM = { perPixel: 0.01, mostPixels: 20 };

const deviceOf = ({ pointerType }: PointerEvent): Device =>
  pointerType === 'pen' || pointerType === 'touch' ? pointerType : 'mouse';

function intentOf(event: PointerEvent): Contact['intent'] {
  if (event.pointerType === 'pen' && event.buttons & BARREL_OR_ERASER_BUTTONS) return 'erase';
  return event.button === MIDDLE_BUTTON ? 'pan' : 'write';
}

function tiltOf({ tiltX, tiltY }: PointerEvent): number {
  const radians = Math.PI / 180;
  return Math.atan(Math.hypot(Math.tan(tiltX * radians), Math.tan(tiltY * radians))) / radians;
}

/**
 * Reads the browser's pointer events directly, since gesture-handler drops coalesced samples there. They are taken
 * on `window` and stopped, so that neither React nor its responder system does any work for a pen sample.
 */
export function listenToPointers(element: HTMLElement, sink: PointerSink): () => void {
  const pressed = new Set<number>();
  let box = element.getBoundingClientRect();

  const sampleOf = (event: PointerEvent): Sample => ({
    x: event.clientX - box.left,
    y: event.clientY - box.top,
    pressure: event.pressure,
    tilt: tiltOf(event),
    time: event.timeStamp,
    constrained: event.shiftKey,
  });
  const contactOf = (event: PointerEvent): Contact => ({
    id: event.pointerId,
    device: deviceOf(event),
    intent: intentOf(event),
    sample: sampleOf(event),
  });
  const isOver = (event: Event): boolean => event.target instanceof Node && element.contains(event.target);
  const measure = (): void => void (box = element.getBoundingClientRect());

  const listening = new AbortController();
  const options = { capture: true, passive: false, signal: listening.signal };
  const onWindow = <Type extends keyof WindowEventMap>(
    type: Type,
    handle: (event: WindowEventMap[Type]) => void,
  ): void => addEventListener(type, handle, options);

  onWindow('pointerdown', (event) => {
    if (!isOver(event) || (event.pointerType === 'mouse' && event.button === SECONDARY_BUTTON)) return;
    event.stopPropagation();
    // Also stops the mouse events that would follow, and keeps the focus in a text box.
    event.preventDefault();
    measure();
    pressed.add(event.pointerId);
    sink.down(contactOf(event));
    if (event.isTrusted) element.setPointerCapture(event.pointerId);
  });
  onWindow('pointermove', (event) => {
    if (pressed.has(event.pointerId)) {
      event.stopPropagation();
      const coalesced = event.getCoalescedEvents?.() ?? [];
      sink.move(event.pointerId, (coalesced.length ? coalesced : [event]).map(sampleOf));
    } else if (event.pointerType !== 'touch' && isOver(event)) {
      sink.hover(contactOf(event));
    }
  });
  onWindow('pointerup', (event) => {
    if (!pressed.delete(event.pointerId)) return;
    event.stopPropagation();
    sink.up(event.pointerId, sampleOf(event));
  });
  onWindow('pointercancel', ({ pointerId }) => pressed.delete(pointerId) && sink.cancel(pointerId));

  const local = { passive: false, signal: listening.signal };
  element.addEventListener('pointerenter', measure, local);
  element.addEventListener(
    'pointerleave',
    ({ pointerType }) => pointerType !== 'touch' && sink.hover(),
    local,
  );
  element.addEventListener('contextmenu', (event) => event.preventDefault(), local);
  // Without this a tap's click would take the focus from a text box, and iPadOS would scribble or select.
  element.addEventListener('touchstart', (event) => event.cancelable && event.preventDefault(), local);
  element.addEventListener(
    'wheel',
    (event) => {
      event.preventDefault();
      event.stopPropagation();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE_PIXELS;
      if (!event.ctrlKey && !event.metaKey) return sink.scroll(event.deltaX * unit, event.deltaY * unit);
      const step = Math.sign(event.deltaY) * Math.min(Math.abs(event.deltaY * unit), WHEEL_ZOOM.mostPixels);
      sink.magnify(Math.exp(-step * WHEEL_ZOOM.perPixel), {
        x: event.clientX - box.left,
        y: event.clientY - box.top,
      });
    },
    local,
  );
  return () => listening.abort();
}
