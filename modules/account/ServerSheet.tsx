import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { parseServerAddress } from '@/engine/api/serverAddress';
import { serverAddress, setServerAddress } from '@/services/account/account';
import { describeFailure } from '@/services/api/describeFailure';

export function ServerSheet({
  onClose,
  onSaved,
}: Closable & { readonly onSaved?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(serverAddress.get);
  const [error, setError] = useState<string>();
  const address = parseServerAddress(typed);
  const save = (): void => {
    if (address) setServerAddress(address).then(onSaved, (failure) => setError(describeFailure(failure)));
    else setError(t('account.serverRule'));
  };
  return (
    <Sheet title={t('account.server')} onClose={onClose}>
      <Typography tone="muted">{t('account.serverHint')}</Typography>
      <TextField
        label={t('account.server')}
        value={typed}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={300}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      {address?.startsWith('http:') && (
        <Typography variant="detail" tone="caution">
          {t('account.serverUnencrypted')}
        </Typography>
      )}
      <Button variant="primary" label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
