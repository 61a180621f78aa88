import { objectKey, subjectOf, type Change, type Revision } from '@/engine/document/change';
import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { Watched } from '@/engine/events';
import type { Id } from '@/engine/model/ids';
import type { CanvasObject } from '@/engine/objects/registry';
import { storeEdits, type PageRevision } from '@/services/storage/storeEdits';

/** Counted from the first unsaved edit, not the last, so that steady writing is saved too. */
const SAVE_AFTER_MS = 300;
const RETRY_AFTER_MS = 2000;

function forgetWritten<Entry>(pending: Map<string, Entry>, written: Map<string, Entry>): void {
  for (const [key, entry] of written) if (pending.get(key) === entry) pending.delete(key);
}

/** Writes a document's changes to the database, and keeps each in memory until it is there. */
export class Autosaver {
  /** True from a failed write until one works. */
  readonly isFailing = new Watched(false);
  private readonly pages = new Map<Id, PageRevision>();
  private readonly objects = new Map<string, Revision<CanvasObject>>();
  private readonly heldPages = new Map<Id, () => void>();
  private timer?: ReturnType<typeof setTimeout>;
  private writing: Promise<unknown> = Promise.resolve();

  constructor(private readonly document: NotebookDocument) {
    document.changes.subscribe((change) => this.note(change));
  }

  get hasUnsavedWork(): boolean {
    return this.pages.size + this.objects.size > 0;
  }

  /** Saves now, and says whether every edit made before the call is on disk. */
  flush(): Promise<boolean> {
    const written = this.writing.then(() => this.write());
    this.writing = written;
    return written;
  }

  private note({ origin, pages, objects }: Change): void {
    for (const revision of pages) this.pages.set(subjectOf(revision).id, { ...revision, origin });
    for (const revision of objects) {
      const object = subjectOf(revision);
      this.objects.set(objectKey(object), revision);
      // A page with unsaved edits must not be dropped from memory and read back without them.
      if (!this.heldPages.has(object.pageId))
        this.heldPages.set(object.pageId, this.document.hold(object.pageId).release);
    }
    this.saveIn(SAVE_AFTER_MS);
  }

  private saveIn(delay: number): void {
    this.timer ??= setTimeout(() => void this.flush(), delay);
  }

  private async write(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.hasUnsavedWork) return true;
    const pages = new Map(this.pages);
    const objects = new Map(this.objects);
    try {
      await storeEdits(this.document.notebook.get().id, [...pages.values()], [...objects.values()]);
    } catch {
      this.isFailing.set(true);
      this.saveIn(RETRY_AFTER_MS);
      return false;
    }
    forgetWritten(this.pages, pages);
    forgetWritten(this.objects, objects);
    this.releaseSavedPages();
    this.isFailing.set(false);
    return true;
  }

  private releaseSavedPages(): void {
    const unsaved = new Set([...this.objects.values()].map((revision) => subjectOf(revision).pageId));
    for (const [pageId, release] of this.heldPages) {
      if (unsaved.has(pageId)) continue;
      this.heldPages.delete(pageId);
      release();
    }
  }
}
