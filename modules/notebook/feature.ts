import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { Glyph } from '@/components/Icon';
import type { Closable } from '@/components/Sheet';
import type { Watched } from '@/engine/events';

interface Entry {
  readonly id: string;
  readonly glyph: Glyph;
  readonly label: ParseKeys;
}

/** A button that opens a sheet. */
export interface SheetEntry extends Entry {
  readonly Sheet: ComponentType<Closable>;
  /** A hook that hides the button where it has nothing to do. */
  readonly useIsShown?: () => boolean;
}

/** A toolbar button that stays chosen. */
export interface ToolEntry extends Entry {
  /** Mounted over the canvas while the tool is chosen. It calls `useActiveTool`, and may show things of its own. */
  readonly Controller: ComponentType;
  /** Shown beside the toolbar while the tool is chosen. It renders its own `Pill`. */
  readonly QuickRow?: ComponentType;
  /** Opens when the chosen tool is tapped again. */
  readonly Sheet?: ComponentType<Closable>;
}

/** A toolbar button that turns an aid on and off, whichever tool is chosen. */
export interface ToggleEntry extends Entry {
  readonly isOn: Watched<boolean>;
}

/** What a module adds to the Editor. Everything here may call `useEditor`. */
export interface EditorFeature {
  readonly toolbar?: readonly (ToolEntry | ToggleEntry | SheetEntry)[];
  /** Buttons in the top bar, which has room for few. */
  readonly header?: readonly SheetEntry[];
  /** Rows of the "More" menu. */
  readonly menu?: readonly SheetEntry[];
  /** Mounted over the canvas for as long as the Editor is open. Its coordinates are the camera's. */
  readonly Overlay?: ComponentType;
  /** Mounted between the canvas and the bottom of the screen, taking room from the canvas. */
  readonly Dock?: ComponentType;
}
