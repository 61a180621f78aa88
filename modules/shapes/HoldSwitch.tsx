import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SwitchRow } from '@/components/SwitchRow';

import { selectShapes, shapesChanged } from './shapesSlice';

export function HoldSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <SwitchRow
      label={t('shapes.hold')}
      detail={t('shapes.holdHint')}
      value={useSelector(selectShapes).holdMakesShapes}
      onChange={(holdMakesShapes) => dispatch(shapesChanged({ holdMakesShapes }))}
    />
  );
}
