import type { ReactElement } from 'react';

import type { Closable } from '@/components/Sheet';
import { FontPicker } from '@/modules/fonts';

import { useSheetFormatting } from './useFormatting';

export function FontSheet({ onClose }: Closable): ReactElement {
  const { look, change } = useSheetFormatting();
  return (
    <FontPicker
      value={look.chars.fontId}
      onChange={(fontId) => change({ chars: { fontId } })}
      onClose={onClose}
    />
  );
}
