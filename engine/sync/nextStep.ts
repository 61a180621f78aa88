import type { RemoteNotebook } from '../api/sync';
import type { LocalEntry, SyncRecord } from './ports';
import { hasGoneBack } from './versions';

export type Step = 'none' | 'upload' | 'download' | 'conflict' | 'purge' | 'remove' | 'forget';

/** The record after a lost reply, if the server's version is one of this device's own uploads. */
export function recognised(record?: SyncRecord, remote?: RemoteNotebook): SyncRecord | undefined {
  const revision = remote?.writeId ? record?.unanswered?.[remote.writeId] : undefined;
  if (!record || !remote || revision === undefined) return undefined;
  return { accountId: record.accountId, version: remote.version, revision };
}

export const hasUnsyncedEdits = ({ notebook, record }: LocalEntry): boolean =>
  !!notebook && notebook.revision !== record?.revision;

/** Only versions and revisions decide, never clocks. A notebook that is merely missing is not a deletion. */
export function nextStep(entry: LocalEntry, remote?: RemoteNotebook): Step {
  const { notebook, record, purged } = entry;
  const seen = remote?.version === record?.version;
  if (!notebook) {
    if (!remote || remote.purged) return record ? 'forget' : 'none';
    if (seen && purged) return 'purge';
    // One that outstayed this device's bin is not fetched again.
    return seen && remote.binned ? 'none' : 'download';
  }
  if (!remote) return 'upload';
  const isAhead = hasUnsyncedEdits(entry) || hasGoneBack(remote.version, record?.version);
  if (!isAhead) return seen ? 'none' : remote.purged ? 'remove' : 'download';
  return seen || remote.purged ? 'upload' : 'conflict';
}
