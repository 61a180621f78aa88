import { useEffect, useEffectEvent } from 'react';

import { hardwareKeys } from '@/services/keyboard/hardwareKeys';

import { useAppNavigation } from './useAppNavigation';

/** Actions by chord, such as `p`, `mod+shift+z`, `shift+arrowleft` or `delete`. One with no action is left alone. */
export type Shortcuts = Readonly<Record<string, (() => unknown) | undefined>>;

/** Runs shortcuts while the caller's screen is in front, unless a field has the focus or a sheet is open. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const navigation = useAppNavigation();
  const onChord = useEffectEvent((chord: string): boolean => {
    const action = navigation.isFocused() ? shortcuts[chord] : undefined;
    action?.();
    return action !== undefined;
  });
  useEffect(() => hardwareKeys.listen((chord) => onChord(chord)), []);
}
