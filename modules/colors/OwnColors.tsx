import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '@/components/IconButton';
import { notify } from '@/components/notices';
import { OWN_COLORS_MAX } from '@/constants/colors';

import { colorDropped, colorKept, selectOwnColors } from './colorsSlice';
import { SwatchRow, type ColorChoice } from './SwatchRow';

/** The user's own swatches, with one button that adds the chosen colour or takes it away. */
export function OwnColors({ value, onChange }: ColorChoice): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const own = useSelector(selectOwnColors);
  const isKept = value !== undefined && own.includes(value);
  const toggle = (color: string): void => {
    if (isKept) dispatch(colorDropped(color));
    else if (own.length < OWN_COLORS_MAX) dispatch(colorKept(color));
    else notify({ message: t('colors.ownFull', { max: OWN_COLORS_MAX }) });
  };
  return (
    <SwatchRow label={t('colors.own')} colors={own} value={value} onChange={onChange}>
      <IconButton
        glyph={isKept ? 'trash-2' : 'plus'}
        variant="outlined"
        label={t(isKept ? 'colors.drop' : 'colors.keep')}
        disabled={!value}
        onPress={() => value && toggle(value)}
      />
    </SwatchRow>
  );
}
