import type { Point } from '@/engine/geometry/point';
import type { TextSession } from '@/engine/text/TextSession';

/** The unseen text field that supplies keys, composition and the clipboard, and that a screen reader edits. */
export interface KeyFieldProps {
  readonly session: TextSession;
  readonly label: string;
  /** The caret's top and height in the parent view. Keyboards put their candidates beside it. */
  readonly caret?: Point & { readonly height: number };
  readonly onTravel: (direction: 'undo' | 'redo') => void;
}
