import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { messageOf, notify } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { AccessDenied } from '@/modules/media';
import { useEditor } from '@/modules/notebook';
import { placeText, selectDefaultLook } from '@/modules/text';

import { useDictation } from './useDictation';

export function DictationSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const look = useSelector(selectDefaultLook);
  const { transcript, status, stop, resume } = useDictation();
  const [busy, setBusy] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const isListening = status === 'listening';

  const insert = (): void => {
    stop();
    setBusy(true);
    placeText(editor, transcript, 'dictated', look).then(onClose, (error: unknown) => {
      setBusy(false);
      notify({ isError: true, message: t('dictation.insertFailed', { cause: messageOf(error) }) });
    });
  };
  const leave = (): void => {
    stop();
    setIsLeaving(true);
  };
  if (isLeaving) {
    return (
      <ConfirmSheet
        title={t('dictation.discardTitle')}
        message={t('dictation.discardMessage')}
        confirmLabel={t('dictation.discard')}
        onConfirm={onClose}
        onClose={() => setIsLeaving(false)}
      />
    );
  }
  return (
    <Sheet title={t('dictation.tool')} onClose={transcript ? leave : onClose}>
      {status === 'denied' && <AccessDenied purpose="dictation" />}
      {status === 'unavailable' && <Typography role="alert">{t('dictation.unavailable')}</Typography>}
      {(!!transcript || isListening || status === 'finished') && (
        <View style={styles.transcript}>
          <Typography aria-live="polite" tone={transcript ? 'ink' : 'muted'}>
            {transcript || t(isListening ? 'dictation.listening' : 'dictation.nothingHeard')}
          </Typography>
        </View>
      )}
      {isListening ? (
        <Button glyph="square" label={t('dictation.stop')} onPress={stop} />
      ) : (
        <Button glyph="mic" label={t(transcript ? 'dictation.resume' : 'common.retry')} onPress={resume} />
      )}
      {!!transcript && (
        <Button variant="primary" label={t('dictation.insert')} busy={busy} onPress={insert} />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  transcript: {
    minHeight: 3 * SIZE.target,
    padding: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
}));
