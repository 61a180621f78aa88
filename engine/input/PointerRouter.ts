import { Signal, Watched } from '../events';
import { distance, type Point } from '../geometry/point';
import { contains, inflate } from '../geometry/rect';
import type { Id } from '../model/ids';
import { pageRect, type Page } from '../model/page';
import type { Sample, Tool } from '../tools/tool';
import type { Camera } from '../view/Camera';
import type { PageSlot } from '../view/PageLayout';
import { Glide } from './Glide';
import { PanGesture } from './PanGesture';
import type { Contact, PointerSink } from './pointer';

const PALM_GUARD_MS = 500;
/** A second finger that lands this soon, or before the first has gone far, makes the two a pan. */
const SECOND_FINGER = { ms: 250, distance: 24 };
/** How far outside a page, in points, a stroke may begin. */
const PAGE_REACH = 8;
export const PULL_TO_ADD = 110;

interface Writer {
  readonly contact: Contact;
  readonly tool: Tool;
  readonly slot: PageSlot;
  last: Sample;
  constrainedBy?: number;
}

export interface PageTap {
  readonly page: Page;
  readonly point: Point;
  /** Set by a listener that acted on the tap, so that the lasso does not also select what is there. */
  answered?: boolean;
}

/** Decides what each pointer does: write with the tool, pan and zoom, tap, or nothing because it is a palm. */
export class PointerRouter implements PointerSink {
  /** With none, nothing writes and one pointer scrolls. */
  readonly tool = new Watched<Tool | undefined>(undefined);
  /** Serves a stylus's eraser end. */
  readonly eraser = new Watched<Tool | undefined>(undefined);
  readonly fingerWrites = new Watched(true);
  readonly isWriting = new Watched(false);
  readonly pull = new Watched(0);
  readonly pulledPastEnd = new Signal();
  readonly stylusSeen = new Signal();
  /** A tap by a pointer that does not write. */
  readonly tapped = new Signal<PageTap>();
  /** A tap by this many fingers, two or more. */
  readonly fingersTapped = new Signal<number>();
  private readonly glide: Glide;
  private writer?: Writer;
  private pan?: PanGesture;
  private penNearUntil = -Infinity;

  constructor(
    private readonly camera: Camera,
    private readonly isLoaded: (pageId: Id) => boolean,
  ) {
    this.glide = new Glide(camera);
    this.tool.subscribe(() => this.stopWriting('finish'));
  }

  down(contact: Contact): void {
    const { id, device, sample } = contact;
    if (device === 'pen') this.penLanded(sample.time);
    else if (device === 'touch' && this.isPalm(sample.time)) return;
    this.glide.stop();
    if (this.writer) return this.joinWriter(this.writer, contact);
    if (!this.pan && this.startWriting(contact)) return;
    this.pan ??= new PanGesture(this.camera, this.glide, sample.time);
    this.pan.add(id, sample);
  }

  move(id: number, samples: readonly Sample[]): void {
    const { writer, pan } = this;
    const last = samples[samples.length - 1];
    if (writer?.contact.id === id) {
      writer.last = last;
      const onPage = (sample: Sample): Sample => this.onPage(writer, sample);
      writer.tool.move(samples.map(onPage));
    } else if (pan?.has(id)) {
      pan.move(id, last);
      this.pull.set(pan.pull);
    }
  }

  up(id: number, sample: Sample): void {
    const { writer, pan } = this;
    if (writer?.constrainedBy === id) writer.constrainedBy = undefined;
    if (writer?.contact.id === id) {
      writer.last = sample;
      return this.stopWriting('finish');
    }
    if (!pan?.has(id)) return;
    pan.remove(id);
    if (!pan.isOver) return;
    this.endPan();
    const fingers = pan.tapCount(sample.time);
    const slot = this.camera.slotAt(sample);
    if (fingers > 1) this.fingersTapped.emit(fingers);
    else if (fingers && slot) this.tapped.emit({ page: slot.page, point: this.camera.toPage(slot, sample) });
    else if (pan.pull >= PULL_TO_ADD) this.pulledPastEnd.emit();
    else if (!pan.isPinch) this.glide.release(sample.time);
  }

