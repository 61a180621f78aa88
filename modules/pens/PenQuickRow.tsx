import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Pill } from '@/components/Pill';
import { PillDivider } from '@/components/PillDivider';
import { SizeDots } from '@/components/SizeDots';
import { HIGHLIGHT_COLORS, INK_COLORS, QUICK_WIDTHS } from '@/constants/ink';
import { Swatch } from '@/modules/colors';

import { penChanged, selectPens, type Kit } from './pensSlice';
import { PresetButton } from './PresetButton';

const QUICK_COLORS = 4;

export const colorsOf = (kit: Kit): readonly string[] => (kit === 'pen' ? INK_COLORS : HIGHLIGHT_COLORS);

export function PenQuickRow({ kit }: { readonly kit: Kit }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { current, presets } = useSelector(selectPens)[kit];
  return (
    <Pill label={t('pens.quickRow')}>
      {presets.map((preset, index) => (
        <PresetButton key={index} kit={kit} preset={preset} index={index} />
      ))}
      {presets.length > 0 && <PillDivider />}
      {colorsOf(kit)
        .slice(0, QUICK_COLORS)
        .map((color) => (
          <Swatch
            key={color}
            color={color}
            chosen={color === current.color}
            onPress={() => dispatch(penChanged({ kit, change: { color } }))}
          />
        ))}
      <PillDivider />
      <SizeDots
        sizes={QUICK_WIDTHS[kit]}
        value={current.width}
        onChange={(width) => dispatch(penChanged({ kit, change: { width } }))}
      />
    </Pill>
  );
}
