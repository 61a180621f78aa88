import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useWatched } from '@/hooks/useWatched';
import { serverAddress } from '@/services/account/account';

import { ServerSheet } from './ServerSheet';
import { SignInSheet, type SignInRoute } from './SignInSheet';

/** For wherever an account is needed and nobody is signed in. */
export function SignInButtons(): ReactElement {
  const { t } = useTranslation();
  const address = useWatched(serverAddress);
  const [route, setRoute] = useState<SignInRoute>();
  const close = (): void => setRoute(undefined);
  return (
    <>
      <Button variant="primary" label={t('account.signIn')} onPress={() => setRoute('login')} />
      <Button label={t('account.register')} onPress={() => setRoute('register')} />
      {route && (address ? <SignInSheet route={route} onClose={close} /> : <ServerSheet onClose={close} />)}
    </>
  );
}
