import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { SESSION_SEATS } from '@/constants/serverLimits';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { startSession } from './enterSession';
import { Invite } from './Invite';
import type { LiveSession } from './LiveSession';
import { reportFailure } from './reportFailure';
import { RestoreButton } from './RestoreButton';
import { SessionGate } from './SessionGate';
import { sessionHosted } from './sessionSlice';
import { useEditorSession } from './useEditorSession';

function StartForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { document } = useEditor();
  const [busy, setBusy] = useState(false);
  const start = (): void => {
    setBusy(true);
    startSession(document.notebook.get().id)
      .then(({ notebookId, sessionId }) => dispatch(sessionHosted({ notebookId, sessionId })))
      .catch(reportFailure('notStarted'))
      .finally(() => setBusy(false));
  };
  return (
    <>
      <Typography>{t('session.wholeNotebook', { seats: SESSION_SEATS })}</Typography>
      <Typography tone="muted">{t('session.snapshotHint')}</Typography>
      <Button variant="primary" label={t('session.start')} busy={busy} onPress={start} />
      <RestoreButton />
    </>
  );
}

function Participants({ session }: { readonly session: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const participants = useWatched(session.participants);
  return (
    <>
      <Typography variant="strong" role="heading" aria-level={2}>
        {t('session.participants', { number: participants.length, seats: SESSION_SEATS })}
      </Typography>
      {participants.map(({ userId, name, isHost, online }) => (
        <Row key={userId} testID="participant">
          <Icon glyph={online ? 'user' : 'wifi-off'} tone={online ? 'good' : 'muted'} />
          <Typography numberOfLines={1} style={styles.name}>
            {userId === session.membership.userId ? t('session.ownName', { name }) : name}
          </Typography>
          <Typography variant="detail" tone="muted">
            {t(!online ? 'session.away' : isHost ? 'session.host' : 'session.guest')}
          </Typography>
        </Row>
      ))}
    </>
  );
}

function Running({ session, onClose }: Closable & { readonly session: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { code, isHost } = session.membership;
  const label = t(isHost ? 'session.end' : 'session.leave');
  const leave = (): void => {
    onClose();
    void session.leave();
  };
  return (
    <>
      <Invite code={code} />
      <Participants session={session} />
      <RestoreButton />
      <Button variant="danger" label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={label}
          message={t(isHost ? 'session.endWarning' : 'session.leaveWarning')}
          confirmLabel={label}
          onConfirm={leave}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function SessionSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const session = useEditorSession();
  return (
    <Sheet title={t('session.title')} onClose={onClose}>
      {session ? (
        <Running session={session} onClose={onClose} />
      ) : (
        <SessionGate>
          <StartForm />
        </SessionGate>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
