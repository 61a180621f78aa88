import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Panel } from '@/components/Panel';

import { includePaperSet, selectIncludePaper } from './exportSlice';
import { PaperSwitch } from './PaperSwitch';

export function ExportDefaultsPanel(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const includePaper = useSelector(selectIncludePaper);
  return (
    <Panel title={t('export.defaults')}>
      <PaperSwitch value={includePaper} onChange={(value) => dispatch(includePaperSet(value))} />
    </Panel>
  );
}
