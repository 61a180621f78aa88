import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceTiles } from '@/components/ChoiceTiles';
import { PAPERS, type Paper, type PaperColor } from '@/engine/model/page';

import { PagePreview } from './PagePreview';

interface Props {
  readonly value: Paper | undefined;
  readonly paperColor?: PaperColor;
  readonly onChange: (paper: Paper) => void;
}

export function PaperChoice({ value, paperColor = 'white', onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceTiles
      label={t('pages.paper')}
      choices={PAPERS.map((paper) => ({ value: paper, label: t(`pages.papers.${paper}`) }))}
      value={value}
      onChange={onChange}
      renderPicture={(paper) => <PagePreview paper={paper} paperColor={paperColor} />}
    />
  );
}
