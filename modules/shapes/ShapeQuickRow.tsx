import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { PillDivider } from '@/components/PillDivider';
import { INK_COLORS } from '@/constants/ink';
import { SHAPE_KINDS } from '@/engine/shapes/dragOut';
import { Swatch } from '@/modules/colors';

import { KIND_GLYPHS } from './glyphs';
import { selectShapes } from './shapesSlice';
import { useShapeStyling } from './useShapeTool';

const QUICK_COLORS = INK_COLORS.slice(0, 4);

export function ShapeQuickRow(): ReactElement {
  const { t } = useTranslation();
  const next = useSelector(selectShapes).kind;
  const { settings, change, chooseKind } = useShapeStyling();
  return (
    <Pill label={t('pens.quickRow')}>
      {SHAPE_KINDS.map((kind) => (
        <IconButton
          key={kind}
          glyph={KIND_GLYPHS[kind]}
          label={t(`shapes.kinds.${kind}`)}
          active={kind === next}
          onPress={() => chooseKind(kind)}
        />
      ))}
      <PillDivider />
      {QUICK_COLORS.map((color) => (
        <Swatch
          key={color}
          color={color}
          chosen={color === settings.color}
          onPress={() => change({ color })}
        />
      ))}
    </Pill>
  );
}
