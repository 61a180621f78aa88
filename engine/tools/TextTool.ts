import { TEXT_BOX } from '@/constants/text';
import { SIZE } from '@/constants/theme';

import { clamp, distance, type Point } from '../geometry/point';
import { centerOf, contains } from '../geometry/rect';
import type { Page } from '../model/page';
import { frameRect } from '../objects/frame';
import { wholeParagraphs, wordAt } from '../text/boundaries';
import { newTextBox, resized, tickedAt, toBox, withPayload } from '../text/box';
import { isCaret, type Editing } from '../text/editing';
import type { TextLook } from '../text/format';
import type { TextObject } from '../text/payload';
import type { TextSession } from '../text/TextSession';
import { gripsOf, type Grip } from './TextGuides';
import type { Device, Gesture, Sample, Tool, ToolHost } from './tool';

/** In screen pixels: how far a tap may slide, lie beside a box, or lie from the last one and count with it. */
const SLOP = { drag: 8, box: 8, repeat: 20 };
const REPEAT_MS = 400;
const LONG_PRESS_MS = 500;

type Tap = Point & Pick<Sample, 'time' | 'constrained'>;

interface Drag {
  to(point: Point): void;
  cancel(): void;
}

/** The topmost box under a point that can be edited. */
export function textBoxAt(host: ToolHost, page: Page, at: Point): TextObject | undefined {
  const sweep = { from: at, to: at, radius: SLOP.box / host.zoom() };
  const touched = host.document.content(page.id)?.touchedBy(sweep) ?? [];
  return touched.filter((object): object is TextObject => object.kind === 'text' && !object.locked).at(-1);
}

/** Places the caret, selects, starts new boxes, and drags the open one. Nothing happens before a tap ends or a drag begins. */
export class TextTool implements Tool {
  private press?: Gesture & { readonly start: Sample; drag?: Drag };
  private lastTap?: Tap & { readonly count: number };

  constructor(
    private readonly host: ToolHost,
    private readonly session: TextSession,
    private readonly defaultLook: () => TextLook,
  ) {}

  down(start: Sample, gesture: Gesture): void {
    this.press = { ...gesture, start };
  }

  move(samples: readonly Sample[]): void {
    const { press } = this;
    const at = samples[samples.length - 1];
    if (!press || (!press.drag && distance(press.start, at) * this.host.zoom() < SLOP.drag)) return;
    press.drag ??= this.startDrag(press.start, press);
    press.drag.to(at);
  }

  up(sample: Sample): void {
    const { press } = this;
    this.press = undefined;
    if (!press) return;
    if (!press.drag)
      return this.tap(
        { ...press.start, time: sample.time },
        press,
        sample.time - press.start.time > LONG_PRESS_MS,
      );
    const editing = this.session.state.get();
    if (editing?.aid && !isCaret(editing)) this.session.select(editing.anchor, editing.focus, 'menu');
    this.session.wantsKeys.emit();
  }

  cancel(): void {
    this.press?.drag?.cancel();
    this.press = undefined;
  }

  grip(): ReturnType<NonNullable<Tool['grip']>> {
    const page = this.host.document.page(this.session.state.get()?.object.pageId ?? '');
    return page && { pageId: page.id, holds: (at) => this.gripAt(at, page) !== undefined };
  }

  tap(at: Tap, { page, device }: Gesture, isLong = false): void {
    const { session, lastTap } = this;
    const before = session.state.get();
    const repeats =
      lastTap && at.time - lastTap.time < REPEAT_MS && distance(at, lastTap) * this.host.zoom() < SLOP.repeat;
    const count = repeats ? lastTap.count + 1 : 1;
    this.lastTap = { ...at, count };

    const box = this.boxAt(at, page);
    const ticked = box && tickedAt(session.typesetter, box, page, at, SLOP.box / this.host.zoom() / 2);
    if (ticked)
      return box === before?.object
        ? session.reframe(ticked, {})
        : void this.host.document.edit({ put: [ticked] });
    if (box)
      this.placeCaret(this.enter(box, page), at, device, isLong && device !== 'mouse' ? 2 : count, before);
    else session.open(newTextBox(this.host.document, page, at, this.defaultLook()), page);
    session.wantsKeys.emit();
  }

  private placeCaret(editing: Editing, at: Tap, device: Device, count: number, before?: Editing): void {
    const { object } = editing;
    const { content } = object.payload;
    const wasOpen = editing === before;
    const place = this.session.carets().placeAt(toBox(object, at));
    const { offset } = place;
    const aid = (wanted: Editing['aid']): Editing['aid'] => (device === 'mouse' ? undefined : wanted);
    if (at.constrained && wasOpen) return this.session.select(editing.anchor, place);
    if (count === 1) {
      const isOnCaret = wasOpen && isCaret(editing) && editing.anchor === offset && editing.aid !== 'menu';
      return this.session.select(offset, place, aid(isOnCaret ? 'menu' : 'handles'));
    }
    const { start, end } =
      count === 2 ? wordAt(content, offset) : wholeParagraphs(content, { start: offset, end: offset });
    this.session.select(start, { offset: end, atLineEnd: true }, aid('menu'));
  }

