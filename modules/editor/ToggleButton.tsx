import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useWatched } from '@/hooks/useWatched';
import type { ToggleEntry } from '@/modules/notebook';

export function ToggleButton({ entry }: { readonly entry: ToggleEntry }): ReactElement {
  const { t } = useTranslation();
  const isOn = useWatched(entry.isOn);
  return (
    <IconButton
      glyph={entry.glyph}
      label={t(entry.label)}
      active={isOn}
      onPress={() => entry.isOn.set(!isOn)}
    />
  );
}
