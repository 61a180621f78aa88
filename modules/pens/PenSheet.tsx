import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { PEN_WIDTH_RANGE } from '@/constants/limits';
import { PEN_STYLES, TIPS } from '@/engine/ink/inkStyle';
import type { Pen } from '@/engine/tools/PenTool';
import { ColorField } from '@/modules/colors';
import { DashField, HoldSwitch } from '@/modules/shapes';

import { colorsOf } from './PenQuickRow';
import { PenSample } from './PenSample';
import { alwaysStraightSet, penChanged, selectPens, snapsToTextSet, type Kit } from './pensSlice';
import { PresetEditor } from './PresetEditor';

const SAMPLE = { width: 300, height: 84 };

export function PenSheet({ kit, onClose }: Closable & { readonly kit: Kit }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pens = useSelector(selectPens);
  const pen = pens[kit].current;
  const isPen = kit === 'pen';
  const set = (change: Partial<Pen>): void => void dispatch(penChanged({ kit, change }));
  const share = (field: 'opacity' | 'sensitivity' | 'stabiliser' | 'flex', min = 0): ReactElement => (
    <SliderField
      label={t(`pens.${field}`)}
      value={pen[field]}
      min={min}
      max={1}
      step={0.1}
      display={pen[field] ? t('common.percent', { value: pen[field] }) : t('pens.off')}
      onChange={(value) => set({ [field]: value })}
    />
  );
  return (
    <Sheet
      title={t(`pens.${kit}`)}
      pinned={<PenSample pen={pen} {...SAMPLE} loops={isPen ? 4 : 1} />}
      onClose={onClose}
    >
      {isPen ? (
        <SegmentedControl
          label={t('pens.style')}
          choices={PEN_STYLES.map((value) => ({ value, label: t(`pens.styles.${value}`) }))}
          value={pen.style}
          onChange={(style) => set({ style })}
        />
      ) : (
        <SegmentedControl
          label={t('pens.tip')}
          choices={TIPS.map((value) => ({ value, label: t(`pens.tips.${value}`) }))}
          value={pen.tip}
          onChange={(tip) => set({ tip })}
        />
      )}
      <ColorField
        label={t('pens.color')}
        value={pen.color}
        suggestions={colorsOf(kit)}
        onChange={(color) => set({ color })}
      />
      <SliderField
        label={t('pens.width')}
        value={pen.width}
        {...PEN_WIDTH_RANGE}
        step={isPen ? 0.25 : 0.5}
        display={t('common.points', { value: pen.width })}
        onChange={(width) => set({ width })}
      />
      <PresetEditor kit={kit} />
      {isPen && <DashField value={pen.dash} onChange={(dash) => set({ dash })} />}
      {isPen && pen.style === 'fountain' && (
        <>
          <SliderField
            label={t('pens.nibAngle')}
            value={pen.nibAngle}
            min={0}
            max={175}
            step={5}
            display={`${pen.nibAngle}°`}
            onChange={(nibAngle) => set({ nibAngle })}
          />
          {share('flex')}
        </>
      )}
      {isPen && share('sensitivity')}
      {share('stabiliser')}
      {share('opacity', 0.1)}
      {!isPen && (
        <SwitchRow
          label={t('pens.alwaysStraight')}
          detail={t('pens.alwaysStraightHint')}
          value={pens.alwaysStraight}
          onChange={(value) => dispatch(alwaysStraightSet(value))}
        />
      )}
      {!isPen && (
        <SwitchRow
          label={t('pdf.snap')}
          detail={t('pdf.snapHint')}
          value={pens.snapsToText}
          onChange={(value) => dispatch(snapsToTextSet(value))}
        />
      )}
      <HoldSwitch />
    </Sheet>
  );
}
