import type { ParseKeys } from 'i18next';
import { useDispatch } from 'react-redux';

import { ZOOM_STEP } from '@/constants/limits';
import { useShortcuts } from '@/hooks/useShortcuts';
import { toolChosen, travel, useEditor, type Editor } from '@/modules/notebook';

import { TOOLBAR } from './features';

/** By the id of a toolbar entry. */
const TOOL_KEYS: Partial<Record<string, string>> = {
  pen: 'p',
  highlighter: 'h',
  eraser: 'e',
  text: 't',
  shape: 's',
  lasso: 'l',
  read: 'r',
  ruler: 'u',
  zoomWindow: 'w',
};

interface Shortcut {
  readonly label: ParseKeys;
  /** The first is the one that is shown. */
  readonly chords: readonly string[];
  readonly run: (editor: Editor, chooseTool: (id: string) => void) => unknown;
}

function turnPage({ stage: { camera } }: Editor, by: number): void {
  const slot = camera.layout.slots[(camera.currentSlot?.index ?? 0) + by];
  if (slot) camera.showPage(slot.page.id);
}

export const SHORTCUTS: readonly Shortcut[] = [
  ...TOOLBAR.flatMap((entry): Shortcut[] => {
    const key = TOOL_KEYS[entry.id];
    const run: Shortcut['run'] = (_, chooseTool) =>
      'isOn' in entry ? entry.isOn.set(!entry.isOn.get()) : chooseTool(entry.id);
    return key ? [{ label: entry.label, chords: [key], run }] : [];
  }),
  { label: 'editor.undo', chords: ['mod+z'], run: (editor) => travel(editor, 'undo') },
  { label: 'editor.redo', chords: ['mod+shift+z', 'mod+y'], run: (editor) => travel(editor, 'redo') },
  {
    label: 'editor.zoomIn',
    chords: ['+', '=', 'mod++', 'mod+='],
    run: ({ stage }) => stage.camera.zoomBy(ZOOM_STEP),
  },
  { label: 'editor.zoomOut', chords: ['-', 'mod+-'], run: ({ stage }) => stage.camera.zoomBy(1 / ZOOM_STEP) },
  { label: 'editor.fitWidth', chords: ['0', 'mod+0'], run: ({ stage }) => stage.camera.fitWidth() },
  { label: 'editor.previousPage', chords: ['pageup'], run: (editor) => turnPage(editor, -1) },
  { label: 'editor.nextPage', chords: ['pagedown'], run: (editor) => turnPage(editor, 1) },
];

export function useEditorShortcuts(): void {
  const editor = useEditor();
  const dispatch = useDispatch();
  const chooseTool = (id: string): void => void dispatch(toolChosen(id));
  useShortcuts(
    Object.fromEntries(
      SHORTCUTS.flatMap(({ chords, run }) => chords.map((chord) => [chord, () => run(editor, chooseTool)])),
    ),
  );
}
