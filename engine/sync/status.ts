import type { RemoteNotebook } from '../api/sync';
import type { Id } from '../model/ids';

export type SyncState = 'local' | 'pending' | 'syncing' | 'synced' | 'conflict' | 'error';

export interface FileStatus {
  readonly id: Id;
  readonly title: string;
  readonly editedAt?: number;
  /** `local` is another account's notebook. */
  readonly state: SyncState;
  readonly progress?: number;
  /** The other side of a conflict. */
  readonly rival?: RemoteNotebook;
}

const BY_URGENCY = ['syncing', 'conflict', 'error', 'pending'] as const;

export const overallState = (files: readonly FileStatus[]): SyncState =>
  BY_URGENCY.find((state) => files.some((file) => file.state === state)) ?? 'synced';

/** The share of the account's notebooks that are in step, counting the one under way by its progress. */
export function overallProgress(files: readonly FileStatus[]): number {
  const own = files.filter(({ state }) => state !== 'local');
  const done = own.reduce((sum, { state, progress = 0 }) => sum + (state === 'synced' ? 1 : progress), 0);
  return own.length ? done / own.length : 1;
}
