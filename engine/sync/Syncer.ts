import pLimit from 'p-limit';

import { failureCodeOf } from '../api/ApiFailure';
import type { RemoteNotebook } from '../api/sync';
import { Watched } from '../events';
import { newId, type Id } from '../model/ids';
import { hasUnsyncedEdits, nextStep, recognised, type Step } from './nextStep';
import type { LocalEntry, Progress, SyncPorts } from './ports';
import type { FileStatus, SyncState } from './status';

export type Side = 'device' | 'cloud';

/** How often a pass starts over because another device wrote in the middle of it. */
const ROUNDS = 3;

/** Brings one account's notebooks into step with the server, one at a time. */
export class Syncer<Copy> {
  readonly files = new Watched<readonly FileStatus[]>([]);
  private readonly inTurn = pLimit(1);
  private remotes?: Map<Id, RemoteNotebook>;
  private running?: Id;

  constructor(
    private readonly accountId: Id,
    private readonly ports: SyncPorts<Copy>,
  ) {}

  /** Updates `files` with no network, and gives the account's own entries. */
  async survey(): Promise<LocalEntry[]> {
    const entries = new Map((await this.ports.listLocal()).map((entry) => [entry.id, entry]));
    for (const id of this.remotes?.keys() ?? []) {
      const entry = entries.get(id);
      if (!entry || (!entry.notebook && !this.owns(entry))) entries.set(id, { id });
    }
    const all = [...entries.values()];
    this.files.set(all.flatMap((entry) => this.statusOf(entry) ?? []));
    return all.filter((entry) => this.owns(entry));
  }

  /** One pass over every notebook. Rejects with the first failure, after trying the others. */
  sync(): Promise<void> {
    return this.inTurn(async () => {
      for (let round = 1; ; round++) {
        const failures = await this.pass();
        if (!failures.length) return;
        if (round === ROUNDS || failures.some((error) => failureCodeOf(error) !== 'conflict'))
          throw failures[0];
      }
    });
  }

  /** Settles the conflict that the user was shown, and keeps the losing side as a copy. Sync again afterwards. */
  resolve(rival: RemoteNotebook, winner: Side): Promise<void> {
    const { id, version } = rival;
    return this.inTurn(async () => {
      const copy = await this.ports.download(rival, () => {});
      const entry = (await this.survey()).find((each) => each.id === id);
      if (!entry || nextStep(entry, rival) !== 'conflict') return;
      await this.ports.keepConflictCopy(id, winner === 'device' ? copy : undefined);
      if (winner === 'cloud') await this.ports.replace(rival, copy, entry.notebook?.revision);
      else await this.ports.writeRecord(id, { accountId: this.accountId, version });
      await this.survey();
    });
  }

  private owns({ record }: LocalEntry): boolean {
    return !record || record.accountId === this.accountId;
  }

  private stateOf(entry: LocalEntry): SyncState {
    if (!this.owns(entry)) return 'local';
    if (entry.id === this.running) return 'syncing';
    if (!this.remotes) return hasUnsyncedEdits(entry) || entry.purged ? 'pending' : 'synced';
    const remote = this.remotes.get(entry.id);
    const step = nextStep({ ...entry, record: recognised(entry.record, remote) ?? entry.record }, remote);
    return step === 'none' || step === 'forget' ? 'synced' : step === 'conflict' ? step : 'pending';
  }

  private statusOf(entry: LocalEntry): FileStatus | undefined {
    const { id, notebook } = entry;
    const remote = this.remotes?.get(id);
    const state = this.stateOf(entry);
    const title = notebook?.title ?? remote?.title;
    const isGone = !notebook || !!notebook.deletedAt;
    if (title === undefined || (isGone && state === 'synced') || (!notebook && state === 'local'))
      return undefined;
    return {
      id,
      title,
      state,
      editedAt: notebook?.updatedAt,
      rival: state === 'conflict' ? remote : undefined,
    };
  }

  private async pass(): Promise<unknown[]> {
    const remotes = new Map((await this.ports.listRemote()).map((remote) => [remote.id, remote]));
    this.remotes = remotes;
    const failures: unknown[] = [];
    for (const listed of await this.survey()) {
      const remote = remotes.get(listed.id);
      const record = recognised(listed.record, remote);
      if (record) await this.ports.writeRecord(listed.id, record);
      const entry = { ...listed, record: record ?? listed.record };
      const step = nextStep(entry, remote);
      if (step === 'none' || step === 'conflict') continue;
      try {
        const written = await this.take(step, entry, remote);
        if (written) remotes.set(entry.id, written);
      } catch (error) {
        failures.push(error);
      }
      this.running = undefined;
      await this.survey();
      if (['unreachable', 'unauthorized'].includes(failureCodeOf(failures.at(-1)) ?? '')) break;
    }
    return failures;
  }

  /** Gives the server's new record, if it wrote one. */
  private async take(step: Step, entry: LocalEntry, remote?: RemoteNotebook): Promise<RemoteNotebook | void> {
    const { ports, accountId } = this;
    const { id, notebook, record } = entry;
    const progress: Progress = (share) =>
      this.files.set(
        this.files
          .get()
          .map((file) => (file.id === id ? { ...file, state: 'syncing', progress: share } : file)),
      );
    this.running = id;
    if (step === 'upload' && notebook) {
      const writeId = newId();
      // The revision was read before the file is built, so an edit made meanwhile stays unsynced.
      const { revision } = notebook;
      await ports.writeRecord(id, {
        ...record,
        accountId,
        unanswered: { ...record?.unanswered, [writeId]: revision },
      });
      const written = await ports.upload(id, remote?.version, writeId, progress);
      await ports.writeRecord(id, { accountId, version: written.version, revision });
      return written;
    }
    if (step === 'download' && remote) {
      if (!ports.isOpen(id))
        await ports.replace(remote, await ports.download(remote, progress), notebook?.revision);
    } else if (step === 'purge' && remote) return ports.purge(remote);
    else if (step === 'remove') await ports.remove(id, notebook?.revision);
    else await ports.writeRecord(id);
  }
}
