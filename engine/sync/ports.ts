import type { RemoteNotebook } from '../api/sync';
import type { Id } from '../model/ids';

/** What a device remembers about one notebook and the server. */
export interface SyncRecord {
  readonly accountId: Id;
  /** The server's version that this copy descends from. */
  readonly version?: string;
  /** The local revision that equals that version. */
  readonly revision?: number;
  /** Uploads with no reply yet: the revision of each, by its write id. */
  readonly unanswered?: Readonly<Record<Id, number>>;
}

export interface LocalNotebook {
  readonly title: string;
  readonly revision: number;
  readonly updatedAt: number;
  readonly deletedAt?: number;
}

export interface LocalEntry {
  readonly id: Id;
  readonly notebook?: LocalNotebook;
  readonly record?: SyncRecord;
  /** The user confirmed deleting it for good. */
  readonly purged?: boolean;
}

export type Progress = (share: number) => void;

/** The device and the server as sync sees them. `Copy` is a downloaded notebook. */
export interface SyncPorts<Copy> {
  listLocal(): Promise<LocalEntry[]>;
  isOpen(id: Id): boolean;
  /** Without a record, forgets the notebook's. */
  writeRecord(id: Id, record?: SyncRecord): Promise<void>;
  /** Stores the copy and its record at once. Does nothing if the notebook is open or no longer at `revision`. */
  replace(remote: RemoteNotebook, copy: Copy, revision: number | undefined): Promise<boolean>;
  /** Removes the notebook and its record, on the same terms. */
  remove(id: Id, revision: number | undefined): Promise<boolean>;
  /** Stores a conflict copy of `copy`, or without one of the local notebook. */
  keepConflictCopy(id: Id, copy?: Copy): Promise<void>;

  listRemote(): Promise<RemoteNotebook[]>;
  upload(id: Id, version: string | undefined, writeId: Id, progress: Progress): Promise<RemoteNotebook>;
  /** Fails with `conflict` if the server has moved on from this version. */
  download(remote: RemoteNotebook, progress: Progress): Promise<Copy>;
  purge(remote: RemoteNotebook): Promise<RemoteNotebook>;
}
