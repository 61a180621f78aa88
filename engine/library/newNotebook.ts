import { generateNKeysBetween } from 'fractional-indexing';

import { TITLE_MAX_LENGTH } from '@/constants/limits';

import type { NotebookContents } from '../file/contents';
import { newId } from '../model/ids';
import type { Notebook } from '../model/notebook';
import { createPage, type PageSetup } from '../model/page';

/** A notebook whose pages have nothing on them yet. */
export function newNotebook(
  fields: Omit<Notebook, 'id' | 'createdAt' | 'updatedAt'>,
  setups: readonly PageSetup[],
): NotebookContents {
  const now = Date.now();
  const orders = generateNKeysBetween(null, null, setups.length);
  return {
    notebook: { ...fields, id: newId(), createdAt: now, updatedAt: now },
    pages: setups.map((setup, at) => createPage(setup, orders[at])),
    objectsOf: async () => [],
  };
}

/** `wrap(title)`, with the title cut short where the result would be too long. */
export function fittedTitle(title: string, wrap: (title: string) => string = (text) => text): string {
  const characters = [...title];
  while (characters.length && wrap(characters.join('')).length > TITLE_MAX_LENGTH) characters.pop();
  return wrap(characters.join(''));
}
