import type { Id } from '../model/ids';
import type { Page } from '../model/page';
import type { CanvasObject } from '../objects/registry';

export type ObjectRef = Pick<CanvasObject, 'id' | 'pageId'>;

/** What a tool asks for. Moving an object to another page is a delete there and a put here. */
export interface Edit {
  readonly put?: readonly CanvasObject[];
  readonly delete?: readonly ObjectRef[];
  readonly putPages?: readonly Page[];
  /** A deleted page keeps its objects, so putting it again brings them back. */
  readonly deletePages?: readonly Id[];
}

/** No `before` is a creation, and no `after` a deletion. */
export interface Revision<Item> {
  readonly before?: Item;
  readonly after?: Item;
}

/** `remote` changes come from a shared session: they keep their times and are not this user's to undo. */
export type Origin = 'user' | 'undo' | 'redo' | 'remote';

/** What an edit really did. Painting, saving, undo, sessions and search all follow these. */
export interface Change {
  readonly origin: Origin;
  readonly objects: readonly Revision<CanvasObject>[];
  readonly pages: readonly Revision<Page>[];
}

export const subjectOf = <Item>({ before, after }: Revision<Item>): Item => (after ?? before) as Item;

export const objectKey = ({ id, pageId }: ObjectRef): string => `${pageId}/${id}`;

/** The pages whose objects must be in memory for the edit to apply. */
export const pagesNeededBy = (edit: Edit): Id[] => [
  ...new Set([...(edit.put ?? []), ...(edit.delete ?? [])].map(({ pageId }) => pageId)),
];

/** The edit that leaves everything in `revisions` as its `side` has it. */
export function editTo(side: 'before' | 'after', revisions: Pick<Change, 'objects' | 'pages'>): Edit {
  const kept = <Item>(list: readonly Revision<Item>[]): Item[] =>
    list.flatMap((revision) => revision[side] ?? []);
  const gone = <Item>(list: readonly Revision<Item>[]): Item[] =>
    list.filter((revision) => !revision[side]).map(subjectOf);
  return {
    put: kept(revisions.objects),
    delete: gone(revisions.objects),
    putPages: kept(revisions.pages),
    deletePages: gone(revisions.pages).map(({ id }) => id),
  };
}
