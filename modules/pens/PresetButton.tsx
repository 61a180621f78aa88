import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Tappable } from '@/components/Tappable';
import { RADIUS, SIZE } from '@/constants/theme';
import type { Pen } from '@/engine/tools/PenTool';
import { themedStyles } from '@/hooks/useTheme';

import { PenSample } from './PenSample';
import { isSamePen, penChanged, selectPens, type Kit } from './pensSlice';

const SAMPLE = 34;
/** A wider pen is shown smaller than life, so that its sample still looks like a stroke. */
const WIDEST_SHOWN = 7;

interface Props {
  readonly kit: Kit;
  readonly preset: Pen;
  readonly index: number;
}

export function PresetButton({ kit, preset, index }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const chosen = isSamePen(useSelector(selectPens)[kit].current, preset);
  const kind = t(kit === 'pen' ? `pens.styles.${preset.style}` : `pens.tips.${preset.tip}`);
  return (
    <Tappable
      aria-label={t('pens.preset', { number: index + 1, kind, width: preset.width })}
      active={chosen}
      style={[styles.ring, chosen && styles.chosen]}
      onPress={() => dispatch(penChanged({ kit, change: preset }))}
    >
      <PenSample
        pen={preset}
        width={SAMPLE}
        height={SAMPLE}
        loops={1}
        zoom={Math.min(1, WIDEST_SHOWN / preset.width)}
      />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control + 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accent },
}));
