import { SYNC_IDLE_MS, SYNC_RETRY_MS } from '@/constants/sync';

import { Watched } from '../events';

interface Failure {
  readonly error: unknown;
  /** The retries are used up. */
  readonly isFinal: boolean;
}

/** Decides when sync runs: when asked, after a quiet spell, and again after a failure. */
export class SyncSchedule {
  readonly failure = new Watched<Failure | undefined>(undefined);
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isRunning = false;
  private isAskedAgain = false;
  private isPaused = true;

  constructor(private readonly sync: () => Promise<void>) {}

  /** Nothing runs while paused. Resuming runs at once. */
  setPaused(paused: boolean): void {
    this.isPaused = paused;
    clearTimeout(this.timer);
    this.now();
  }

  /** Runs at once, with a fresh set of retries. */
  now(): void {
    this.failures = 0;
    void this.run();
  }

  /** An edit puts off the next run, unless that is a retry. */
  edited(): void {
    if (!this.failures || this.failure.get()?.isFinal) this.runIn(SYNC_IDLE_MS);
  }

  private runIn(delay?: number): void {
    clearTimeout(this.timer);
    if (delay !== undefined && !this.isPaused) this.timer = setTimeout(() => void this.run(), delay);
  }

  private async run(): Promise<void> {
    this.isAskedAgain = this.isRunning;
    if (this.isRunning || this.isPaused) return;
    this.isRunning = true;
    try {
      await this.sync();
      this.failures = 0;
      this.failure.set(undefined);
      this.runIn(SYNC_IDLE_MS);
    } catch (error) {
      const delay = SYNC_RETRY_MS.at(this.failures++);
      this.failure.set({ error, isFinal: delay === undefined });
      this.runIn(delay);
    }
    this.isRunning = false;
    if (this.isAskedAgain) void this.run();
  }
}
