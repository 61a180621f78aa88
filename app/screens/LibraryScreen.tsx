import type { ReactElement } from 'react';

import { OpenFileButton } from '@/modules/files';
import { Library } from '@/modules/library';
import { ImportPdfButton } from '@/modules/pdf';

export function LibraryScreen(): ReactElement {
  return (
    <Library
      importers={
        <>
          <ImportPdfButton />
          <OpenFileButton />
        </>
      }
    />
  );
}
