import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Panel } from '@/components/Panel';
import { SegmentedControl } from '@/components/SegmentedControl';

import { preferencesChanged, selectPreferences } from './preferencesSlice';

const THEMES = ['light', 'dark', 'system'] as const;

export function AppearancePanel(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { theme } = useSelector(selectPreferences);
  return (
    <Panel title={t('settings.theme')}>
      <SegmentedControl
        label={t('settings.theme')}
        choices={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(next) => dispatch(preferencesChanged({ theme: next }))}
      />
    </Panel>
  );
}
