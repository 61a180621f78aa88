import sanitize from 'sanitize-filename';

import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { NOTEBOOK_FILE } from '@/engine/file/schemas';
import { writeNotebookFile } from '@/engine/file/writeNotebookFile';
import type { Asset } from '@/engine/model/asset';
import type { Id } from '@/engine/model/ids';
import type { ReferenceType } from '@/engine/objects/kind';
import { referencesOf } from '@/engine/objects/operations';
import { outsideFiles } from '@/services/files/outsideFiles';
import { readAsset, readAssetBytes } from '@/services/storage/assets';
import { familiesOf } from '@/services/storage/fonts';

/** A title as a name that every file system takes. */
export const fileNameFor = (title: string, extension: string): string =>
  `${sanitize(title, { replacement: '-' }).replace(/^\.+/, '') || 'Notebook'}${extension}`;

/** Reads the open document rather than the database, so that work which could not be saved can still be rescued. */
export async function shareNotebookFile(document: NotebookDocument): Promise<void> {
  const notebook = document.notebook.get();
  const used: Record<ReferenceType, Set<Id>> = { asset: new Set(), font: new Set(), page: new Set() };
  const chunks = await writeNotebookFile(
    {
      notebook,
      pages: document.pages.get(),
      async objectsOf(pageId) {
        const objects = await document.withPages([pageId], ([content]) => content.all());
        for (const { type, id } of objects.flatMap(referencesOf)) used[type].add(id);
        return objects;
      },
    },
    async () => {
      const fonts = familiesOf(used.font);
      const ids = new Set(
        [notebook.sourcePdfAssetId ?? [], ...used.asset, ...fonts.map(({ assetId }) => assetId)].flat(),
      );
      const assets = (await Promise.all([...ids].map(readAsset))).filter((asset): asset is Asset => !!asset);
      return { assets, fonts, assetBytes: readAssetBytes };
    },
  );
  await outsideFiles.share(fileNameFor(notebook.title, NOTEBOOK_FILE.extension), NOTEBOOK_FILE.mime, chunks);
}
