import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labeled } from '@/components/Labeled';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderField } from '@/components/SliderField';
import { CORNER_RADIUS_MAX, SHAPE_CORNERS_RANGE } from '@/constants/shapes';

import { useShapeStyling } from './useShapeTool';

const ARROW_HEADS = ['end', 'start', 'both'] as const;

/** The one setting that only this kind of shape has, if any. */
export function KindOptions(): ReactElement | null {
  const { t } = useTranslation();
  const { settings, change } = useShapeStyling();
  switch (settings.kind) {
    case 'arrow':
      return (
        <Labeled label={t('shapes.arrowheads')}>
          <SegmentedControl
            label={t('shapes.arrowheads')}
            choices={ARROW_HEADS.map((value) => ({ value, label: t(`shapes.heads.${value}`) }))}
            value={settings.heads}
            onChange={(heads) => change({ heads })}
          />
        </Labeled>
      );
    case 'rectangle':
      return (
        <SliderField
          label={t('shapes.radius')}
          value={settings.radius}
          min={0}
          max={CORNER_RADIUS_MAX}
          step={2}
          display={t('common.points', { value: Math.round(settings.radius) })}
          onChange={(radius) => change({ radius })}
        />
      );
    case 'polygon':
    case 'star': {
      const field = settings.kind === 'star' ? 'tips' : 'sides';
      return (
        <SliderField
          label={t(`shapes.${field}`)}
          value={settings[field]}
          {...SHAPE_CORNERS_RANGE}
          step={1}
          display={String(settings[field])}
          onChange={(count) => change({ [field]: count })}
        />
      );
    }
    default:
      return null;
  }
}
