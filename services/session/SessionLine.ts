import { SESSION_MISSED_PINGS, SESSION_PING_MS, SESSION_RETRY_MS } from '@/constants/session';
import { failureCodeOf, type FailureCode } from '@/engine/api/ApiFailure';
import { serverMessageSchema, type ServerMessage } from '@/engine/api/sessions';
import { Signal, Watched, type Unsubscribe } from '@/engine/events';
import type { Id } from '@/engine/model/ids';

import { serverAddress } from '../account/account';
import { accessToken } from '../account/tokens';
import { online } from '../network/online';

/** Why a line has ended. `left` is this device's own choice. */
export type LineEnd = FailureCode | 'left';

const PASSING: readonly FailureCode[] = ['unreachable', 'internal', 'rate_limited'];

/** Whether trying again may help. */
export const isPassing = (code: FailureCode | undefined): boolean => !!code && PASSING.includes(code);

function parse(text: string): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The socket to a session. Once it has been admitted, it joins again after each drop and goes on in the log. */
export class SessionLine {
  readonly messages = new Signal<ServerMessage>();
  readonly ended = new Signal<LineEnd>();
  /** True from catching up until the next drop. */
  readonly isLive = new Watched(false);
  private socket?: WebSocket;
  private after = 0;
  private missedPings = 0;
  private token?: string;
  private refusedToken?: string;
  private state: 'open' | 'leaving' | 'ended' = 'open';
  private retry?: ReturnType<typeof setTimeout>;
  private heartbeat?: ReturnType<typeof setInterval>;
  private stopWatchingNetwork?: Unsubscribe;

  constructor(private target: { readonly code: string } | { readonly sessionId: Id }) {}

  open(): void {
    this.heartbeat = setInterval(() => this.checkAlive(), SESSION_PING_MS);
    this.stopWatchingNetwork = online.subscribe((isOnline) => isOnline || this.drop());
    void this.connect();
  }

  send(json: string): void {
    if (this.isLive.get()) this.socket?.send(json);
  }

  /** Gives up the seat. The server then sends the rest of the log and closes the socket. */
  leave(): void {
    if (!this.isLive.get()) return this.end('left');
    this.state = 'leaving';
    this.send(JSON.stringify({ type: 'session.leave' }));
  }

  end(reason: LineEnd): void {
    if (this.state === 'ended') return;
    const wasLeaving = this.state === 'leaving';
    this.state = 'ended';
    clearInterval(this.heartbeat);
    this.stopWatchingNetwork?.();
    this.hangUp();
    this.ended.emit(wasLeaving ? 'left' : reason);
  }

  private async connect(): Promise<void> {
    try {
      this.token = await accessToken(this.refusedToken);
    } catch (error) {
      return this.fail(failureCodeOf(error) ?? 'unreachable');
    }
    if (this.state === 'ended' || this.socket) return;
    const socket = new WebSocket(`${serverAddress.get().replace(/^http/, 'ws')}/sessions/socket`);
    this.socket = socket;
    this.missedPings = 0;
    socket.onopen = () =>
      socket.send(
        JSON.stringify({ type: 'session.join', token: this.token, after: this.after, ...this.target }),
      );
    socket.onmessage = ({ data }: { data: unknown }) => this.receive(String(data));
    socket.onclose = () => this.drop();
  }

  private receive(text: string): void {
    this.missedPings = 0;
    const message = parse(text);
    // Passing over part of the log would leave this copy different from the others.
    if (!message) return this.end('invalid');
    if ('seq' in message) this.after = message.seq;
    if (message.type === 'session.joined') this.target = { sessionId: message.session.id };
    if (message.type === 'error' && !message.id) return this.refused(message.code);
    this.messages.emit(message);
    if (message.type === 'session.caughtUp') this.isLive.set(true);
    if (message.type === 'session.closed') this.end('session_closed');
  }

  private refused(code: FailureCode): void {
    if (code !== 'unauthorized') return this.fail(code);
    this.refusedToken = this.token;
    this.reconnect();
  }

  private fail(code: FailureCode): void {
    if (this.state === 'open' && 'sessionId' in this.target && isPassing(code)) this.reconnect();
    else this.end(code);
  }

  private drop(): void {
    this.fail('unreachable');
  }

  private reconnect(): void {
    this.hangUp();
    this.retry = setTimeout(() => (online.get() ? void this.connect() : this.drop()), SESSION_RETRY_MS);
  }

  private hangUp(): void {
    clearTimeout(this.retry);
    if (this.socket) Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
    this.socket = undefined;
    this.isLive.set(false);
  }

  private checkAlive(): void {
    if (!this.socket) return;
    if (++this.missedPings > SESSION_MISSED_PINGS) this.drop();
    else this.send(JSON.stringify({ type: 'ping' }));
  }
}
