import sanitize from 'sanitize-filename';

import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { NOTEBOOK_FILE } from '@/engine/file/schemas';
import { writeNotebookFile } from '@/engine/file/writeNotebookFile';
import { referencesOf } from '@/engine/objects/operations';
import { outsideFiles } from '@/services/files/outsideFiles';
import { readAssetBytes } from '@/services/storage/assets';
import { pagesWorthReading } from '@/services/storage/barePages';

import { attachmentsOf, type Reference } from './attachments';

/** A title as a name that every file system takes. */
export const fileNameFor = (title: string, extension: string): string =>
  `${sanitize(title, { replacement: '-' }).replace(/^\.+/, '') || 'Notebook'}${extension}`;

/** Reads the open document rather than the database, so that work which could not be saved can still be rescued. */
export async function shareNotebookFile(document: NotebookDocument): Promise<void> {
  const notebook = document.notebook.get();
  const used: Reference[] = [];
  const worthReading = await pagesWorthReading(document);
  const chunks = await writeNotebookFile(
    {
      notebook,
      pages: document.pages.get(),
      async objectsOf(pageId) {
        if (!worthReading.has(pageId)) return [];
        const objects = await document.withPages([pageId], ([content]) => content.all());
        for (const object of objects) used.push(...referencesOf(object));
        return objects;
      },
    },
    async () => ({ ...(await attachmentsOf(notebook, used)), assetBytes: readAssetBytes }),
  );
  await outsideFiles.share(fileNameFor(notebook.title, NOTEBOOK_FILE.extension), NOTEBOOK_FILE.mime, chunks);
}
