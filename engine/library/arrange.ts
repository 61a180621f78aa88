import { foldText } from '../search/foldText';
import type { Notebook } from '../model/notebook';

export const SORT_KEYS = ['edited', 'created', 'title'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

/** The notebooks whose titles hold every word of `filter`, in order: newest first, or titles as people count. */
export function arrangeNotebooks<Item extends Notebook>(
  notebooks: readonly Item[],
  filter: string,
  sortKey: SortKey,
  language: string,
): Item[] {
  const words = foldText(filter).split(/\s+/);
  const { compare } = new Intl.Collator(language, { numeric: true, sensitivity: 'base' });
  const comparisons: Record<SortKey, (a: Item, b: Item) => number> = {
    edited: (a, b) => b.updatedAt - a.updatedAt,
    created: (a, b) => b.createdAt - a.createdAt,
    title: (a, b) => compare(a.title, b.title),
  };
  return notebooks
    .filter(({ title }) => words.every((word) => foldText(title).includes(word)))
    .sort(comparisons[sortKey]);
}
