import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { notify } from '@/components/notices';
import { failureCodeOf } from '@/engine/api/ApiFailure';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { reportFailure } from './reportFailure';
import { selectHostedSessions } from './sessionSlice';
import { restoreSnapshot } from './snapshot';

/** Shown for a notebook that a session was started from. */
export function RestoreButton(): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useWatched(useEditor().document.notebook);
  const sessionId = useSelector(selectHostedSessions)[id];
  const [busy, setBusy] = useState(false);
  if (!sessionId) return null;
  const restore = (): void => {
    setBusy(true);
    restoreSnapshot(sessionId)
      .then(() => notify({ message: t('session.restored') }))
      .catch((error: unknown) =>
        failureCodeOf(error) === 'not_found'
          ? notify({ isError: true, message: t('session.snapshotGone') })
          : reportFailure('notRestored')(error),
      )
      .finally(() => setBusy(false));
  };
  return <Button glyph="rotate-ccw" label={t('session.restore')} busy={busy} onPress={restore} />;
}
