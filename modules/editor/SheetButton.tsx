import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { SheetEntry } from '@/modules/notebook';

const always = (): boolean => true;

interface Props {
  readonly entry: SheetEntry;
  readonly as: 'icon' | 'row';
  readonly onOpen: (entry: SheetEntry) => void;
}

export function SheetButton({ entry, as, onOpen }: Props): ReactElement | null {
  'use no memo'; // The compiler cannot follow a hook that comes from a prop.
  const { t } = useTranslation();
  const { useIsShown = always, glyph, label } = entry;
  const Control = as === 'icon' ? IconButton : ListRow;
  return useIsShown() ? <Control glyph={glyph} label={t(label)} onPress={() => onOpen(entry)} /> : null;
}
