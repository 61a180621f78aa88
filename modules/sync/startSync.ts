import type { Dispatch } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import type { RemoteNotebook } from '@/engine/api/sync';
import { Watched } from '@/engine/events';
import type { Id } from '@/engine/model/ids';
import { Syncer, type Side } from '@/engine/sync/Syncer';
import { SyncSchedule } from '@/engine/sync/SyncSchedule';
import { describeFailure } from '@/services/api/describeFailure';
import { online } from '@/services/network/online';
import { notebookStored } from '@/services/storage/notebooks';
import { writeSyncRecord } from '@/services/storage/syncRecords';

import { devicePorts } from './devicePorts';
import { editorIsOpen } from './penState';
import { lastSyncSet, syncReported } from './syncSlice';

interface SyncControls {
  now(): void;
  resolve(rival: RemoteNotebook, winner: Side): Promise<void>;
  /** Makes notebooks of another account this one's. */
  adopt(ids: readonly Id[]): Promise<void>;
}

export const syncControls = new Watched<SyncControls | undefined>(undefined);

/** Syncs this account until the result is called. */
export function startSync(accountId: Id, dispatch: Dispatch): () => void {
  const signedIn = new AbortController();
  const syncer = new Syncer(accountId, devicePorts(accountId, signedIn.signal));
  const schedule = new SyncSchedule(async () => {
    await syncer.sync();
    if (!signedIn.signal.aborted) dispatch(lastSyncSet(Date.now()));
  });
  const report = (): void => {
    const failed = schedule.failure.get();
    const files = syncer.files
      .get()
      .map((file) =>
        failed?.isFinal && file.state === 'pending' ? { ...file, state: 'error' as const } : file,
      );
    const failure = failed && { message: describeFailure(failed.error), isFinal: failed.isFinal };
    dispatch(syncReported({ files, failure }));
  };
  // A database that cannot be read fails the next pass too, which reports it.
  const survey = (): void => void syncer.survey().catch(() => {});
  const pauseOrRun = (): void => schedule.setPaused(!online.get());
  const onStored = (id: Id): void => {
    schedule.edited();
    const state = syncer.files.get().find((file) => file.id === id)?.state;
    if (!editorIsOpen.get() || !state || state === 'synced') survey();
  };
  const appState = AppState.addEventListener('change', (state) => state === 'active' && schedule.now());
  const stops = [
    syncer.files.subscribe(report),
    schedule.failure.subscribe(report),
    online.subscribe(pauseOrRun),
    notebookStored.subscribe(onStored),
    editorIsOpen.subscribe((open) => open || schedule.now()),
  ];
  syncControls.set({
    now: () => schedule.now(),
    resolve: (rival, winner) => syncer.resolve(rival, winner).finally(() => schedule.now()),
    async adopt(ids) {
      for (const id of ids) await writeSyncRecord(id, { accountId });
      survey();
      schedule.now();
    },
  });
  survey();
  pauseOrRun();
  return () => {
    signedIn.abort();
    schedule.setPaused(true);
    appState.remove();
    for (const stop of stops) stop();
    syncControls.set(undefined);
    dispatch(syncReported({}));
    dispatch(lastSyncSet(undefined));
  };
}
