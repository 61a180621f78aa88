import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { notify } from '@/components/notices';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';
import { useWatched } from '@/hooks/useWatched';
import { serverAddress } from '@/services/account/account';
import { signOut } from '@/services/account/signIn';
import { describeFailure } from '@/services/api/describeFailure';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ServerSheet } from './ServerSheet';
import { SignInButtons } from './SignInButtons';
import { useAccount } from './useAccount';

export function AccountPanel(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const address = useWatched(serverAddress);
  const [sheet, setSheet] = useState<'server' | 'delete'>();
  const [leaving, setLeaving] = useState(false);
  const close = (): void => setSheet(undefined);
  const leave = (): void => {
    setLeaving(true);
    void signOut()
      .then(
        () => notify({ message: t('account.signedOut') }),
        (error) => notify({ isError: true, message: describeFailure(error) }),
      )
      .finally(() => setLeaving(false));
  };
  return (
    <Panel title={t('account.title')}>
      {account ? (
        <>
          <Typography>{t('account.signedInAs', { email: account.email })}</Typography>
          <Typography variant="detail" tone="muted">
            {address}
          </Typography>
          <Button glyph="log-out" label={t('account.signOut')} busy={leaving} onPress={leave} />
          <ListRow danger glyph="user-x" label={t('account.delete')} onPress={() => setSheet('delete')} />
        </>
      ) : (
        <>
          <Typography tone="muted">{t('account.pitch')}</Typography>
          <SignInButtons />
          <ListRow
            glyph="server"
            label={t('account.server')}
            detail={address || t('account.serverUnset')}
            onPress={() => setSheet('server')}
          />
        </>
      )}
      {sheet === 'server' && <ServerSheet onClose={close} onSaved={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Panel>
  );
}
