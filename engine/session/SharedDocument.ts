import { SESSION_EDIT_CHARACTERS } from '@/constants/session';

import { editTo, pagesNeededBy, type Change, type Edit, type ObjectRef } from '../document/change';
import type { NotebookDocument } from '../document/NotebookDocument';
import { Signal, type Unsubscribe } from '../events';
import { newId, type Id } from '../model/ids';
import { joined, SharedCopy, type LoggedEdit } from './SharedCopy';
import { splitEdit } from './splitEdit';

/** The objects and pages whose state here the others may lack. */
export interface Unshared {
  readonly objects: readonly ObjectRef[];
  readonly pageIds: readonly Id[];
}

/** Ties an open notebook to a session's log: its own changes fill the outbox, and the log's are applied to it. */
export class SharedDocument {
  readonly copy = new SharedCopy();
  readonly outboxFilled = new Signal();
  readonly stop: Unsubscribe;
  /** Pages that every member has, if only in the bin. */
  private readonly commonPages: Set<Id>;

  constructor(readonly document: NotebookDocument) {
    this.commonPages = new Set(document.pages.get().map(({ id }) => id));
    this.stop = document.changes.subscribe((change) => this.follow(change));
  }

  get unshared(): Unshared {
    const edit = joined(this.copy.outbox(0).map((entry) => entry.edit));
    return {
      objects: [...(edit.put ?? []), ...(edit.delete ?? [])].map(({ id, pageId }) => ({ id, pageId })),
      pageIds: [...(edit.putPages ?? []).map(({ id }) => id), ...(edit.deletePages ?? [])],
    };
  }

  /** Shares these objects and pages as they now are. */
  restate({ objects, pageIds }: Unshared): Promise<void> {
    const { document } = this;
    return document.withPages(pagesNeededBy({ delete: objects }), () =>
      this.share({
        put: objects.flatMap(({ pageId, id }) => document.content(pageId)?.get(id) ?? []),
        delete: objects.filter(({ pageId, id }) => !document.content(pageId)?.get(id)),
        putPages: pageIds.flatMap((id) => document.page(id) ?? []),
        deletePages: pageIds.filter((id) => !document.page(id)),
      }),
    );
  }

  /** Takes note of a logged edit that the stored notebook already holds. */
  recall(logged: LoggedEdit): void {
    this.learnPages(logged.edit);
    this.copy.receive(logged);
  }

  async receive(logged: LoggedEdit): Promise<void> {
    const { document } = this;
    this.learnPages(logged.edit);
    // The pages are loaded first, so that the user cannot edit between the ruling and its effect.
    await document.withPages(pagesNeededBy(logged.edit), () => {
      const edit = this.copy.receive(logged);
      const isCommon = ({ pageId }: ObjectRef): boolean => this.commonPages.has(pageId);
      const pages = document.pages.get();
      // Two people can each delete the page that the other has left. A notebook needs one, so both come back.
      const empties = !edit.putPages?.length && pages.every(({ id }) => edit.deletePages?.includes(id));
      if (empties) this.share({ putPages: pages });
      return document.receive({
        ...edit,
        put: edit.put?.filter(isCommon),
        deletePages: empties ? [] : edit.deletePages,
      });
    });
  }

  private follow(change: Change): void {
    if (change.origin === 'remote') return;
    const edit = editTo('after', change);
    const fresh = (edit.putPages ?? []).map(({ id }) => id).filter((id) => !this.commonPages.has(id));
    this.learnPages(edit);
    this.share(edit);
    if (fresh.length === 0) return;
    // A page that comes back from before the session brings objects that the change does not list.
    const listed = new Set(edit.put?.map(({ id }) => id));
    void this.document.withPages(fresh, (contents) =>
      this.share({ put: contents.flatMap((content) => content.all()).filter(({ id }) => !listed.has(id)) }),
    );
  }

  private learnPages({ putPages = [] }: Edit): void {
    for (const { id } of putPages) this.commonPages.add(id);
  }

  private share(edit: Edit): void {
    for (const piece of splitEdit(edit, SESSION_EDIT_CHARACTERS))
      this.copy.made(newId(), piece, performance.now());
    this.outboxFilled.emit();
  }
}
