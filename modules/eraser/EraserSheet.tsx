import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { ERASER_SIZES } from '@/constants/ink';
import { clearPage } from '@/engine/tools/EraserTool';
import { useEditor } from '@/modules/notebook';

import { EraserMode } from './EraserQuickRow';
import { eraserChanged, selectEraser } from './eraserSlice';

const SWITCHES = ['highlighterOnly', 'returnsToLastTool', 'scribbleErases'] as const;

export function EraserSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { document, stage } = useEditor();
  const settings = useSelector(selectEraser);
  const clear = (): void => {
    const page = stage.camera.currentSlot?.page;
    if (page) void clearPage(document, page.id);
    onClose();
  };
  return (
    <Sheet title={t('eraser.title')} onClose={onClose}>
      <EraserMode />
      <SliderField
        label={t('eraser.size')}
        value={settings.size}
        min={ERASER_SIZES.min}
        max={ERASER_SIZES.max}
        step={2}
        display={t('common.points', { value: settings.size })}
        onChange={(size) => dispatch(eraserChanged({ size }))}
      />
      {SWITCHES.map((name) => (
        <SwitchRow
          key={name}
          label={t(`eraser.${name}`)}
          value={settings[name]}
          onChange={(value) => dispatch(eraserChanged({ [name]: value }))}
        />
      ))}
      <Button variant="danger" label={t('eraser.clearPage')} onPress={clear} />
    </Sheet>
  );
}