  cancel(id: number): void {
    if (this.writer?.constrainedBy === id) this.writer.constrainedBy = undefined;
    if (this.writer?.contact.id === id) this.stopWriting('cancel');
    this.pan?.remove(id);
    if (this.pan?.isOver) this.endPan();
  }

  hover(contact?: Contact): void {
    if (contact?.device === 'pen') this.penIsNear(contact.sample.time);
    if (this.writer) return;
    const slot = contact && this.writableSlotAt(contact.sample);
    const at = slot && {
      page: slot.page,
      sample: { ...contact.sample, ...this.camera.toPage(slot, contact.sample) },
    };
    this.tool.get()?.hover?.(at);
  }

  scroll(dx: number, dy: number): void {
    this.glide.stop();
    this.camera.panBy(-dx, -dy);
  }

  magnify(factor: number, about: Point): void {
    this.glide.stop();
    this.camera.zoomBy(factor, about);
  }

  /** Keeps a stroke that is under way, for when the view goes. */
  dispose(): void {
    this.stopWriting('finish');
    this.glide.stop();
  }

  private isPalm(time: number): boolean {
    return this.writer?.contact.device === 'pen' || time < this.penNearUntil;
  }

  private penIsNear(time: number): void {
    this.penNearUntil = time + PALM_GUARD_MS;
    this.stylusSeen.emit();
  }

  /** Whatever else was touching the screen when the pen landed was the palm. */
  private penLanded(time: number): void {
    this.stopWriting(this.writer?.contact.device === 'touch' ? 'cancel' : 'finish');
    this.pan?.revert();
    this.endPan();
    this.penIsNear(time);
  }

  private writableSlotAt(sample: Sample): PageSlot | undefined {
    const slot = this.camera.slotAt(sample);
    const onIt = slot && contains(inflate(pageRect(slot.page), PAGE_REACH), this.camera.toPage(slot, sample));
    return onIt && this.isLoaded(slot.page.id) ? slot : undefined;
  }

  private grippedSlotAt(sample: Sample): PageSlot | undefined {
    const grip = this.tool.get()?.grip?.();
    const slot = grip && this.camera.layout.slotOf(grip.pageId);
    return slot && grip.holds(this.camera.toPage(slot, sample)) ? slot : undefined;
  }

  private startWriting(contact: Contact): boolean {
    const { device, intent, sample } = contact;
    const chosen = this.tool.get();
    const writes = device !== 'touch' || this.fingerWrites.get();
    const slot = this.grippedSlotAt(sample) ?? (writes && this.writableSlotAt(sample));
    if (!chosen || !slot || intent === 'pan') return false;
    const tool = (intent === 'erase' && this.eraser.get()) || chosen;
    this.writer = { contact, tool, slot, last: sample };
    this.isWriting.set(true);
    tool.down(this.onPage(this.writer, sample), { page: slot.page, device });
    return true;
  }

  private joinWriter(writer: Writer, { id, sample }: Contact): void {
    const first = writer.contact;
    if (first.device !== 'touch') return;
    const justBegun =
      sample.time - first.sample.time < SECOND_FINGER.ms ||
      distance(first.sample, writer.last) < SECOND_FINGER.distance;
    if (justBegun) {
      this.stopWriting('cancel');
      this.pan = new PanGesture(this.camera, this.glide, first.sample.time);
      this.pan.add(first.id, writer.last, first.sample);
      this.pan.add(id, sample);
    } else if (writer.tool.constrains?.()) {
      writer.constrainedBy = id;
    }
  }

  private stopWriting(how: 'finish' | 'cancel'): void {
    const { writer } = this;
    if (!writer) return;
    this.writer = undefined;
    if (writer.contact.device === 'pen') this.penIsNear(writer.last.time);
    if (how === 'finish') writer.tool.up(this.onPage(writer, writer.last));
    else writer.tool.cancel();
    this.isWriting.set(false);
  }

  private endPan(): void {
    this.pan = undefined;
    this.pull.set(0);
  }

  private onPage({ slot, constrainedBy }: Writer, sample: Sample): Sample {
    const point = this.camera.toPage(this.camera.layout.slotOf(slot.page.id) ?? slot, sample);
    return { ...sample, ...point, constrained: sample.constrained || constrainedBy !== undefined };
  }
}
