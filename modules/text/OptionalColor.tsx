import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { ColorField } from '@/modules/colors';

interface Props {
  readonly label: string;
  readonly colorLabel: string;
  /** `null` is off, and nothing is mixed. */
  readonly value: string | null | undefined;
  /** The first is what switching on gives. */
  readonly suggestions: readonly string[];
  readonly onChange: (color: string | null) => void;
}

/** A switch that shows its colours while it is on. */
export function OptionalColor({ label, colorLabel, value, suggestions, onChange }: Props): ReactElement {
  return (
    <>
      <SwitchRow
        label={label}
        value={value !== null}
        onChange={(on) => onChange(on ? suggestions[0] : null)}
      />
      {value !== null && (
        <ColorField label={colorLabel} value={value} suggestions={suggestions} onChange={onChange} />
      )}
    </>
  );
}
