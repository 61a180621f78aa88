import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';

import { SESSION_JOIN_MS } from '@/constants/serverLimits';
import { idSchema } from '@/engine/api/fields';
import { clientMessageSchema, type ClientMessage } from '@/engine/api/sessions';
import { editToJson } from '@/engine/api/sharedEdit';
import { editTime } from '@/engine/session/editTime';

import type { Logins } from '../accounts/Logins';
import type { Context } from '../context';
import { Refusal, refusalFor } from '../Refusal';
import { admit, type Join } from './admit';
import { shareAssets } from './lifecycle';
import { Line } from './Line';
import { eventsAfter, type LoggedEvent, type LogWriter } from './log';
import { leaveSession, type Seat } from './members';
import type { Follower } from './Room';

export interface Venue {
  readonly context: Context;
  readonly logins: Logins;
  readonly writer: LogWriter;
  follow(sessionId: string, follower: Follower): void;
}

const identifiedSchema = z.object({ id: idSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid', 'A message must be JSON.');
  }
}

/** One device's conversation with a session. */
export class Connection implements Follower {
  readonly line: Line;
  seat?: Seat;
  seq = 0;
  private lastEditAt = 0;
  private dismissed = false;

  constructor(
    private readonly venue: Venue,
    socket: WebSocket,
    private readonly address: string,
  ) {
    this.line = new Line(socket, (text) => this.receive(text));
    const patience = setTimeout(() => this.seat ?? this.line.cut(), SESSION_JOIN_MS);
    void this.line.finished.then(() => clearTimeout(patience));
  }

  deliver({ seq, type, userId, recipientId, body }: LoggedEvent): void {
    if (seq <= this.seq) return;
    this.seq = seq;
    const me = this.seat?.userId;
    const isForOthers = type === 'call.signal' && (recipientId ? recipientId !== me : userId === me);
    if (!isForOthers) this.line.sendText(body);
    if (type === 'session.closed') this.dismiss();
  }

  /** Ends the conversation. Nothing that was sent after this point counts. */
  dismiss(refusal?: Refusal): void {
    if (refusal) this.line.send({ type: 'error', code: refusal.code, message: refusal.message });
    this.dismissed = true;
    this.line.close();
  }

  private async receive(text: string): Promise<void> {
    if (this.dismissed) return;
    let json: unknown;
    try {
      json = parseJson(text);
      const { data: message, error } = clientMessageSchema.safeParse(json);
      if (error)
        throw new Refusal('invalid', `${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
      if (this.seat) await this.act(this.seat, message);
      else if (message.type === 'session.join') await this.join(message);
      else throw new Refusal('unauthorized', 'Send session.join first.');
    } catch (error) {
      const refusal = refusalFor(error, this.venue.context.log);
      // After a failure of the server's own, joining again resends what was lost, in order.
      if (!this.seat || refusal.code === 'internal') return this.dismiss(refusal);
      const id = identifiedSchema.safeParse(json).data?.id;
      this.line.send({ type: 'error', code: refusal.code, message: refusal.message, id });
    }
  }

  private async join(join: Join): Promise<void> {
    const { context, logins } = this.venue;
    const { seat, session, lastSeq, lastEditAt } = await admit(context, logins, join, this.address);
    this.seat = seat;
    this.lastEditAt = lastEditAt;
    this.seq = Math.min(join.after, lastSeq);
    this.line.send({ type: 'session.joined', session });
    await this.catchUp(seat.sessionId, lastSeq);
    this.line.send({ type: 'session.caughtUp' });
    if (session.status === 'closed') this.dismiss();
    else this.venue.follow(seat.sessionId, this);
  }

  private async catchUp(sessionId: string, lastSeq: number): Promise<void> {
    while (this.seq < lastSeq && this.line.isOpen) {
      const events = await eventsAfter(this.venue.context.db, sessionId, this.seq);
      if (events.length === 0) return;
      for (const { seq, type, body } of events.filter((event) => event.seq <= lastSeq)) {
        // Signals belong to a call that has moved on.
        if (type !== 'call.signal') await this.line.sendPaced(body);
        this.seq = seq;
      }
    }
  }

  private async act({ sessionId, userId, name }: Seat, message: ClientMessage): Promise<void> {
    const { context, writer } = this.venue;
    switch (message.type) {
      case 'object.upsert': {
        const { age, seen, ...upsert } = message;
        const updatedAt = editTime({ age, seen }, this.lastEditAt, Date.now());
        this.lastEditAt = updatedAt;
        const keys = upsert.assets.map(({ hash }) => hash);
        await shareAssets(context.db, sessionId, userId, keys);
        return writer.write(sessionId, {
          message: { ...upsert, edit: editToJson(upsert.edit), userId, updatedAt },
        });
      }
      case 'chat.send':
        return writer.write(sessionId, {
          message: { ...message, userId, name, sentAt: new Date().toISOString() },
        });
      case 'call.signal': {
        const { to: recipientId, ...signal } = message;
        return writer.write(sessionId, { message: { ...signal, userId }, recipientId });
      }
      case 'session.leave':
        // A host stays for the rest of the log, whose last event ends the connection.
        if (!(await leaveSession(context, sessionId, userId)).wasHost) this.dismiss();
        return;
      case 'ping':
        return this.line.send({ type: 'pong' });
      case 'session.join':
        throw new Refusal('invalid', 'This connection has already joined a session.');
    }
  }
}
