import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { ProgressMeter } from '@/components/ProgressMeter';
import { useOnline } from '@/hooks/useOnline';
import { useWatched } from '@/hooks/useWatched';
import { serverAddress } from '@/services/account/account';
import { describeFailure } from '@/services/api/describeFailure';

interface Props<Item> {
  /** Called again whenever its identity changes. The last answer shows until the next one comes. */
  readonly load: (signal: AbortSignal) => Promise<Item[]>;
  readonly offlineTitle: string;
  readonly children: (items: Item[]) => ReactNode;
}

/** A list from the server, or why there is none. */
export function Listing<Item>({ offlineTitle, ...props }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const address = useWatched(serverAddress);
  const [attempt, setAttempt] = useState(0);
  if (!useOnline())
    return <BlankSlate glyph="wifi-off" title={offlineTitle} hint={t('catalogue.offlineHint')} />;
  return <Attempt key={`${attempt} ${address}`} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

function Attempt<Item>({
  load,
  children,
  onRetry,
}: Omit<Props<Item>, 'offlineTitle'> & { readonly onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<{ items: Item[] } | { error: unknown }>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      (items) => signal.aborted || setAnswer({ items }),
      (error: unknown) => signal.aborted || setAnswer({ error }),
    );
    return () => controller.abort();
  }, [load]);

  if (!answer) return <ProgressMeter label={t('catalogue.loading')} />;
  if ('items' in answer) return children(answer.items);
  return (
    <BlankSlate glyph="cloud-off" title={t('catalogue.failed')} hint={describeFailure(answer.error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </BlankSlate>
  );
}
