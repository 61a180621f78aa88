import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Sheet, type Closable } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Typography } from '@/components/Typography';
import { CATEGORIES } from '@/engine/selection/picking';

import { categoryToggled, selectLasso } from './lassoSlice';

export function FilterSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { ignored } = useSelector(selectLasso);
  return (
    <Sheet title={t('lasso.filter')} onClose={onClose}>
      <Typography variant="detail" tone="muted">
        {t('lasso.hint')}
      </Typography>
      {CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          label={t(`lasso.categories.${category}`)}
          value={!ignored.includes(category)}
          onChange={() => dispatch(categoryToggled(category))}
        />
      ))}
    </Sheet>
  );
}
