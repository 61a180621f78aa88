import { newId } from '../model/ids';
import { mapReferences } from '../objects/operations';
import type { NotebookContents } from './contents';

/** A copy that shares no id with its source, and whose page links lead to its own pages. */
export function withNewIds({ notebook, pages, objectsOf }: NotebookContents): NotebookContents {
  const newIds = new Map(pages.map(({ id }) => [id, newId()]));
  const oldIds = new Map([...newIds].map(([before, after]) => [after, before]));
  return {
    notebook: { ...notebook, id: newId() },
    pages: pages.map((page) => ({ ...page, id: newIds.get(page.id) ?? page.id })),
    objectsOf: async (pageId) =>
      (await objectsOf(oldIds.get(pageId) ?? pageId)).map((object) => ({
        ...mapReferences(object, (type, id) => (type === 'page' && newIds.get(id)) || id),
        id: newId(),
        pageId,
      })),
  };
}
