import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';

import { Signal } from '@/engine/events';

const CHANNEL = 'session_log';

/** Tells every instance that a session's log has grown. Only the id travels, as NOTIFY carries at most 8 kB. */
export interface Bus {
  readonly grown: Signal<string>;
  announce(sessionIds: readonly string[]): void;
  ensureListening(): Promise<void>;
  close(): void;
}

export class LocalBus implements Bus {
  readonly grown = new Signal<string>();

  announce(sessionIds: readonly string[]): void {
    for (const id of sessionIds) this.grown.emit(id);
  }

  async ensureListening(): Promise<void> {}

  close(): void {}
}

/** A lost notification only delays events, because each heartbeat reads the logs too. */
export class PostgresBus implements Bus {
  readonly grown = new Signal<string>();
  private listener?: PoolClient;

  constructor(
    private readonly pool: Pool,
    private readonly log: FastifyBaseLogger,
  ) {}

  announce(sessionIds: readonly string[]): void {
    this.pool
      .query('select pg_notify($1, id) from unnest($2::text[]) as id', [CHANNEL, sessionIds])
      .catch((error) => this.log.error(error));
  }

  async ensureListening(): Promise<void> {
    try {
      this.listener ??= (await this.pool.connect()).on('notification', ({ payload = '' }) =>
        this.grown.emit(payload),
      );
      await this.listener.query(`listen ${CHANNEL}`);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  close(): void {
    this.listener?.release(true);
    this.listener = undefined;
  }
}
