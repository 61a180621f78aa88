import { inEntry } from '@/engine/file/Archive';
import type { NotebookContents } from '@/engine/file/contents';
import { FileRefusal } from '@/engine/file/FileRefusal';
import type { NotebookFile } from '@/engine/file/readNotebookFile';
import type { FileAsset } from '@/engine/file/schemas';
import type { Attachments } from '@/engine/file/writeNotebookFile';
import type { Asset } from '@/engine/model/asset';
import type { Id } from '@/engine/model/ids';
import type { Notebook } from '@/engine/model/notebook';
import type { ReferenceType } from '@/engine/objects/kind';
import { mapReferences } from '@/engine/objects/operations';
import { readAsset } from '@/services/storage/assets';
import { adoptFonts, familiesOf } from '@/services/storage/fonts';

export interface Reference {
  readonly type: ReferenceType;
  readonly id: Id;
}

/** The stored assets and fonts that a notebook needs, given what its objects refer to. */
export async function attachmentsOf(
  notebook: Notebook,
  references: readonly Reference[],
): Promise<Attachments> {
  const used = (wanted: ReferenceType): Id[] =>
    references.filter(({ type }) => type === wanted).map(({ id }) => id);
  const fonts = familiesOf(new Set(used('font')));
  const ids = new Set(
    [notebook.sourcePdfAssetId ?? [], used('asset'), fonts.map(({ assetId }) => assetId)].flat(),
  );
  const assets = (await Promise.all([...ids].map(readAsset))).filter((asset): asset is Asset => !!asset);
  return { assets, fonts };
}

/** Stores the file's assets and fonts, and gives its contents with their ids on this device. */
export async function adoptAttachments(
  file: NotebookFile,
  store: (asset: FileAsset) => Promise<Asset>,
): Promise<NotebookContents> {
  const assetIds = new Map<Id, Id>();
  for (const asset of file.assets) assetIds.set(asset.id, (await store(asset)).id);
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
