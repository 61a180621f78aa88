import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { AddFilesButton } from '@/modules/files';
import { useEditor } from '@/modules/notebook';
import { pickFiles } from '@/services/files/pickFiles';
import type { IncomingFile } from '@/services/files/types';
import { pickFromPhotos } from '@/services/images/pickFromPhotos';
import type { ClipKind } from '@/services/recording/types';

import { AccessDenied } from './AccessDenied';
import { placeClipFile } from './placeClip';
import { RecorderPanel } from './RecorderPanel';
import { closePlayer } from './playing';
import { useRecorder } from './useRecorder';

const GLYPHS = { audio: 'mic', video: 'video' } as const;

/** Records a clip or adds one from a file. Closing it during a recording stops that and keeps it. */
export function ClipSheet({ kind, onClose }: Closable & { readonly kind: ClipKind }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const recorder = useRecorder(kind, onClose);
  const { state } = recorder;
  const adding = { add: (file: IncomingFile) => placeClipFile(editor, file), onAdded: onClose };
  const open = (): void => {
    closePlayer();
    recorder.open();
  };

  const content = (): ReactElement => {
    switch (state.step) {
      case 'idle':
        return (
          <>
            <Button variant="primary" glyph={GLYPHS[kind]} label={t(`media.${kind}.record`)} onPress={open} />
            {kind === 'video' && (
              <AddFilesButton
                {...adding}
                glyph="image"
                label={t('media.fromPhotos')}
                pick={() => pickFromPhotos('videos')}
              />
            )}
            <AddFilesButton
              {...adding}
              glyph="folder"
              label={t(`media.${kind}.fromFiles`)}
              pick={() => pickFiles({ type: `${kind}/*`, multiple: true })}
            />
          </>
        );
      case 'denied':
        return (
          <>
            <AccessDenied purpose={kind} />
            <Button label={t('common.retry')} onPress={open} />
          </>
        );
      case 'unsaved':
        return (
          <>
            <Typography role="alert" tone="danger">
              {t('media.saveFailed', { cause: state.cause })}
            </Typography>
            <Button
              variant="primary"
              label={t('common.retry')}
              onPress={() => void recorder.save(state.take)}
            />
          </>
        );
      default:
        return <RecorderPanel kind={kind} recorder={recorder} />;
    }
  };
  return (
    <Sheet
      title={t(`media.${kind}.tool`)}
      onClose={state.step === 'recording' ? state.recording.stop : onClose}
    >
      {content()}
    </Sheet>
  );
}
