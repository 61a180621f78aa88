import type { Edit, ObjectRef } from '../document/change';
import type { NotebookContents } from '../file/contents';
import type { Id } from '../model/ids';
import { mapReferences } from '../objects/operations';
import type { CanvasObject } from '../objects/registry';

/** Ids break ties in the order of pages and objects, so only their ends are changed. */
const KEPT_LENGTH = 24;

/**
 * Turns a session's ids into those of a guest's copy, and the same call turns them back. The copy so has ids of its
 * own from the start, however the session ends. Without a key, ids stay as they are.
 */
export class IdMask {
  constructor(private readonly key?: Id) {}

  edit(edit: Edit): Edit {
    if (!this.key) return edit;
    return {
      put: edit.put?.map((object) => this.object(object)),
      delete: edit.delete?.map((ref) => this.ref(ref)),
      putPages: edit.putPages?.map((page) => ({ ...page, id: this.id(page.id) })),
      deletePages: edit.deletePages?.map((id) => this.id(id)),
    };
  }

  contents({ notebook, pages, objectsOf }: NotebookContents): NotebookContents {
    return {
      notebook: { ...notebook, id: this.key ?? notebook.id },
      pages: pages.map((page) => ({ ...page, id: this.id(page.id) })),
      objectsOf: async (pageId) => (await objectsOf(this.id(pageId))).map((object) => this.object(object)),
    };
  }

  private id(id: Id): Id {
    const { key } = this;
    if (!key) return id;
    return id.replace(/[0-9a-f]/g, (digit, at: number) =>
      at < KEPT_LENGTH ? digit : (parseInt(digit, 16) ^ parseInt(key[at], 16)).toString(16),
    );
  }

  private ref({ id, pageId }: ObjectRef): ObjectRef {
    return { id: this.id(id), pageId: this.id(pageId) };
  }

  private object(object: CanvasObject): CanvasObject {
    return {
      ...mapReferences(object, (type, id) => (type === 'page' ? this.id(id) : id)),
      ...this.ref(object),
    };
  }
}
