import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { codeIn } from '@/engine/session/invite';
import { useAppNavigation, type Routes } from '@/hooks/useAppNavigation';

import { joinSession } from './enterSession';
import { describeSessionFailure } from './reportFailure';
import { SessionGate } from './SessionGate';

export function JoinButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tile"
      glyph="users"
      label={t('session.join')}
      onPress={() => navigation.navigate('Join')}
    />
  );
}

export function JoinScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Join'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(route.params?.code ?? '');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const join = (): void => {
    const code = codeIn(text);
    setError(code ? undefined : t('session.codeRule'));
    if (!code || busy) return;
    setBusy(true);
    joinSession(code).then(
      ({ notebookId }) => navigation.isFocused() && navigation.replace('Editor', { notebookId }),
      (failure: unknown) => {
        setError(describeSessionFailure(failure));
        setBusy(false);
      },
    );
  };
  return (
    <Screen overline={t('session.title')} title={t('session.join')} onBack={navigation.goBack}>
      <SessionGate>
        <Typography tone="muted">{t('session.joinHint')}</Typography>
        <TextField
          label={t('session.code')}
          value={text}
          error={error}
          autoFocus={!route.params?.code}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={setText}
          onSubmitEditing={join}
        />
        <Button variant="primary" label={t('session.joinSession')} busy={busy} onPress={join} />
      </SessionGate>
    </Screen>
  );
}
