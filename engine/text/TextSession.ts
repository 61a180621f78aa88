import { TEXT_MAX_LENGTH } from '@/constants/text';

import { subjectOf, type Change } from '../document/change';
import type { StepKey } from '../document/History';
import type { NotebookDocument } from '../document/NotebookDocument';
import { Signal, Watched } from '../events';
import type { Page } from '../model/page';
import {
  boundaryAtOrAfter,
  boundaryAtOrBefore,
  wholeGraphemes,
  wholeParagraphs,
  type Range,
} from './boundaries';
import { fitTextBox, withPayload } from './box';
import { flowOf } from './boxFlow';
import { Carets, type Place } from './Carets';
import { caretIn, isCaret, lookOf, moved, rangeOf, type Editing, type Motion } from './editing';
import type { ParagraphFormat, PartialLook } from './format';
import type { Command } from './keys';
import type { TextObject } from './payload';
import {
  formatChars,
  formatParagraphs,
  replaceRange,
  sliceText,
  typingFormat,
  withLineFeeds,
  type RichText,
} from './richText';
import type { Typesetter } from './Typesetter';
import {
  endOfChange,
  indentBy,
  replacementBetween,
  stepOut,
  typeInto,
  type Replacement,
  type Typed,
} from './typing';

/** The system's clipboard takes plain text. Pasting the same text again brings back its formats from here. */
let lastCopied: RichText | undefined;

/** Edits one text box at a time. Every change goes to the document at once, so it is saved and drawn like any other. */
export class TextSession {
  readonly state = new Watched<Editing | undefined>(undefined);
  /** The text field should take the keyboard. */
  readonly wantsKeys = new Signal();
  readonly tooLong = new Signal();
  private step: StepKey = {};
  /** What the current undo step is made of, while the next key can still join it. */
  private run?: 'word' | 'space' | 'deletion';
  private page?: Page;
  private stopFollowing?: () => void;
  private isCommitting = false;

  constructor(
    private readonly document: NotebookDocument,
    readonly typesetter: Typesetter,
  ) {}

  /** Starts on a box of a page in memory, with the caret at its end. */
  open(object: TextObject, page: Page): void {
    this.close();
    const { release } = this.document.hold(page.id);
    const unsubscribe = this.document.changes.subscribe((change) => this.follow(change));
    this.stopFollowing = () => [unsubscribe, release].forEach((stop) => stop());
    this.page = page;
    this.state.set(caretIn(object, object.payload.content.length));
    if (!object.payload.content) this.reframe(object, {});
  }

  close(): void {
    const object = this.state.get()?.object;
    if (object?.payload.content && !object.payload.content.trim())
      this.document.edit({ delete: [object] }, this.step);
    this.leave();
  }

  /** The layout of the open box, in the box's own coordinates. */
  carets(): Carets {
    const { object, page } = this.current();
    return new Carets(this.typesetter, this.typesetter.layOut(flowOf(object, page)));
  }

  select(anchor: number, focus: Place, aid?: Editing['aid']): void {
    const { object } = this.current();
    const whole = (offset: number): number => boundaryAtOrBefore(object.payload.content, offset);
    this.run = undefined;
    this.state.set({ object, anchor: whole(anchor), focus: { ...focus, offset: whole(focus.offset) }, aid });
  }

  /** The text field has a new value, with its caret at `caret`. */
  fieldChanged(value: string, caret: number, isComposing = false): void {
    const editing = this.state.get();
    if (!editing) return;
    const { content } = editing.object.payload;
    const found = replacementBetween(content, value, rangeOf(editing).start, caret);
    const deletes = !found.inserted && !isComposing;
    if (value === content && isCaret(editing)) return;
    this.replace(deletes ? { ...found, ...wholeGraphemes(content, found) } : found, isComposing);
  }

  /** The text field's selection moved by itself, as it does for a screen reader or a keyboard's trackpad. */
  fieldSelected({ start, end }: Range): void {
    const editing = this.state.get();
    if (!editing) return;
    const known = rangeOf(editing);
    if (known.start === start && known.end === end) return;
    const isBackward = end === known.end && start !== end;
    this.select(isBackward ? end : start, { offset: isBackward ? start : end });
  }

  /** Puts text in place of the selection. */
  insert(text: string): void {
    this.replace({ ...rangeOf(this.current()), inserted: withLineFeeds(text) }, false);
  }

  copy(): string {
    const editing = this.current();
    lastCopied = sliceText(editing.object.payload, rangeOf(editing));
    return lastCopied.content;
  }

  paste(text: string): void {
    const editing = this.current();
    const range = rangeOf(editing);
    this.run = undefined;
    if (lastCopied?.content !== withLineFeeds(text)) this.insert(text);
    else
      this.commitTyped(
        {
          text: replaceRange(editing.object.payload, range, lastCopied),
          caret: range.start + lastCopied.content.length,
        },
        {},
      );
    this.run = undefined;
  }

  /** Formats the selection, or with `whole` its paragraphs from end to end. Changes with one `step` are undone together. */
  format({ chars, paragraph, box }: PartialLook, step: StepKey = {}, whole = false): void {
    const editing = this.current();
    const { payload } = editing.object;
    const range = whole ? wholeParagraphs(payload.content, rangeOf(editing)) : rangeOf(editing);
    let text: RichText = payload;
    if (chars) text = formatChars(text, range, chars);
    if (paragraph) text = formatParagraphs(text, range, () => paragraph);
    const pending =
      chars && isCaret(editing)
        ? { ...(editing.pending ?? typingFormat(payload, range)), ...chars }
        : editing.pending;
    const object = withPayload(editing.object, { ...text, box: { ...payload.box, ...box } });
    this.run = undefined;
    if (JSON.stringify(object.payload) === JSON.stringify(payload)) this.state.set({ ...editing, pending });
    else this.commit({ ...editing, object, pending }, step);
  }

