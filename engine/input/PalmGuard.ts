import { Signal } from '../events';

/** Touches do nothing for this long after the pen has lifted or left. */
const GUARD_MS = 500;
/** A hovering pen that goes silent for this long has left, whether or not the platform said so. */
const SILENT_HOVER_MS = 2000;

/** Knows whether a stylus is at the screen. Views that lie side by side share one, since one hand spans them. */
export class PalmGuard {
  /** The pen has landed or is hovering. */
  readonly penSeen = new Signal();
  readonly penLanded = new Signal();
  private penId?: number;
  private seenAt = -Infinity;
  private isHovering = false;
  private suspects: { readonly time: number; readonly takeBack: () => void }[] = [];

  rejectsTouch(time: number): boolean {
    return this.penId !== undefined || time - this.seenAt < (this.isHovering ? SILENT_HOVER_MS : GUARD_MS);
  }

  /** Notes something that a touch has done, to take it back if the pen lands right after `time`. */
  suspect(time: number, takeBack: () => void): void {
    this.suspects = [{ time, takeBack }, ...this.suspectsAt(time)];
  }

  land(id: number, time: number): void {
    this.penId = id;
    this.seenAt = time;
    this.isHovering = false;
    this.penLanded.emit();
    for (const { takeBack } of this.suspectsAt(time)) takeBack();
    this.suspects = [];
    this.penSeen.emit();
  }

  /** Notes a move of any pointer, since a cancellation comes with no time of its own. */
  track(id: number, time: number): void {
    if (id === this.penId) this.seenAt = time;
  }

  lift(id: number): void {
    if (id === this.penId) this.penId = undefined;
  }

  hover(time: number): void {
    this.seenAt = time;
    this.isHovering = true;
    this.penSeen.emit();
  }

  leave(): void {
    this.isHovering = false;
  }

  private suspectsAt(now: number): PalmGuard['suspects'] {
    return this.suspects.filter(({ time }) => now - time < GUARD_MS);
  }
}
