import { chordOf } from '@/engine/input/chord';

import type { HardwareKeys } from './types';

const FIELDS = 'input, textarea, select, [contenteditable], [role="slider"]';

const isClaimed = ({ target, isComposing }: KeyboardEvent): boolean =>
  isComposing ||
  (target instanceof Element && target.closest(FIELDS) !== null) ||
  document.querySelector('[aria-modal]') !== null;

export const hardwareKeys: HardwareKeys = {
  areReported: true,
  listen(onChord) {
    const onKeyDown = (event: KeyboardEvent): void => {
      if (!event.defaultPrevented && !isClaimed(event) && onChord(chordOf(event))) event.preventDefault();
    };
    addEventListener('keydown', onKeyDown);
    return () => removeEventListener('keydown', onKeyDown);
  },
};
