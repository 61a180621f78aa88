import { Signal, Watched } from '../events';
import { newId, type Id } from '../model/ids';
import type { Notebook } from '../model/notebook';
import { byPageOrder, type Page } from '../model/page';
import type { Body } from '../objects/kind';
import type { CanvasObject } from '../objects/registry';
import { editTo, pagesNeededBy, type Change, type Edit, type Origin, type Revision } from './change';
import { History, type StepKey } from './History';
import { PageContent } from './PageContent';

type ObjectLoader = (pageId: Id) => Promise<readonly CanvasObject[]>;

/** The one rule for locks: a locked object takes no edit but a change of the lock itself. */
function allowedByLock({ before, after }: Revision<CanvasObject>): Revision<CanvasObject> | undefined {
  if (!before?.locked) return { before, after };
  return after && !after.locked ? { before, after: { ...before, locked: false } } : undefined;
}

/** An open notebook: its pages, the objects of those that are in memory, and its history. */
export class NotebookDocument {
  readonly notebook: Watched<Notebook>;
  /** In order. */
  readonly pages: Watched<readonly Page[]>;
  readonly changes = new Signal<Change>();
  readonly history = new History();
  private readonly pagesById: Map<Id, Page>;
  private readonly contents = new Map<Id, PageContent>();
  private readonly loads = new Map<Id, Promise<PageContent>>();
  private readonly holds = new Map<Id, number>();
  private travelling: Promise<unknown> = Promise.resolve();

  constructor(
    notebook: Notebook,
    pages: readonly Page[],
    private readonly loadObjects: ObjectLoader,
  ) {
    this.notebook = new Watched(notebook);
    this.pagesById = new Map(pages.map((page) => [page.id, page]));
    this.pages = new Watched<readonly Page[]>([...pages].sort(byPageOrder));
  }

  page(id: Id): Page | undefined {
    return this.pagesById.get(id);
  }

  /** The page's objects if they are in memory, as they are for every page in view. */
  content(pageId: Id): PageContent | undefined {
    return this.contents.get(pageId);
  }

  /** Brings a page's objects into memory, and keeps them there until `release` is called. */
  hold(pageId: Id): { loaded: Promise<PageContent>; release(): void } {
    this.holds.set(pageId, (this.holds.get(pageId) ?? 0) + 1);
    const loaded = this.loads.get(pageId) ?? this.load(pageId);
    const release = (): void => {
      const count = (this.holds.get(pageId) ?? 1) - 1;
      if (count > 0) this.holds.set(pageId, count);
      else for (const map of [this.holds, this.loads, this.contents]) map.delete(pageId);
    };
    return { loaded, release };
  }

  /** Runs `work` while the given pages' objects are in memory. */
  async withPages<Result>(
    pageIds: readonly Id[],
    work: (contents: PageContent[]) => Result | Promise<Result>,
  ): Promise<Result> {
    const holds = pageIds.map((id) => this.hold(id));
    try {
      return await work(await Promise.all(holds.map(({ loaded }) => loaded)));
    } finally {
      for (const { release } of holds) release();
    }
  }

  /** A new object on top of a page that is in memory. It is not there until an edit puts it. */
  create<Item extends CanvasObject>(pageId: Id, kind: Item['kind'], body: Body<Item['payload']>): Item {
    const z = this.loadedContent(pageId).nextZ;
    return { ...body, id: newId(), pageId, kind, z, locked: false, updatedAt: Date.now() } as Item;
  }

  /** Applies the user's edit to pages that are in memory, leaving out what locks forbid. */
  edit(edit: Edit, step?: StepKey): Change {
    return this.apply(edit, 'user', step);
  }

  /** Applies an edit that someone else made, as it is. */
  receive(edit: Edit): Promise<Change> {
    return this.withPages(pagesNeededBy(edit), () => this.apply(edit, 'remote'));
  }

  /** Takes back a gesture that was cancelled, leaving no trace in the history. */
  rollBack(step: StepKey): void {
    const withdrawn = this.history.withdraw(step);
    if (withdrawn) this.apply(editTo('before', withdrawn.sum), 'undo');
  }

  undo(): Promise<Change | undefined> {
    return this.travel('undo');
  }

  redo(): Promise<Change | undefined> {
    return this.travel('redo');
  }

  private travel(direction: 'undo' | 'redo'): Promise<Change | undefined> {
    const attempt = async (): Promise<Change | undefined> => {
      const step = this.history.next(direction);
      if (!step) return undefined;
      const edit = editTo(direction === 'undo' ? 'before' : 'after', step.sum);
      return this.withPages(pagesNeededBy(edit), () => {
        // The user may have written on while the step's pages were loading.
        if (this.history.next(direction) !== step) return undefined;
        this.history.advance(direction);
        return this.apply(edit, direction);
      });
    };
    const result = this.travelling.then(attempt, attempt);
    this.travelling = result;
    return result;
  }

  private load(pageId: Id): Promise<PageContent> {
    const load: Promise<PageContent> = this.loadObjects(pageId).then((objects) => {
      const content = new PageContent(objects);
      if (this.loads.get(pageId) === load) this.contents.set(pageId, content);
      return content;
    });
    this.loads.set(pageId, load);
    return load;
  }

  private loadedContent(pageId: Id): PageContent {
    const content = this.contents.get(pageId);
    if (!content) throw new Error(`Page ${pageId} is not in memory`);
    return content;
  }

  private apply(edit: Edit, origin: Origin, step?: StepKey): Change {
    for (const pageId of pagesNeededBy(edit)) this.loadedContent(pageId);
    const now = Date.now();
    const stamp = <Item extends { updatedAt: number }>(item: Item, before?: Item): Item =>
      origin === 'remote' ? item : { ...item, updatedAt: Math.max(now, (before?.updatedAt ?? 0) + 1) };

    const objects: Revision<CanvasObject>[] = [];
    const revise = (pageId: Id, id: Id, wanted?: CanvasObject): void => {
      const content = this.loadedContent(pageId);
      const asked = { before: content.get(id), after: wanted };
      const allowed = origin === 'user' ? allowedByLock(asked) : asked;
      if (!allowed || allowed.before === allowed.after) return;
      const after = allowed.after && stamp(allowed.after, allowed.before);
      if (after) content.put(after);
      else content.delete(id);
      objects.push({ before: allowed.before, after });
    };
    for (const { pageId, id } of edit.delete ?? []) revise(pageId, id);
    for (const object of edit.put ?? []) revise(object.pageId, object.id, object);

    const pages: Revision<Page>[] = [];
    for (const id of edit.deletePages ?? []) {
      const before = this.pagesById.get(id);
      if (this.pagesById.delete(id)) pages.push({ before });
    }
    for (const page of edit.putPages ?? []) {
      const before = this.pagesById.get(page.id);
      const after = stamp(page, before);
      this.pagesById.set(page.id, after);
      pages.push({ before, after });
    }
    if (pages.length) this.pages.set([...this.pagesById.values()].sort(byPageOrder));

    const change = { origin, objects, pages };
    if (objects.length + pages.length > 0) {
      if (origin === 'user') this.history.record(change, step);
      this.changes.emit(change);
    }
    return change;
  }
}
