import type { ReactElement } from 'react';

import { AdSlot } from '@/modules/billing';
import { ContentLibrary } from '@/modules/catalogue';

export function ContentLibraryScreen(): ReactElement {
  return <ContentLibrary banner={<AdSlot />} />;
}
