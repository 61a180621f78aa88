import type { Point } from '../geometry/point';
import type { Device, Sample } from '../tools/tool';

/** A pointer going down or hovering. Its sample is in the view's coordinates. */
export interface Contact {
  readonly id: number;
  readonly device: Device;
  /** `erase` is a stylus's eraser end or barrel button, and `pan` a mouse's middle button. */
  readonly intent: 'write' | 'erase' | 'pan';
  readonly sample: Sample;
}

/** What each platform's input reports to. */
export interface PointerSink {
  down(contact: Contact): void;
  move(id: number, samples: readonly Sample[]): void;
  up(id: number, sample: Sample): void;
  cancel(id: number): void;
  /** No contact means that the pointer has left. */
  hover(contact?: Contact): void;
  scroll(dx: number, dy: number): void;
  magnify(factor: number, about: Point): void;
}
