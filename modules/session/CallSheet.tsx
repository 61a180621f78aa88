import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import type { Id } from '@/engine/model/ids';
import { calls, type CallKind } from '@/services/calls';

export function CallSheet({ sessionId, onClose }: Closable & { readonly sessionId: Id }): ReactElement {
  const { t } = useTranslation();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const call = async (kind: CallKind): Promise<void> => {
    if ((await calls.join(sessionId, kind)) === 'joined') onClose();
    else setIsUnavailable(true);
  };
  return (
    <Sheet title={t('session.call')} onClose={onClose}>
      {isUnavailable && <Typography role="alert">{t('session.callUnavailable')}</Typography>}
      <Button glyph="phone" label={t('session.audioCall')} onPress={() => void call('audio')} />
      <Button glyph="video" label={t('session.videoCall')} onPress={() => void call('video')} />
    </Sheet>
  );
}
