import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { messageOf } from '@/components/notices';
import { Screen } from '@/components/Screen';
import { hasUnsavedWork, saveAll } from '@/modules/notebook';
import { restoreAccount } from '@/services/account/account';
import { host } from '@/services/platform/host';
import { query } from '@/services/storage/database';
import { readFonts } from '@/services/storage/fonts';
import { sweepStorage } from '@/services/storage/sweep';

type Status = 'opening' | 'open' | { readonly takeOver: () => void } | { readonly failure: string };

/** Once a run: Android can rebuild the screens while an import, a sync or the clipboard lives on. */
let sweeping: Promise<void> | undefined;

async function openStorage(onBusy: (takeOver: () => void) => void): Promise<void> {
  await host.claimStorage(onBusy, saveAll);
  await query(async () => {});
  // Tidying can wait for the next start, and a full disk must not keep the user from their notebooks.
  await (sweeping ??= sweepStorage().catch(() => {}));
  await readFonts();
  await restoreAccount();
  host.guardExit(hasUnsavedWork);
}

/** Shows its children once this window has the database, and saves whenever the app leaves the screen. */
export function StorageGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Status>('opening');
  useEffect(() => {
    openStorage((takeOver) => setStatus({ takeOver })).then(
      () => setStatus('open'),
      (error: unknown) => setStatus({ failure: messageOf(error) }),
    );
    const subscription = AppState.addEventListener('change', () => void saveAll());
    return () => subscription.remove();
  }, []);

  if (typeof status === 'string') return status === 'open' && children;
  return (
    <Screen overline={t('library.overline')} title={t('library.title')}>
      {'failure' in status ? (
        <BlankSlate glyph="alert-circle" title={t('library.unreadable')} hint={status.failure} />
      ) : (
        <BlankSlate glyph="copy" title={t('notebook.otherTab')} hint={t('notebook.otherTabHint')}>
          <Button variant="primary" label={t('notebook.useHere')} onPress={status.takeOver} />
        </BlankSlate>
      )}
    </Screen>
  );
}
