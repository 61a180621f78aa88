import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';

import { outsideFiles } from './outsideFiles';
import type { IncomingFile } from './types';

/** Opens the system's file picker. Gives no files if the user cancels. */
export async function pickFiles(
  options: Pick<DocumentPickerOptions, 'type' | 'multiple'> = {},
): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return Promise.all((assets ?? []).map(({ uri, name }) => outsideFiles.open(uri, name)));
}
