import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { ZOOM_STEP } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import type { ZoomWindow } from '@/engine/view/ZoomWindow';
import { useHandedRow } from '@/modules/comfort';

import { isWindowOn } from './windowState';

/** The buttons that move the strip lie on the side of the writing hand. */
export function StripControls({ zoomWindow }: { readonly zoomWindow: ZoomWindow }): ReactElement {
  const { t } = useTranslation();
  const handed = useHandedRow();
  return (
    <View role="toolbar" aria-label={t('zoomWindow.controls')} style={[styles.bar, handed]}>
      <IconButton glyph="x" label={t('zoomWindow.close')} onPress={() => isWindowOn.set(false)} />
      <Row gap={0}>
        <IconButton
          glyph="zoom-out"
          label={t('zoomWindow.smaller')}
          onPress={() => zoomWindow.magnify(1 / ZOOM_STEP)}
        />
        <IconButton
          glyph="zoom-in"
          label={t('zoomWindow.larger')}
          onPress={() => zoomWindow.magnify(ZOOM_STEP)}
        />
        <IconButton
          glyph="crosshair"
          label={t('zoomWindow.bring')}
          onPress={() => zoomWindow.bringIntoView()}
        />
      </Row>
      <Row gap={0}>
        <IconButton glyph="arrow-left" label={t('zoomWindow.left')} onPress={() => zoomWindow.step(-1)} />
        <IconButton glyph="arrow-right" label={t('zoomWindow.right')} onPress={() => zoomWindow.step(1)} />
        <IconButton
          glyph="corner-down-left"
          label={t('zoomWindow.nextLine')}
          onPress={() => zoomWindow.nextLine()}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between', paddingHorizontal: SPACE.xs } });
