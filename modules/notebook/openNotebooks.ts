import { NotebookDocument } from '@/engine/document/NotebookDocument';
import { Signal, Watched } from '@/engine/events';
import type { Id } from '@/engine/model/ids';
import type { Notebook } from '@/engine/model/notebook';
import { readContents, relabelNotebook } from '@/services/storage/notebooks';

import { Autosaver } from './Autosaver';

/** Notebooks that were left stay open, with their undo history but no page's objects, up to this many. */
const KEPT_OPEN = 5;

export interface OpenNotebook {
  readonly document: NotebookDocument;
  readonly saver: Autosaver;
}

interface Entry {
  readonly opening: Promise<OpenNotebook>;
  open?: OpenNotebook;
  users: number;
}

/** The most recently used is last. */
const entries = new Map<Id, Entry>();

/** True while the edits of any notebook cannot be written. */
export const savingFails = new Watched(false);

/** The stored notebook with this id was replaced or removed: whoever shows it must open it again. */
export const notebookReplaced = new Signal<Id>();

const savers = (): Autosaver[] => [...entries.values()].flatMap(({ open }) => open?.saver ?? []);

const reviewSaving = (): void => savingFails.set(savers().some(({ isFailing }) => isFailing.get()));

async function read(id: Id): Promise<OpenNotebook> {
  const { notebook, pages, objectsOf } = await readContents(id);
  const document = new NotebookDocument(notebook, pages, objectsOf);
  const saver = new Autosaver(document);
  saver.isFailing.subscribe(reviewSaving);
  return { document, saver };
}

function closeIdle(): void {
  const idle = [...entries].filter(([, { users, open }]) => users === 0 && !open?.saver.hasUnsavedWork);
  for (const [id] of idle.slice(0, -KEPT_OPEN)) entries.delete(id);
}

/** The one document for this notebook, shared by all who use it until they call `release`. */
export function acquireNotebook(id: Id): { opening: Promise<OpenNotebook>; release(): void } {
  const entry: Entry = entries.get(id) ?? { opening: read(id), users: 0 };
  entries.delete(id);
  entries.set(id, entry);
  entry.users++;
  entry.opening.then(
    (open) => (entry.open = open),
    () => entries.delete(id),
  );
  return {
    opening: entry.opening,
    release() {
      entry.users--;
      void entry.open?.saver.flush();
      closeIdle();
    },
  };
}

export async function withNotebook<Result>(
  id: Id,
  work: (open: OpenNotebook) => Result | Promise<Result>,
): Promise<Result> {
  const { opening, release } = acquireNotebook(id);
  try {
    return await work(await opening);
  } finally {
    release();
  }
}

/** Drops the document after its stored copy was replaced or removed. */
export function forgetNotebook(id: Id): void {
  entries.delete(id);
  reviewSaving();
  notebookReplaced.emit(id);
}

/** Whether someone holds the notebook, or it has edits that are not on disk. */
export function isInUse(id: Id): boolean {
  const entry = entries.get(id);
  return !!entry && (entry.users > 0 || !!entry.open?.saver.hasUnsavedWork);
}

/** Drops the document unless it is in use, and says whether its stored copy may now be replaced. */
export function closeIfIdle(id: Id): boolean {
  if (isInUse(id)) return false;
  entries.delete(id);
  return true;
}

export async function relabel(id: Id, label: Pick<Notebook, 'title' | 'coverColor'>): Promise<void> {
  await relabelNotebook(id, label);
  const notebook = entries.get(id)?.open?.document.notebook;
  notebook?.set({ ...notebook.get(), ...label });
}

export const hasUnsavedWork = (): boolean => savers().some((saver) => saver.hasUnsavedWork);

/** Says whether every edit so far is on disk. Call it before reading a notebook from the database. */
export const saveAll = async (): Promise<boolean> =>
  (await Promise.all(savers().map((saver) => saver.flush()))).every(Boolean);
