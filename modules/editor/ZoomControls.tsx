import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Labeled } from '@/components/Labeled';
import { Row } from '@/components/Row';
import { ZOOM_STEP } from '@/constants/limits';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

export function ZoomControls(): ReactElement {
  const { t } = useTranslation();
  const { camera } = useEditor().stage;
  const { zoom } = useWatched(camera.pose);
  return (
    <Labeled label={t('editor.zoom')} value={t('common.percent', { value: zoom })}>
      <Row>
        <IconButton
          glyph="zoom-out"
          variant="outlined"
          label={t('editor.zoomOut')}
          onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          glyph="zoom-in"
          variant="outlined"
          label={t('editor.zoomIn')}
          onPress={() => camera.zoomBy(ZOOM_STEP)}
        />
        <Button glyph="maximize" label={t('editor.fitWidth')} onPress={() => camera.fitWidth()} />
      </Row>
    </Labeled>
  );
}
