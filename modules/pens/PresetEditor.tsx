import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Labeled } from '@/components/Labeled';
import { Row } from '@/components/Row';

import {
  isSamePen,
  MOST_PRESETS,
  presetAdded,
  presetMoved,
  presetRemoved,
  selectPens,
  type Kit,
} from './pensSlice';
import { PresetButton } from './PresetButton';

/** Moves or removes the preset in use, or saves the pen as a new one. */
export function PresetEditor({ kit }: { readonly kit: Kit }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { current, presets } = useSelector(selectPens)[kit];
  const index = presets.findIndex((preset) => isSamePen(preset, current));
  return (
    <Labeled label={t('pens.presets')}>
      <Row wrap gap={0}>
        {presets.map((preset, at) => (
          <PresetButton key={at} kit={kit} preset={preset} index={at} />
        ))}
      </Row>
      {index < 0 ? (
        <Button
          glyph="plus"
          label={t('pens.addPreset')}
          disabled={presets.length >= MOST_PRESETS}
          onPress={() => dispatch(presetAdded({ kit }))}
        />
      ) : (
        <Row>
          <IconButton
            glyph="arrow-left"
            variant="outlined"
            label={t('pens.moveEarlier')}
            disabled={index === 0}
            onPress={() => dispatch(presetMoved({ kit, index, by: -1 }))}
          />
          <IconButton
            glyph="arrow-right"
            variant="outlined"
            label={t('pens.moveLater')}
            disabled={index === presets.length - 1}
            onPress={() => dispatch(presetMoved({ kit, index, by: 1 }))}
          />
          <Button
            glyph="trash-2"
            label={t('pens.removePreset')}
            onPress={() => dispatch(presetRemoved({ kit, index }))}
          />
        </Row>
      )}
    </Labeled>
  );
}
