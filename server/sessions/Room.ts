import type { Context } from '../context';
import { EVENTS_PER_READ, eventsAfter, type LoggedEvent } from './log';

export interface Follower {
  /** The last event that it has been given. */
  readonly seq: number;
  deliver(event: LoggedEvent): void;
}

/** This instance's connections to one session. They get events only from the log, so all see one order. */
export class Room {
  readonly followers = new Set<Follower>();
  private reading = false;
  private stale = false;

  constructor(
    private readonly context: Context,
    private readonly sessionId: string,
  ) {}

  wake(): void {
    this.stale = true;
    if (!this.reading) void this.read();
  }

  private async read(): Promise<void> {
    this.reading = true;
    try {
      while (this.stale && this.followers.size > 0) {
        this.stale = false;
        // One who joins during the read may be further behind, and waits for the next.
        const followers = [...this.followers];
        const from = Math.min(...followers.map(({ seq }) => seq));
        const events = await eventsAfter(this.context.db, this.sessionId, from);
        for (const event of events) for (const follower of followers) follower.deliver(event);
        this.stale ||= events.length === EVENTS_PER_READ;
      }
    } catch (error) {
      this.context.log.error(error);
    } finally {
      this.reading = false;
    }
  }
}
