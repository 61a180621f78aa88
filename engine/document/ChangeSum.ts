import type { Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';
import { objectKey, subjectOf, type Change, type Revision } from './change';

function fold<Item>(sum: Map<string, Revision<Item>>, key: string, revision: Revision<Item>): void {
  const { before } = sum.get(key) ?? revision;
  if (before || revision.after) sum.set(key, { before, after: revision.after });
  else sum.delete(key);
}

/** The net effect of changes made one after another. */
export class ChangeSum {
  private readonly objectsByKey = new Map<string, Revision<CanvasObject>>();
  private readonly pagesById = new Map<string, Revision<Page>>();

  add(change: Pick<Change, 'objects' | 'pages'>): this {
    for (const revision of change.objects) fold(this.objectsByKey, objectKey(subjectOf(revision)), revision);
    for (const revision of change.pages) fold(this.pagesById, subjectOf(revision).id, revision);
    return this;
  }

  get objects(): Revision<CanvasObject>[] {
    return [...this.objectsByKey.values()];
  }

  get pages(): Revision<Page>[] {
    return [...this.pagesById.values()];
  }

  get isEmpty(): boolean {
    return this.objectsByKey.size + this.pagesById.size === 0;
  }
}
