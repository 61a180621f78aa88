import { UNDO_STEPS } from '@/constants/limits';

import { Watched } from '../events';
import type { Change } from './change';
import { ChangeSum } from './ChangeSum';

/** Edits in a row that carry the same key are undone together. Any fresh object will do as one. */
export type StepKey = object;

interface Step {
  readonly key?: StepKey;
  readonly sum: ChangeSum;
}

/** The undo and redo stacks. */
export class History {
  readonly canUndo = new Watched(false);
  readonly canRedo = new Watched(false);
  private readonly done: Step[] = [];
  private undone: Step[] = [];
  /** What the newest step pushed out of the redo stack, in case that step is withdrawn. */
  private displaced: Step[] = [];

  record(change: Change, key?: StepKey): void {
    const last = this.done.at(-1);
    if (key && last?.key === key) {
      last.sum.add(change);
    } else {
      this.done.push({ key, sum: new ChangeSum().add(change) });
      if (this.done.length > UNDO_STEPS) this.done.shift();
      this.displaced = this.undone;
    }
    this.undone = [];
    if (this.done.at(-1)?.sum.isEmpty) this.done.pop();
    this.publish();
  }

  next(direction: 'undo' | 'redo'): Step | undefined {
    return (direction === 'undo' ? this.done : this.undone).at(-1);
  }

  /** Moves the next step to the other stack. */
  advance(direction: 'undo' | 'redo'): void {
    const [from, to] = direction === 'undo' ? [this.done, this.undone] : [this.undone, this.done];
    const step = from.pop();
    if (step) to.push({ sum: step.sum });
    this.displaced = [];
    this.publish();
  }

  /** Forgets the newest step if it has this key, or is it, as though it had never been made. */
  withdraw(key: StepKey): Step | undefined {
    const last = this.done.at(-1);
    if (last !== key && last?.key !== key) return undefined;
    const step = this.done.pop();
    this.undone = this.displaced;
    this.displaced = [];
    this.publish();
    return step;
  }

  private publish(): void {
    this.canUndo.set(this.done.length > 0);
    this.canRedo.set(this.undone.length > 0);
  }
}
