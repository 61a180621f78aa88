import type { Figure } from '../figure';

export const CLOSED_LABELS = ['circle', 'ellipse', 'triangle', 'rectangle', 'polygon', 'star'] as const;
export const LABELS = ['line', 'arc', 'curve', 'polyline', 'arrow', ...CLOSED_LABELS] as const;

export type Label = (typeof LABELS)[number];

/** What a stroke was meant to be. */
export interface Match {
  readonly label: Label;
  readonly figure: Figure;
}
