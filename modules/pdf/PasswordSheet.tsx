import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { faultOf } from '@/services/pdf/askHost';

import { pdfFailure } from './pdfFailure';

interface Props extends Closable {
  /** Rejects if the password does not open the file. */
  readonly onSubmit: (password: string) => Promise<void>;
}

export function PasswordSheet({ onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const submit = (): void => {
    if (busy) return;
    setBusy(true);
    onSubmit(password).catch((failure: unknown) => {
      setBusy(false);
      setError(faultOf(failure) === 'password' ? t('pdf.wrongPassword') : pdfFailure(failure));
    });
  };
  return (
    <Sheet title={t('pdf.protected')} onClose={onClose}>
      <Typography variant="detail" tone="muted">
        {t('pdf.passwordHint')}
      </Typography>
      <TextField
        label={t('pdf.password')}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={password}
        error={error}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button variant="primary" glyph="unlock" label={t('pdf.unlock')} busy={busy} onPress={submit} />
    </Sheet>
  );
}
