import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { Glyph } from '@/components/Icon';
import type { Closable } from '@/components/Sheet';
import type { CanvasObject } from '@/engine/objects/registry';
import type { Editor } from '@/modules/notebook';

export interface SelectionSheetProps extends Closable {
  /** As they now are, in stack order. Some may be locked. */
  readonly objects: readonly CanvasObject[];
}

/** An entry of the selection's menu. It opens a sheet or runs at once. */
export interface SelectionAction {
  readonly id: string;
  readonly glyph: Glyph;
  readonly label: ParseKeys;
  appliesTo(objects: readonly CanvasObject[]): boolean;
  /** Is a button in the bar beside the selection, which has room for few, instead of a row in its sheet. */
  readonly prominent?: boolean;
  readonly Sheet?: ComponentType<SelectionSheetProps>;
  run?(editor: Editor, objects: readonly CanvasObject[]): unknown;
}
