import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { TEXT_COLORS, TEXT_SIZE_RANGE, TEXT_TINTS } from '@/constants/text';
import { PLAIN_CHARS, SCRIPTS } from '@/engine/text/format';
import { ColorField } from '@/modules/colors';

import { OptionalColor } from './OptionalColor';
import { useSheetFormatting } from './useFormatting';

export function LettersSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { look, change } = useSheetFormatting();
  const { chars } = look;
  return (
    <Sheet clear title={t('text.letters')} onClose={onClose}>
      <SliderField
        label={t('text.size')}
        {...TEXT_SIZE_RANGE}
        step={1}
        value={chars.size ?? PLAIN_CHARS.size}
        display={chars.size === undefined ? t('text.mixed') : t('text.points', { value: chars.size })}
        onChange={(size) => change({ chars: { size } })}
      />
      <SegmentedControl
        label={t('text.script.label')}
        choices={SCRIPTS.map((value) => ({ value, label: t(`text.script.${value}`) }))}
        value={chars.script}
        onChange={(script) => change({ chars: { script } })}
      />
      <ColorField
        label={t('text.color')}
        value={chars.color ?? undefined}
        suggestions={TEXT_COLORS}
        onChange={(color) => change({ chars: { color } })}
      />
      <SwitchRow
        label={t('text.automaticColor')}
        detail={t('text.automaticColorDetail')}
        value={chars.color === null}
        onChange={(on) => change({ chars: { color: on ? null : TEXT_COLORS[0] } })}
      />
      <OptionalColor
        label={t('text.highlight')}
        colorLabel={t('text.highlightColor')}
        value={chars.highlight}
        suggestions={TEXT_TINTS}
        onChange={(highlight) => change({ chars: { highlight } })}
      />
    </Sheet>
  );
}
