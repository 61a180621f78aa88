import { FILE_LIMITS } from '@/constants/limits';
import { FileRefusal } from '@/engine/file/FileRefusal';
import { readNotebookFile } from '@/engine/file/readNotebookFile';
import { withNewIds } from '@/engine/file/withNewIds';
import type { Id } from '@/engine/model/ids';
import type { IncomingFile } from '@/services/files/types';
import { storeAsset } from '@/services/storage/assets';
import { storeNotebook } from '@/services/storage/storeNotebook';

import { adoptAttachments } from './attachments';

/** Makes a new notebook from the file, so that it never overwrites one, and gives its id. */
export async function openNotebookFile(file: IncomingFile): Promise<Id> {
  if (file.size > FILE_LIMITS.bytes) throw new FileRefusal('tooLarge');
  const read = await readNotebookFile(await file.bytes());
  const contents = withNewIds(
    await adoptAttachments(read, async (asset) => {
      const bytes = await read.assetBytes(asset.id);
      return storeAsset(() => [bytes], asset);
    }),
  );
  await storeNotebook(contents);
  return contents.notebook.id;
}
