import type { NotebookDocument } from '../document/NotebookDocument';
import { Signal, Watched } from '../events';
import type { Point } from '../geometry/point';
import { contains, inflate } from '../geometry/rect';
import type { Id } from '../model/ids';
import { pageRect, type Page } from '../model/page';
import type { Sample, Tool } from '../tools/tool';
import type { Camera } from '../view/Camera';
import type { PageSlot } from '../view/PageLayout';
import { Drag, type Movable } from './Drag';
import { Glide } from './Glide';
import { PalmGuard } from './PalmGuard';
import { PanGesture } from './PanGesture';
import type { Contact, PointerSink } from './pointer';
import { Writing } from './Writing';

/** A second finger that lands this soon, or before the first has gone far, makes the two a pan. */
const SECOND_FINGER = { ms: 250, reach: 24 };
/** A palm that touches and lifts again leaves a mark no longer than this, in pixels. */
const PALM_MARK_REACH = 48;
/** How far outside a page, in points, a stroke may begin. */
const PAGE_REACH = 8;
export const PULL_TO_ADD = 110;

export interface PageTap {
  readonly page: Page;
  readonly point: Point;
  /** Set by a listener that acted on the tap, so that the lasso does not also select what is there. */
  answered?: boolean;
}

/** Decides what each pointer does: write, move a thing, pan and zoom, tap, or nothing because it is a palm. */
export class PointerRouter implements PointerSink {
  /** With none, nothing writes and one pointer scrolls. */
  readonly tool = new Watched<Tool | undefined>(undefined);
  /** Serves a stylus's eraser end. */
  readonly eraser = new Watched<Tool | undefined>(undefined);
  readonly fingerWrites = new Watched(true);
  readonly isWriting = new Watched(false);
  readonly pull = new Watched(0);
  readonly pulledPastEnd = new Signal();
  /** A tap by a pointer that does not write. */
  readonly tapped = new Signal<PageTap>();
  /** A tap by this many fingers, two or more. */
  readonly fingersTapped = new Signal<number>();
  private readonly glide: Glide;
  private movables: readonly Movable[] = [];
  private writing?: Writing;
  private stepBeforeWriting?: object;
  private pan?: PanGesture;
  private drag?: Drag;

  constructor(
    private readonly camera: Camera,
    private readonly document: NotebookDocument,
    private readonly isLoaded: (pageId: Id) => boolean,
    readonly palmGuard = new PalmGuard(),
  ) {
    this.glide = new Glide(camera);
    this.tool.subscribe(() => this.stopWriting('finish'));
    palmGuard.penLanded.subscribe(() => this.makeWayForPen());
  }

  /** Lets pointers take hold of `movable`, before anything added earlier, until the result is called. */
  addMovable(movable: Movable): () => void {
    this.movables = [movable, ...this.movables];
    return () => void (this.movables = this.movables.filter((other) => other !== movable));
  }

  down(contact: Contact): void {
    const { id, device, sample } = contact;
    if (device === 'pen') this.palmGuard.land(id, sample.time);
    else if (device === 'touch' && this.palmGuard.rejectsTouch(sample.time)) return;
    const wasGliding = this.glide.stop();
    if (this.writing) return this.joinWriting(this.writing, contact);
    if (!this.pan && contact.intent !== 'pan' && (this.startDrag(contact) || this.startWriting(contact)))
      return;
    this.pan ??= new PanGesture(this.camera, this.glide, contact, wasGliding);
    this.pan.add(id, sample);
  }

  move(id: number, samples: readonly Sample[]): void {
    const { writing, pan } = this;
    const last = samples[samples.length - 1];
    this.palmGuard.track(id, last.time);
    this.drag?.move(id, last);
    if (writing?.contact.id === id) {
      writing.move(samples);
    } else if (pan?.has(id)) {
      if (this.isPalm(pan.first, last.time)) pan.freeze();
      pan.move(id, last);
      this.pull.set(pan.pull);
    }
  }

  up(id: number, sample: Sample): void {
    const { writing, pan } = this;
    this.palmGuard.track(id, sample.time);
    this.release(id);
    if (writing?.contact.id === id) {
      writing.last = sample;
      this.stopWriting('finish');
      this.suspectMark(writing);
    } else if (pan?.has(id)) {
      if (this.isPalm(pan.first, sample.time)) pan.freeze();
      pan.lift(id, sample);
      if (pan.isOver) this.finishPan(pan, sample);
    }
  }

