import type { WebSocket } from '@fastify/websocket';

import type { Logins } from '../accounts/Logins';
import type { Context } from '../context';
import { chunksOf } from '../database/chunks';
import { Refusal } from '../Refusal';
import { Connection, type Venue } from './Connection';
import { LogWriter } from './log';
import { expireSeats, markDropped } from './members';
import { Room, type Follower } from './Room';

/** Every session connection of this instance. What instances share lies in the database. */
export class Hub implements Venue {
  readonly writer: LogWriter;
  private readonly rooms = new Map<string, Room>();
  private readonly connections = new Map<Connection, Promise<void>>();

  constructor(
    readonly context: Context,
    readonly logins: Logins,
  ) {
    this.writer = new LogWriter(context);
    context.bus.grown.subscribe((sessionId) => this.rooms.get(sessionId)?.wake());
  }

  accept(socket: WebSocket, address: string): void {
    const connection = new Connection(this, socket, address);
    const farewell = connection.line.finished.then(() => this.forget(connection));
    this.connections.set(connection, farewell);
  }

  follow(sessionId: string, follower: Follower): void {
    const room = this.rooms.get(sessionId) ?? new Room(this.context, sessionId);
    this.rooms.set(sessionId, room);
    room.followers.add(follower);
    room.wake();
  }

  async heartbeat(): Promise<void> {
    for (const { line } of this.connections.keys()) line.checkAlive();
    for (const room of this.rooms.values()) room.wake();
    await this.renewSeats();
    await expireSeats(this.context);
  }

  async close(): Promise<void> {
    for (const { line } of this.connections.keys()) line.cut();
    await Promise.all(this.connections.values());
  }

  /** Also finds the connections whose seat has gone, whichever instance took it. */
  private async renewSeats(): Promise<void> {
    const following = [...this.rooms.values()].flatMap(({ followers }) => [...followers]);
    const live = new Set(following);
    const seated = [...this.connections.keys()].flatMap((connection) =>
      connection.seat ? [{ connection, ...connection.seat }] : [],
    );
    for (const chunk of chunksOf(seated)) {
      const ids = chunk.map(({ connectionId }) => connectionId);
      const renewed = await this.context.db
        .updateTable('members')
        .set({ seenAt: Date.now() })
        .where('connectionId', 'in', ids)
        .returning('connectionId')
        .execute();
      const held = new Set(renewed.map(({ connectionId }) => connectionId));
      for (const { connection, connectionId } of chunk) {
        if (held.has(connectionId) || !live.has(connection)) continue;
        connection.dismiss(new Refusal('replaced', 'This connection no longer has a seat in the session.'));
      }
    }
  }

  private async forget(connection: Connection): Promise<void> {
    const { seat } = connection;
    if (seat) {
      const room = this.rooms.get(seat.sessionId);
      room?.followers.delete(connection);
      if (room?.followers.size === 0) this.rooms.delete(seat.sessionId);
      await markDropped(this.context, seat).catch(
        (error) => error instanceof Refusal || this.context.log.error(error),
      );
    }
    this.connections.delete(connection);
  }
}
