import type { ReactElement, ReactNode } from 'react';

import { Labeled } from '@/components/Labeled';
import { Row } from '@/components/Row';

import { Swatch } from './Swatch';

export interface ColorChoice {
  /** `#RRGGBB`, or nothing for a mixed selection. */
  readonly value: string | undefined;
  readonly onChange: (color: string) => void;
}

interface Props extends ColorChoice {
  readonly label: string;
  readonly colors: readonly string[];
  /** Follows the last swatch. */
  readonly children?: ReactNode;
}

export function SwatchRow({ label, colors, value, onChange, children }: Props): ReactElement {
  return (
    <Labeled label={label}>
      <Row wrap gap={0} role="group" aria-label={label}>
        {colors.map((color) => (
          <Swatch key={color} color={color} chosen={color === value} onPress={() => onChange(color)} />
        ))}
        {children}
      </Row>
    </Labeled>
  );
}
