import { setTimeout as sleep } from 'node:timers/promises';

import type { WebSocket } from '@fastify/websocket';

import {
  SESSION_BACKLOG_BYTES,
  SESSION_MESSAGES_PER_SECOND,
  SESSION_SILENCE_MS,
} from '@/constants/serverLimits';
import type { ServerMessage } from '@/engine/api/sessions';

/** Counted for each waiting message, so that a flood of empty ones fills the backlog too. */
const MESSAGE_OVERHEAD_BYTES = 1024;

/** A socket within its limits. Messages are handled one by one, and a fast sender is slowed, not refused. */
export class Line {
  /** Settles once the socket is closed and all that it sent has been handled. */
  readonly finished: Promise<void>;
  private queue: Promise<void> = Promise.resolve();
  private waitingBytes = 0;
  private heardAt = Date.now();
  private allowance = { until: 0, left: 0 };

  constructor(
    private readonly socket: WebSocket,
    private readonly handle: (text: string) => Promise<void>,
  ) {
    socket.on('message', (data: Buffer) => this.enqueue(data));
    socket.on('pong', () => (this.heardAt = Date.now()));
    this.finished = new Promise((resolve) => socket.once('close', () => resolve(this.queue)));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(message: ServerMessage): void {
    this.sendText(JSON.stringify(message));
  }

  /** Cuts off a reader that has fallen too far behind. It catches up when it joins again. */
  sendText(text: string): void {
    if (this.socket.bufferedAmount > SESSION_BACKLOG_BYTES) this.socket.terminate();
    else this.socket.send(text);
  }

  /** Settles when the text has left, so that a long catch-up goes at the reader's pace. */
  sendPaced(text: string): Promise<void> {
    return new Promise((resolve) =>
      this.socket.send(text, () => {
        this.heardAt = Date.now();
        resolve();
      }),
    );
  }

  checkAlive(): void {
    if (Date.now() - this.heardAt > SESSION_SILENCE_MS) this.socket.terminate();
    else this.socket.ping();
  }

  close(): void {
    this.socket.close(1000);
  }

  cut(): void {
    this.socket.terminate();
  }

  private enqueue(data: Buffer): void {
    const cost = data.length + MESSAGE_OVERHEAD_BYTES;
    this.heardAt = Date.now();
    this.waitingBytes += cost;
    if (this.waitingBytes > SESSION_BACKLOG_BYTES) this.socket.pause();
    this.queue = this.queue.then(async () => {
      // What a closed socket left waiting is sent again by a member who returns.
      if ((await this.takeTurn()) || this.isOpen) await this.handle(data.toString());
      this.waitingBytes -= cost;
      if (this.socket.isPaused && this.waitingBytes <= SESSION_BACKLOG_BYTES) this.socket.resume();
    });
  }

  /** Returns whether the message is within the rate. An open socket waits until it is. */
  private async takeTurn(): Promise<boolean> {
    if (this.allowance.left <= 0 && this.isOpen) await sleep(Math.max(0, this.allowance.until - Date.now()));
    if (this.isOpen && Date.now() >= this.allowance.until) {
      this.allowance = { until: Date.now() + 1000, left: SESSION_MESSAGES_PER_SECOND };
    }
    return this.allowance.left-- > 0;
  }
}
