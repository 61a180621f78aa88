import { createURL } from 'expo-linking';

import { arrangeNotebooks } from '@/engine/library/arrange';
import type { SyncState } from '@/engine/sync/status';
import { i18n } from '@/services/i18n';
import { listNotebooks } from '@/services/storage/notebooks';
import type { WidgetContent } from '@/services/widgets/types';

const RECENT_COUNT = 4;

function syncWords(state: SyncState, lastSyncedAt?: number): { state: string; detail: string } {
  if (state === 'local') return { state: i18n.t('widgets.notConnected'), detail: i18n.t('widgets.signIn') };
  return {
    state: i18n.t(`sync.states.${state}`),
    detail: lastSyncedAt ? i18n.t('sync.last', { date: new Date(lastSyncedAt) }) : i18n.t('sync.never'),
  };
}

export async function readWidgetContent(state: SyncState, lastSyncedAt?: number): Promise<WidgetContent> {
  const kept = (await listNotebooks()).filter(({ deletedAt }) => !deletedAt);
  const notebooks = arrangeNotebooks(kept, '', 'edited', i18n.language)
    .slice(0, RECENT_COUNT)
    .map(({ id, title, coverColor }) => ({ title, color: coverColor, url: createURL(`notebook/${id}`) }));
  return {
    recent: { heading: i18n.t('widgets.recent'), emptyText: i18n.t('widgets.empty'), notebooks },
    sync: { heading: i18n.t('widgets.sync'), url: createURL('settings'), ...syncWords(state, lastSyncedAt) },
  };
}
