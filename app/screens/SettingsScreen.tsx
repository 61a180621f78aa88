import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { AccountPanel } from '@/modules/account';
import { SubscriptionPanel } from '@/modules/billing';
import { ComfortPanel } from '@/modules/comfort';
import { ExportDefaultsPanel } from '@/modules/export';
import { FontsPanel } from '@/modules/fonts';
import { WeekStartPanel } from '@/modules/planner';
import { AppearancePanel, LanguagePanel } from '@/modules/preferences';
import { SyncPanel } from '@/modules/sync';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen overline={t('settings.overline')} title={t('settings.title')}>
      <AccountPanel />
      <SyncPanel />
      <SubscriptionPanel />
      <AppearancePanel />
      <LanguagePanel />
      <WeekStartPanel />
      <FontsPanel />
      <ComfortPanel />
      <ExportDefaultsPanel />
    </Screen>
  );
}
