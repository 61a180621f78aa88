import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';
import type { Hub } from './sessions/Hub';
import { sweepSessions } from './sessions/lifecycle';
import { sweepAssets } from './storage/assets';

const SWEEP_MS = 60_000;

/** Removes what has expired by `now`. Any number of instances may do so at once. */
export async function sweep({ db, files }: Context, now: number): Promise<void> {
  await db.deleteFrom('logins').where('expiresAt', '<', now).execute();
  await db.deleteFrom('attempts').where('resetAt', '<', now).execute();
  await sweepSessions(db, now);
  await sweepAssets(db, now);
  await files.sweep();
}

/** Starts the recurring work, and returns the way to stop it. */
export function startChores(hub: Hub): () => Promise<unknown> {
  const { context } = hub;
  const stopping = new AbortController();
  async function repeat(intervalMs: number, chore: () => Promise<void>): Promise<void> {
    while (await sleep(intervalMs, true, { signal: stopping.signal }).catch(() => false)) {
      await chore().catch((error) => context.log.error(error));
    }
  }
  const loops = [
    repeat(context.settings.HEARTBEAT_MS, () => hub.heartbeat()),
    repeat(context.settings.HEARTBEAT_MS, () => context.bus.ensureListening()),
    repeat(SWEEP_MS, () => sweep(context, Date.now())),
  ];
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
