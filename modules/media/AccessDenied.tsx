import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { Typography } from '@/components/Typography';
import { mediaDevice } from '@/services/recording/mediaDevice';
import type { ClipKind } from '@/services/recording/types';

/** Says why the microphone or camera is needed, and leads to where it can be allowed. */
export function AccessDenied({ purpose }: { readonly purpose: ClipKind | 'dictation' }): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = mediaDevice;
  return (
    <BlankSlate
      glyph={purpose === 'video' ? 'video-off' : 'mic-off'}
      title={t(`media.denied.${purpose}.title`)}
      hint={t(`media.denied.${purpose}.why`)}
    >
      {openSettings ? (
        <Button
          variant="primary"
          label={t('media.denied.openSettings')}
          onPress={() => void openSettings()}
        />
      ) : (
        <Typography variant="detail" style={{ textAlign: 'center' }}>
          {t('media.denied.inBrowser')}
        </Typography>
      )}
    </BlankSlate>
  );
}
