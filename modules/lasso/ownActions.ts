import type { CanvasObject } from '@/engine/objects/registry';
import { copySelection, cutSelection } from '@/engine/selection/clipboard';
import { deleteSelection, duplicateSelection, lockSelection } from '@/engine/selection/edits';
import type { Selection } from '@/engine/selection/Selection';
import { sharedStyleOf } from '@/engine/selection/style';

import { GLYPHS } from './glyphs';
import type { SelectionAction } from './selectionAction';
import { RestyleSheet } from './RestyleSheet';
import { selectionIn } from './useSelection';

type Objects = readonly CanvasObject[];

const always = (): boolean => true;
const anyFree = (objects: Objects): boolean => objects.some(({ locked }) => !locked);
const anyLocked = (objects: Objects): boolean => objects.some(({ locked }) => locked);

const command = (
  id: 'duplicate' | 'copy' | 'cut' | 'lock' | 'unlock' | 'delete',
  glyph: SelectionAction['glyph'],
  appliesTo: SelectionAction['appliesTo'],
  work: (selection: Selection) => void,
): SelectionAction => ({
  id,
  glyph,
  label: `lasso.${id}`,
  appliesTo,
  prominent: true,
  run: (editor) => work(selectionIn(editor)),
});

/** The lasso's own buttons in the bar beside a selection. The last are the first to give way on a phone. */
export const OWN_ACTIONS: readonly SelectionAction[] = [
  {
    id: 'restyle',
    glyph: 'droplet',
    label: 'lasso.restyle',
    appliesTo: (objects) => 'color' in sharedStyleOf(objects.filter(({ locked }) => !locked)),
    prominent: true,
    Sheet: RestyleSheet,
  },
  command('duplicate', GLYPHS.duplicate, always, duplicateSelection),
  command('lock', 'lock', anyFree, (selection) => lockSelection(selection, true)),
  command('unlock', 'unlock', anyLocked, (selection) => lockSelection(selection, false)),
  command('delete', 'trash-2', anyFree, deleteSelection),
  command('copy', 'copy', always, copySelection),
  command('cut', 'scissors', anyFree, cutSelection),
];
