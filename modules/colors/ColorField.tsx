import type { ReactElement } from 'react';

import { Labeled } from '@/components/Labeled';
import { Row } from '@/components/Row';

import { Swatch } from './Swatch';

interface Props {
  readonly label: string;
  /** `#RRGGBB`, or nothing for a mixed selection. */
  readonly value: string | undefined;
  /** The colours that are one tap away. */
  readonly suggestions: readonly string[];
  readonly onChange: (color: string) => void;
}

/** The one way to choose a colour, for every tool and the cover. */
export function ColorField({ label, value, suggestions, onChange }: Props): ReactElement {
  return (
    <Labeled label={label}>
      <Row wrap gap={0} role="group" aria-label={label}>
        {suggestions.map((color) => (
          <Swatch key={color} color={color} chosen={color === value} onPress={() => onChange(color)} />
        ))}
      </Row>
    </Labeled>
  );
}
