import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ChoiceTiles } from '@/components/ChoiceTiles';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';

import { preferencesChanged, selectPreferences, type Preferences } from './preferencesSlice';

export function LanguagePanel(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language } = useSelector(selectPreferences);
  return (
    <Panel title={t('settings.language')}>
      <ChoiceTiles<Preferences['language']>
        label={t('settings.language')}
        choices={[
          { value: 'device', label: t('settings.deviceLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={(next) => dispatch(preferencesChanged({ language: next }))}
      />
      <Typography variant="detail" tone="muted">
        {t('settings.languageHint')}
      </Typography>
    </Panel>
  );
}
