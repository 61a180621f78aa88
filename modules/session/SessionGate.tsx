import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOnline } from '@/hooks/useOnline';
import { useWatched } from '@/hooks/useWatched';
import { SignInButtons, useAccount } from '@/modules/account';

import { currentSession } from './LiveSession';

/** Shows its children when a session can be entered, and otherwise what stands in the way. */
export function SessionGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const user = useAccount();
  const session = useWatched(currentSession);
  if (session) {
    const { notebookId } = session.membership;
    return (
      <BlankSlate glyph="users" title={t('session.busy')} hint={t('session.busyHint')}>
        <Button label={t('session.goTo')} onPress={() => navigation.replace('Editor', { notebookId })} />
      </BlankSlate>
    );
  }
  if (!isOnline)
    return <BlankSlate glyph="wifi-off" title={t('session.offline')} hint={t('session.offlineHint')} />;
  if (user) return children;
  return (
    <BlankSlate glyph="user" title={t('session.signIn')} hint={t('session.signInHint')}>
      <SignInButtons />
    </BlankSlate>
  );
}
