import { distance } from '../geometry/point';
import type { Device, Sample } from '../tools/tool';
import type { Contact, PointerSink } from './pointer';

/** What lands this soon and this near, in pixels, to where the pen last was is the pen: a palm lies further off. */
const PEN_RETURN = { ms: 500, reach: 48 };

/** One reading from a phone's gesture library. */
export interface TouchReport {
  readonly phase: 'down' | 'move' | 'up' | 'cancel' | 'hover';
  readonly id: number;
  /** Given for the gesture as a whole: Android names its first pointer, and iOS any one that is down. */
  readonly tool: Device | 'other';
  readonly sample: Sample;
}

/** Works out what each of a phone's pointers is, and passes it on. */
export class TouchRelay {
  private penId?: number;
  private hasStylus = false;
  /** Where the pen last lifted or hovered. */
  private penAt?: Sample;

  constructor(private readonly sink: PointerSink) {}

  readonly report = (report: TouchReport): void => {
    const { phase, id, sample } = report;
    if (phase === 'move') return this.sink.move(id, [sample]);
    if (phase === 'hover') return this.hover(report);
    if (phase === 'down') {
      const contact = this.contactOf(report);
      if (contact.device === 'pen') this.penId = id;
      return this.sink.down(contact);
    }
    if (id === this.penId) [this.penId, this.penAt] = [undefined, sample];
    if (phase === 'up') this.sink.up(id, sample);
    else this.sink.cancel(id);
  };

  private hover(report: TouchReport): void {
    // Android keeps the hover gesture going, and feeds it the touches, once a pen has landed.
    if (this.penId !== undefined || report.tool === 'touch') return;
    if (report.tool === 'pen') this.penAt = report.sample;
    this.sink.hover(this.contactOf(report));
  }

  private contactOf({ id, tool, sample }: TouchReport): Contact {
    this.hasStylus ||= tool === 'pen';
    // There is one pen, so whatever joins it is a hand.
    if (this.penId !== undefined) return { id, device: 'touch', intent: 'write', sample };
    // Android reports a stylus's eraser end as "other", as it does the touches that accessibility services make.
    if (tool === 'other' && this.hasStylus) return { id, device: 'pen', intent: 'erase', sample };
    // While a palm rests on the screen, the pen may be reported as a finger.
    if (tool === 'touch' && this.isAtPen(sample)) return { id, device: 'pen', intent: 'write', sample };
    return { id, device: tool === 'other' ? 'touch' : tool, intent: 'write', sample };
  }

  private isAtPen(sample: Sample): boolean {
    const { penAt } = this;
    return !!penAt && sample.time - penAt.time < PEN_RETURN.ms && distance(sample, penAt) < PEN_RETURN.reach;
  }
}
