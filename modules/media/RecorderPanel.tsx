import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Typography } from '@/components/Typography';
import { PLACEHOLDER_TONES } from '@/constants/media';
import { RADIUS } from '@/constants/theme';
import { clockTime } from '@/engine/media/clock';
import { Capture } from '@/services/recording/Capture';
import type { CaptureProps, ClipKind } from '@/services/recording/types';

import type { Recorder } from './useRecorder';

/** Of the window's height. */
const VIEWFINDER_SHARE = 0.4;

interface Props {
  readonly kind: ClipKind;
  readonly recorder: Recorder;
}

export function RecorderPanel({ kind, recorder }: Props): ReactElement {
  const { t } = useTranslation();
  const { state, elapsedMs, onReady, onError, record } = recorder;
  const [facing, setFacing] = useState<CaptureProps['facing']>('back');
  const height = useWindowDimensions().height * VIEWFINDER_SHARE;
  const capture = <Capture kind={kind} facing={facing} onReady={onReady} onError={onError} />;
  return (
    <>
      {kind === 'video' ? <View style={[styles.viewfinder, { height }]}>{capture}</View> : capture}
      <Typography
        role="timer"
        variant="display"
        tone={state.step === 'recording' ? 'danger' : 'muted'}
        style={styles.timer}
      >
        {clockTime(elapsedMs - (elapsedMs % 1000))}
      </Typography>
      {state.step === 'ready' ? (
        <>
          <Button
            variant="primary"
            glyph="video"
            label={t('media.start')}
            onPress={() => record(state.start)}
          />
          <Button
            glyph="refresh-cw"
            label={t('media.switchCamera')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </>
      ) : (
        <Button
          variant="primary"
          glyph="square"
          label={t(state.step === 'opening' ? 'media.start' : 'media.stop')}
          busy={state.step !== 'recording'}
          onPress={state.step === 'recording' ? state.recording.stop : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: PLACEHOLDER_TONES.video },
  timer: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
