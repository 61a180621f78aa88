import type { ReactElement } from 'react';

import { OpenFileButton } from '@/modules/files';
import { Library } from '@/modules/library';

export function LibraryScreen(): ReactElement {
  return <Library importers={<OpenFileButton />} />;
}
