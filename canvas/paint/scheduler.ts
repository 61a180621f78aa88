import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';

/** Work that yields wherever it can pause, or yields a promise to wait for. */
export type Steps = Generator<Promise<unknown> | void, void>;

interface PaintJob {
  /** Lower goes first. From `BACKGROUND` up, a job is for something out of sight. */
  readonly priority: number;
  readonly steps: Steps;
}

export const BACKGROUND = 1000;
/** For what must show in the coming frame. */
export const URGENT = -1000;
const SLICE_MS = 4;
const URGENT_SLICE_MS = 8;

const jobs = new Set<PaintJob>();
const waiting = new WeakSet<PaintJob>();
let scheduled = false;
let hurrying = false;
let backgroundPaused = false;

function mostUrgent(): PaintJob | undefined {
  let best: PaintJob | undefined;
  let bestPriority = backgroundPaused ? BACKGROUND : Infinity;
  for (const job of jobs) {
    const { priority } = job;
    if (priority < bestPriority && !waiting.has(job)) [best, bestPriority] = [job, priority];
  }
  return best;
}

function advance(job: PaintJob, deadline: number): void {
  const { priority } = job;
  while (jobs.has(job) && job.priority === priority && performance.now() < deadline) {
    const { done, value: loading } = job.steps.next();
    if (done) jobs.delete(job);
    if (!loading) continue;
    waiting.add(job);
    void loading.then(() => {
      waiting.delete(job);
      wake();
    });
    return;
  }
}

function work(duration: number, upToPriority: number): void {
  const deadline = performance.now() + duration;
  try {
    for (let job = mostUrgent(); job && job.priority <= upToPriority; job = mostUrgent()) {
      if (performance.now() >= deadline) return;
      advance(job, deadline);
    }
  } finally {
    wake();
  }
}

function runSlice(): void {
  scheduled = false;
  work(SLICE_MS, Infinity);
}

function wake(): void {
  if (scheduled || !mostUrgent()) return;
  scheduled = true;
  // React's scheduler gives input and frames a turn between slices, without the delay of a timer.
  unstable_scheduleCallback(unstable_NormalPriority, runSlice);
}

/** Runs the job in slices of a few milliseconds. The result cancels it. */
export function schedulePaint(job: PaintJob): () => void {
  jobs.add(job);
  wake();
  return () => void jobs.delete(job);
}

/** Runs the urgent jobs at the end of this event, since a browser would draw a frame before the next slice. */
export function hurryPainting(): void {
  if (hurrying) return;
  hurrying = true;
  queueMicrotask(() => {
    hurrying = false;
    work(URGENT_SLICE_MS, URGENT);
  });
}

/** Painting for what is out of sight waits while the pen is down. */
export function pauseBackgroundPainting(paused: boolean): void {
  backgroundPaused = paused;
  wake();
}
