import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { notify } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { deleteAccount } from '@/services/account/signIn';
import { describeFailure } from '@/services/api/describeFailure';

export function DeleteAccountSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const submit = (): void => {
    if (!password) return setError(t('account.passwordMissing'));
    setBusy(true);
    deleteAccount(password).then(
      () => {
        onClose();
        notify({ message: t('account.deleted') });
      },
      (failure) => {
        setBusy(false);
        setError(describeFailure(failure));
      },
    );
  };
  return (
    <Sheet title={t('account.delete')} onClose={onClose}>
      <Typography tone="muted">{t('account.deleteWarning')}</Typography>
      <TextField
        label={t('account.password')}
        value={password}
        error={error}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        onChangeText={setPassword}
      />
      <Button variant="danger" label={t('account.deleteConfirm')} busy={busy} onPress={submit} />
    </Sheet>
  );
}
