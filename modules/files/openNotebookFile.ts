import { FILE_LIMITS } from '@/constants/limits';
import { inEntry } from '@/engine/file/Archive';
import type { NotebookContents } from '@/engine/file/contents';
import { FileRefusal } from '@/engine/file/FileRefusal';
import { readNotebookFile, type NotebookFile } from '@/engine/file/readNotebookFile';
import { withNewIds } from '@/engine/file/withNewIds';
import type { Id } from '@/engine/model/ids';
import { mapReferences } from '@/engine/objects/operations';
import type { IncomingFile } from '@/services/files/types';
import { storeAsset } from '@/services/storage/assets';
import { adoptFonts } from '@/services/storage/fonts';
import { storeNotebook } from '@/services/storage/storeNotebook';

/** Stores the file's assets and fonts, and gives its contents with their ids on this device. */
async function adoptAttachments(file: NotebookFile): Promise<NotebookContents> {
  const assetIds = new Map<Id, Id>();
  for (const asset of file.assets) {
    const bytes = await file.assetBytes(asset.id);
    assetIds.set(asset.id, (await storeAsset(() => [bytes], asset)).id);
  }
  const assetId = (id: Id): Id => {
    const local = assetIds.get(id);
    if (!local) throw new FileRefusal('damaged', `assets.json: ${id} is missing`);
    return local;
  };
  const fonts = file.fonts.map((font) => ({ ...font, assetId: assetId(font.assetId) }));
  const fontIds = await inEntry('fonts.json', () => adoptFonts(fonts));

  const { sourcePdfAssetId } = file.notebook;
  return {
    notebook: { ...file.notebook, sourcePdfAssetId: sourcePdfAssetId && assetId(sourcePdfAssetId) },
    pages: file.pages,
    objectsOf: async (pageId) =>
      (await file.objectsOf(pageId)).map((object) =>
        mapReferences(object, (type, id) =>
          type === 'asset' ? assetId(id) : (type === 'font' && fontIds.get(id)) || id,
        ),
      ),
  };
}

/** Makes a new notebook from the file, so that it never overwrites one, and gives its id. */
export async function openNotebookFile(file: IncomingFile): Promise<Id> {
  if (file.size > FILE_LIMITS.bytes) throw new FileRefusal('tooLarge');
  const contents = withNewIds(await adoptAttachments(await readNotebookFile(await file.bytes())));
  await storeNotebook(contents);
  return contents.notebook.id;
}