  cancel(id: number): void {
    this.release(id);
    if (this.writing?.contact.id === id) this.stopWriting('cancel');
    this.pan?.cancel(id);
    if (this.pan?.isOver) this.endPan(this.pan);
  }

  hover(contact?: Contact): void {
    if (!contact) this.palmGuard.leave();
    if (contact?.device === 'pen') this.palmGuard.hover(contact.sample.time);
    if (contact?.device === 'pen' && this.writing?.contact.device === 'touch') this.stopWriting('cancel');
    if (this.writing) return;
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
    const first = this.writing?.contact ?? this.pan?.first;
    this.stopWriting('finish');
    this.glide.stop();
    if (first) this.cancel(first.id);
  }

  private isPalm({ device }: Contact, time: number): boolean {
    return device === 'touch' && this.palmGuard.rejectsTouch(time);
  }

  /** Whatever else was touching the screen when the pen landed was the palm. */
  private makeWayForPen(): void {
    this.stopWriting(this.writing?.contact.device === 'touch' ? 'cancel' : 'finish');
    this.drag = undefined;
    this.pan?.revert();
    if (this.pan) this.endPan(this.pan);
  }

  private release(id: number): void {
    this.palmGuard.lift(id);
    this.drag?.remove(id);
    if (this.drag?.isOver) this.drag = undefined;
    if (this.writing?.constrainedBy === id) this.writing.constrainedBy = undefined;
  }

  private writes({ device }: Contact): boolean {
    return this.tool.get() !== undefined && (device !== 'touch' || this.fingerWrites.get());
  }

  private startDrag(contact: Contact): boolean {
    // A finger that lands elsewhere lets go of the thing, so one hand can hold the ruler while the other draws.
    if (!this.drag?.movable.grab(contact.sample, false)) this.drag = this.dragAt(contact);
    this.drag?.add(contact.id, contact.sample);
    return this.drag !== undefined;
  }

  private dragAt(contact: Contact): Drag | undefined {
    for (const movable of this.movables) {
      const follow = movable.grab(contact.sample, this.writes(contact));
      if (follow) return new Drag(movable, follow);
    }
    return undefined;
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
    const { intent, sample } = contact;
    const chosen = this.tool.get();
    const slot = this.grippedSlotAt(sample) ?? (this.writes(contact) && this.writableSlotAt(sample));
    if (!chosen || !slot) return false;
    this.stepBeforeWriting = this.document.history.next('undo');
    this.writing = new Writing(
      contact,
      (intent === 'erase' && this.eraser.get()) || chosen,
      slot,
      this.camera,
    );
    this.isWriting.set(true);
    this.writing.begin();
    return true;
  }

  private joinWriting(writing: Writing, { id, sample }: Contact): void {
    const first = writing.contact;
    if (first.device !== 'touch') return;
    if (sample.time - first.sample.time < SECOND_FINGER.ms || writing.reach < SECOND_FINGER.reach) {
      this.stopWriting('cancel');
      this.pan = new PanGesture(this.camera, this.glide, first);
      this.pan.add(first.id, writing.last, first.sample);
      this.pan.add(id, sample);
    } else if (writing.tool.constrains?.()) {
      writing.constrainedBy = id;
    }
  }

  private stopWriting(how: 'finish' | 'cancel'): void {
    const { writing } = this;
    if (!writing) return;
    this.writing = undefined;
    if (how === 'finish') writing.finish();
    else writing.tool.cancel();
    this.isWriting.set(false);
  }

  private suspectMark({ contact, reach, last }: Writing): void {
    const step = this.document.history.next('undo');
    if (contact.device !== 'touch' || reach > PALM_MARK_REACH || !step || step === this.stepBeforeWriting)
      return;
    this.palmGuard.suspect(last.time, () => this.document.rollBack(step));
  }

  private finishPan(pan: PanGesture, sample: Sample): void {
    this.endPan(pan);
    const fingers = pan.tapCount(sample.time);
    const slot = this.camera.slotAt(sample);
    if (fingers > 1) this.fingersTapped.emit(fingers);
    else if (fingers && slot) this.tapped.emit({ page: slot.page, point: this.camera.toPage(slot, sample) });
    else if (pan.pull >= PULL_TO_ADD) this.pulledPastEnd.emit();
    else if (!pan.isPinch) this.glide.release(sample.time);
  }

  private endPan(pan: PanGesture): void {
    const { device, sample } = pan.first;
    if (device === 'touch') this.palmGuard.suspect(sample.time, () => pan.revert());
    this.pan = undefined;
    this.pull.set(0);
  }
}