  private enter(box: TextObject, page: Page): Editing {
    if (this.session.state.get()?.object !== box) this.session.open(box, page);
    return this.session.state.get() as Editing;
  }

  private boxAt(at: Point, page: Page): TextObject | undefined {
    const open = this.session.state.get()?.object;
    const isOpenOne =
      open?.pageId === page.id && (contains(frameRect(open), toBox(open, at)) || this.gripAt(at, page));
    const box = isOpenOne ? open : textBoxAt(this.host, page, at);
    return box?.id === open?.id ? open : box;
  }

  private gripAt(at: Point, page: Page): Grip | undefined {
    const editing = this.session.state.get();
    if (editing?.object.pageId !== page.id) return undefined;
    const zoom = this.host.zoom();
    const point = toBox(editing.object, at);
    const isInside = contains(frameRect(editing.object), point);
    return gripsOf(editing, this.session.carets(), zoom)
      .filter(
        ([grip, place]) =>
          distance(place, point) * zoom <= SIZE.target / 2 &&
          !(isInside && (grip === 'width' || grip === 'move')),
      )
      .sort(([, a], [, b]) => distance(a, point) - distance(b, point))[0]?.[0];
  }

  private startDrag(start: Sample, { page, device }: Gesture): Drag {
    const grip = this.gripAt(start, page);
    const box = this.boxAt(start, page);
    if (!box) return this.drawNewBox(start, page);
    const editing = this.enter(box, page);
    if (grip === 'move' || grip === 'width') return this.dragFrame(box, page, start, grip);

    const { session } = this;
    const carets = session.carets();
    const from = toBox(box, start);
    const held = grip === 'anchor' ? { offset: editing.anchor } : editing.focus;
    // A handle hangs under its caret, and the finger is not on its centre.
    const origin = grip ? centerOf(carets.rectOf(held)) : from;
    const fixed =
      grip === 'anchor' ? editing.focus.offset : grip ? editing.anchor : carets.placeAt(from).offset;
    return {
      to: this.whileOpen((at) => {
        const point = toBox(box, at);
        const place = session
          .carets()
          .placeAt({ x: origin.x + point.x - from.x, y: origin.y + point.y - from.y });
        session.select(
          grip && isCaret(editing) ? place.offset : fixed,
          place,
          device === 'mouse' ? undefined : 'handles',
        );
      }),
      cancel: this.whileOpen<void>(() => session.select(editing.anchor, editing.focus, editing.aid)),
    };
  }

  private dragFrame(box: TextObject, page: Page, start: Point, grip: 'move' | 'width'): Drag {
    const step = {};
    const moved = (at: Point): TextObject => ({
      ...box,
      x: clamp(box.x + at.x - start.x, TEXT_BOX.minWidth - box.w, page.width - TEXT_BOX.minWidth),
      y: clamp(box.y + at.y - start.y, TEXT_BOX.minWidth - box.h, page.height - TEXT_BOX.minWidth),
    });
    const widened = (at: Point): TextObject =>
      resized(box, box.w + toBox(box, at).x - toBox(box, start).x, box.h);
    return {
      to: this.whileOpen((at) => {
        const autoWidth = grip === 'move' && box.payload.autoWidth;
        const { payload } = withPayload((this.session.state.get() as Editing).object, { autoWidth });
        this.session.reframe({ ...(grip === 'move' ? moved(at) : widened(at)), payload }, step);
      }),
      cancel: () => this.host.document.rollBack(step),
    };
  }

  private drawNewBox(start: Point, page: Page): Drag {
    const { session } = this;
    const box = newTextBox(this.host.document, page, start, this.defaultLook());
    session.open(box, page);
    return {
      to: this.whileOpen(({ x }) => {
        const w = Math.abs(x - start.x);
        const { payload } = withPayload((session.state.get() as Editing).object, {
          autoWidth: w < 2 * TEXT_BOX.minWidth,
        });
        session.reframe({ ...box, x: Math.max(0, Math.min(x, start.x)), w, payload }, {});
      }),
      cancel: () => session.close(),
    };
  }

  /** Escape, or someone else's edit, can close the box in the middle of a drag. */
  private whileOpen<Argument = Point>(action: (argument: Argument) => void): (argument: Argument) => void {
    return (argument) => this.session.state.get() && action(argument);
  }
}
