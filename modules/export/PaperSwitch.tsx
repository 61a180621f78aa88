import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';

interface Props {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function PaperSwitch(props: Props): ReactElement {
  const { t } = useTranslation();
  return <SwitchRow label={t('export.includePaper')} detail={t('export.includePaperHint')} {...props} />;
}
