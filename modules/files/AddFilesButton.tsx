import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { Glyph } from '@/components/Icon';
import type { IncomingFile } from '@/services/files/types';

import { reportAddFailure } from './reportAddFailure';

interface Props<Added> {
  readonly label: string;
  readonly glyph: Glyph;
  readonly pick: () => Promise<IncomingFile[]>;
  readonly add: (file: IncomingFile) => Promise<Added>;
  /** Called if at least one file was added. */
  readonly onAdded?: (added: Added[]) => void;
}

/** Picks images or clips and adds them one by one. One that fails is reported, and does not stop the rest. */
export function AddFilesButton<Added>({ pick, add, onAdded, ...button }: Props<Added>): ReactElement {
  const [busy, setBusy] = useState(false);
  const run = async (): Promise<void> => {
    const files = await pick();
    setBusy(true);
    const added: Added[] = [];
    for (const file of files) await add(file).then((item) => added.push(item), reportAddFailure);
    setBusy(false);
    if (added.length) onAdded?.(added);
  };
  return <Button {...button} busy={busy} onPress={() => void run().catch(reportAddFailure)} />;
}
