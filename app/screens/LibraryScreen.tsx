import type { ReactElement } from 'react';

import { AdSlot } from '@/modules/billing';
import { OpenFileButton } from '@/modules/files';
import { Library } from '@/modules/library';
import { ImportPdfButton } from '@/modules/pdf';
import { JoinButton } from '@/modules/session';

export function LibraryScreen(): ReactElement {
  return <Library banner={<AdSlot />} importers={[ImportPdfButton, OpenFileButton, JoinButton]} />;
}
