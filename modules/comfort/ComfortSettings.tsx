import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Panel } from '@/components/Panel';
import { Sheet, type Closable } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';

import { comfortChanged, selectComfort } from './comfortSlice';

const SWITCHES = [
  ['rejectsPalm', 'palm'],
  ['tapsUndo', 'taps'],
  ['isLeftHanded', 'leftHanded'],
] as const;

function Switches(): ReactElement[] {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const comfort = useSelector(selectComfort);
  return SWITCHES.map(([setting, text]) => (
    <SwitchRow
      key={setting}
      label={t(`comfort.${text}`)}
      detail={t(`comfort.${text}Detail`)}
      value={comfort[setting]}
      onChange={(value) => dispatch(comfortChanged({ [setting]: value }))}
    />
  ));
}

export function ComfortPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel title={t('comfort.title')}>
      <Switches />
    </Panel>
  );
}

export function ComfortSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('comfort.title')} onClose={onClose}>
      <Switches />
    </Sheet>
  );
}
