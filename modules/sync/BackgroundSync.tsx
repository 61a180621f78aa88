import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { notify } from '@/components/notices';
import { useSignal, useWatched } from '@/hooks/useWatched';
import { useAccount } from '@/modules/account';
import { signInExpired } from '@/services/account/tokens';

import { ConflictSheet } from './ConflictSheet';
import { editorIsOpen } from './penState';
import { startSync } from './startSync';
import { selectSync } from './syncSlice';

/** Runs sync while someone is signed in, and asks once about each conflict, outside the Editor. */
export function BackgroundSync(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const accountId = useAccount()?.id;
  const { files } = useSelector(selectSync);
  const isEditing = useWatched(editorIsOpen);
  const [putOff, setPutOff] = useState<readonly string[]>([]);
  useEffect(() => (accountId ? startSync(accountId, dispatch) : undefined), [accountId, dispatch]);
  useSignal(signInExpired, () => notify({ isError: true, message: t('account.expired') }));

  const file = files?.find(({ rival }) => rival && !putOff.includes(rival.version));
  const rival = file?.rival;
  if (!file || !rival || isEditing) return null;
  return (
    <ConflictSheet
      key={rival.version}
      file={file}
      rival={rival}
      onClose={() => setPutOff([...putOff, rival.version])}
    />
  );
}
