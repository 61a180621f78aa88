import type { ReactElement } from 'react';

import { Library } from '@/modules/library';

export function LibraryScreen(): ReactElement {
  return <Library />;
}
