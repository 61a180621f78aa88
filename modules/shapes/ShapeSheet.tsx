import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { ChoiceTiles } from '@/components/ChoiceTiles';
import { Icon } from '@/components/Icon';
import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { Typography } from '@/components/Typography';
import { INK_COLORS } from '@/constants/ink';
import { PEN_WIDTH_RANGE } from '@/constants/limits';
import { FILL_COLORS, FILL_OPACITY_RANGE } from '@/constants/shapes';
import { SHAPE_KINDS, type ShapeKind } from '@/engine/shapes/dragOut';
import { useIsTablet } from '@/hooks/useIsTablet';
import { ColorField } from '@/modules/colors';

import { DashField } from './DashField';
import { KIND_GLYPHS } from './glyphs';
import { HoldSwitch } from './HoldSwitch';
import { KindOptions } from './KindOptions';
import { ShapeSample } from './ShapeSample';
import { shapesChanged } from './shapesSlice';
import { useShapeStyling } from './useShapeTool';

const OPEN_KINDS: readonly ShapeKind[] = ['line', 'arrow', 'curve', 'axes'];

function FillFields(): ReactElement {
  const { t } = useTranslation();
  const { settings, change } = useShapeStyling();
  return (
    <>
      <SwitchRow
        label={t('shapes.fill')}
        value={settings.fill !== null}
        onChange={(isFilled) => change({ fill: isFilled ? FILL_COLORS[0] : null })}
      />
      {settings.fill !== null && (
        <>
          <ColorField
            label={t('shapes.fillColor')}
            value={settings.fill}
            suggestions={FILL_COLORS}
            onChange={(fill) => change({ fill })}
          />
          <SliderField
            label={t('shapes.fillOpacity')}
            value={settings.fillOpacity}
            {...FILL_OPACITY_RANGE}
            step={0.05}
            display={t('common.percent', { value: settings.fillOpacity })}
            onChange={(fillOpacity) => change({ fillOpacity })}
          />
        </>
      )}
    </>
  );
}

export function ShapeSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const { settings, change, chooseKind } = useShapeStyling();
  return (
    <Sheet title={t('shapes.shape')} pinned={<ShapeSample settings={settings} />} onClose={onClose}>
      <ChoiceTiles
        label={t('shapes.kind')}
        choices={SHAPE_KINDS.map((value) => ({ value, label: t(`shapes.kinds.${value}`) }))}
        value={settings.kind}
        renderPicture={(kind) => (
          <View style={isTablet && styles.wideTile}>
            <Icon glyph={KIND_GLYPHS[kind]} tone={kind === settings.kind ? 'accentText' : 'muted'} />
          </View>
        )}
        onChange={chooseKind}
      />
      <KindOptions />
      <ColorField
        label={t('shapes.outlineColor')}
        value={settings.color}
        suggestions={INK_COLORS}
        onChange={(color) => change({ color })}
      />
      <SliderField
        label={t('pens.width')}
        value={settings.width}
        {...PEN_WIDTH_RANGE}
        step={0.5}
        display={t('common.points', { value: settings.width })}
        onChange={(width) => change({ width })}
      />
      <DashField value={settings.dash} onChange={(dash) => change({ dash })} />
      {!OPEN_KINDS.includes(settings.kind) && <FillFields />}
      <SwitchRow
        label={t('shapes.snap')}
        detail={t('shapes.snapHint')}
        value={settings.snaps}
        onChange={(snaps) => dispatch(shapesChanged({ snaps }))}
      />
      <HoldSwitch />
      <Typography variant="detail" tone="muted">
        {t('shapes.constrainHint')}
      </Typography>
    </Sheet>
  );
}

// Five to a row in a full-width sheet.
const styles = StyleSheet.create({ wideTile: { width: 86, alignItems: 'center' } });
