import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { saveAll } from '@/modules/notebook';
import { selectSyncSummary } from '@/modules/sync';
import { homeWidgets } from '@/services/widgets/homeWidgets';

import { readWidgetContent } from './readWidgetContent';

/** Redraws the widgets when the sync status changes and when the app leaves the screen, never for a stroke. */
export function WidgetUpdates(): null {
  const { state, lastSyncedAt } = useSelector(selectSyncSummary);
  useEffect(() => {
    const update = (): void =>
      void homeWidgets
        .show(() => saveAll().then(() => readWidgetContent(state, lastSyncedAt)))
        .catch((error: unknown) => console.warn('The widgets were not updated', error));
    update();
    const subscription = AppState.addEventListener('change', update);
    return () => subscription.remove();
  }, [state, lastSyncedAt]);
  return null;
}