  changeParagraphs(change: (format: ParagraphFormat) => Partial<ParagraphFormat>): void {
    const editing = this.current();
    const text = formatParagraphs(editing.object.payload, rangeOf(editing), change);
    this.reframe(withPayload(editing.object, text), {});
  }

  /** Replaces the open box by one with the same characters. */
  reframe(object: TextObject, step: StepKey): void {
    this.run = undefined;
    this.commit({ ...this.current(), object }, step);
  }

  /** Says whether the command did anything. If not, the key is the text field's. */
  perform(command: Exclude<Command, { type: 'travel' }>): boolean {
    const editing = this.current();
    const { payload } = editing.object;
    if (command.type === 'backspace') {
      // At the very start, the field has nothing to delete and would not report the key.
      const left = isCaret(editing) && !editing.anchor && stepOut(payload, 0, 'list');
      if (left) this.reframe(withPayload(editing.object, left.text), {});
      return Boolean(left);
    }
    if (command.type === 'move') this.move(command);
    else if (command.type === 'toggle')
      this.format({ chars: { [command.mark]: !lookOf(editing).chars[command.mark] } });
    else if (command.type === 'indent') this.changeParagraphs(indentBy(command.by));
    else if (command.type === 'selectAll') this.select(0, { offset: payload.content.length }, editing.aid);
    else this.close();
    return true;
  }

  private move(motion: Motion): void {
    this.run = undefined;
    this.state.set(moved(this.current(), this.carets(), motion));
  }

  private current(): Editing & { readonly page: Page } {
    const editing = this.state.get();
    if (!editing || !this.page) throw new Error('No text box is open');
    return { ...editing, page: this.page };
  }

  private leave(): void {
    this.stopFollowing?.();
    this.stopFollowing = this.run = undefined;
    this.state.set(undefined);
  }

  private replace(replacement: Replacement, isComposing: boolean): void {
    const editing = this.current();
    const { payload } = editing.object;
    const { inserted } = replacement;
    const run =
      !inserted && !isComposing ? 'deletion' : /\s$/.test(inserted) && !isComposing ? 'space' : 'word';
    // A word and the spaces after it are one step.
    const joins = run === this.run || (run === 'space' && this.run === 'word');
    const format = editing.pending ?? typingFormat(payload, replacement);
    this.commitTyped(typeInto(payload, rangeOf(editing), replacement, format), joins ? this.step : {});
    this.run = run;
  }

  private commitTyped({ text, caret }: Typed, step: StepKey): void {
    const editing = this.current();
    if (text.content.length <= TEXT_MAX_LENGTH) {
      return this.commit(
        caretIn(withPayload(editing.object, text), boundaryAtOrAfter(text.content, caret)),
        step,
      );
    }
    this.state.set({ ...editing });
    this.tooLong.emit();
  }

  private commit(editing: Editing, step: StepKey): void {
    const { page } = this.current();
    const object = fitTextBox(this.typesetter, editing.object, page);
    this.step = step;
    this.isCommitting = true;
    this.document.edit(object.payload.content ? { put: [object] } : { delete: [object] }, step);
    this.isCommitting = false;
    this.state.set({ ...editing, object });
    if (!object.payload.fitted) void this.refitOnceLoaded(object, page, step);
  }

  /** A frame that was measured before its fonts came is measured again, as part of the same undo step. */
  private async refitOnceLoaded(object: TextObject, page: Page, step: StepKey): Promise<void> {
    await this.typesetter.layOutFully(flowOf(object, page));
    const editing = this.state.get();
    const isLatest = this.document.history.next('undo')?.key === step;
    const isUntouched = this.document.content(page.id)?.get(object.id)?.payload === object.payload;
    if (editing?.object === object) this.commit(editing, step);
    else if (isLatest && isUntouched)
      this.document.edit({ put: [fitTextBox(this.typesetter, object, page)] }, step);
  }

  /** Keeps up with undo, redo, a change of paper and other people. */
  private follow({ origin, objects }: Change): void {
    if (this.isCommitting || !this.state.get()) return;
    const editing = this.current();
    const { id, pageId, payload } = editing.object;
    this.page = this.document.page(pageId);
    const revision = objects.find((each) => subjectOf(each).id === id && subjectOf(each).pageId === pageId);
    const after = revision?.after as TextObject | undefined;
    const isTravel = origin === 'undo' || origin === 'redo';
    if (!this.page || after?.locked || (revision && !after && !isTravel)) return this.leave();
    this.run = undefined;
    if (!revision) return;

    const all = { start: 0, end: payload.content.length };
    const object =
      after ??
      fitTextBox(
        this.typesetter,
        withPayload(editing.object, replaceRange(payload, all, sliceText(payload, { start: 0, end: 0 }))),
        this.page,
      );
    const { content } = object.payload;
    if (content === payload.content) return this.state.set({ ...editing, object, pending: undefined });
    this.state.set(caretIn(object, boundaryAtOrAfter(content, endOfChange(payload.content, content))));
  }
}
