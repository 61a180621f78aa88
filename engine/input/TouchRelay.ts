import type { Device, Sample } from '../tools/tool';
import type { Contact, PointerSink } from './pointer';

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

  constructor(private readonly sink: PointerSink) {}

  readonly report = (report: TouchReport): void => {
    const { phase, id, sample } = report;
    if (phase === 'move') return this.sink.move(id, [sample]);
    // Android keeps the hover gesture going, and feeds it the touches, while the pen is down.
    if (phase === 'hover')
      return this.penId === undefined ? this.sink.hover(this.contactOf(report)) : undefined;
    if (phase === 'down') {
      const contact = this.contactOf(report);
      if (contact.device === 'pen') this.penId = id;
      return this.sink.down(contact);
    }
    if (id === this.penId) this.penId = undefined;
    if (phase === 'up') this.sink.up(id, sample);
    else this.sink.cancel(id);
  };

  private contactOf({ id, tool, sample }: TouchReport): Contact {
    this.hasStylus ||= tool === 'pen';
    // There is one pen, so whatever joins it is a hand.
    if (this.penId !== undefined) return { id, device: 'touch', intent: 'write', sample };
    // Android reports a stylus's eraser end as "other", as it does the touches that accessibility services make.
    if (tool === 'other' && this.hasStylus) return { id, device: 'pen', intent: 'erase', sample };
    return { id, device: tool === 'other' ? 'touch' : tool, intent: 'write', sample };
  }
}
