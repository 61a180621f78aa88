import { ApiFailure } from '@/engine/api/ApiFailure';
import { Watched } from '@/engine/events';
import { newId, type Id } from '@/engine/model/ids';
import type { SessionLine } from '@/services/session/SessionLine';

import { reportFailure } from './reportFailure';

export interface ChatMessage {
  readonly id: Id;
  readonly userId: Id;
  readonly name: string;
  readonly text: string;
  /** Missing until the server has the message. */
  readonly sentAt?: string;
}

/** A session's messages in the log's order, followed by own ones that are still on their way. */
export class Chat {
  readonly messages = new Watched<readonly ChatMessage[]>([]);
  readonly unread = new Watched(0);
  /** What is typed and not sent, which outlasts the sheet. */
  readonly draft = new Watched('');
  private readonly logged: ChatMessage[] = [];
  private readonly waiting = new Map<Id, ChatMessage>();

  constructor(
    private readonly line: SessionLine,
    private readonly userId: Id,
  ) {
    line.isLive.subscribe(() => this.waiting.forEach((message) => this.transmit(message)));
    line.messages.subscribe((message) => {
      if (message.type === 'chat.send') {
        this.waiting.delete(message.id);
        this.logged.push(message);
        if (message.userId !== userId) this.unread.set(this.unread.get() + 1);
        this.publish();
      } else if (message.type === 'error' && message.id && this.waiting.delete(message.id)) {
        reportFailure('notSent')(new ApiFailure(message.code, message.message));
        this.publish();
      }
    });
  }

  sendDraft(): void {
    const message = { id: newId(), userId: this.userId, name: '', text: this.draft.get().trim() };
    if (!message.text) return;
    this.draft.set('');
    this.waiting.set(message.id, message);
    this.transmit(message);
    this.publish();
  }

  private transmit({ id, text }: ChatMessage): void {
    this.line.send(JSON.stringify({ type: 'chat.send', id, text }));
  }

  private publish(): void {
    this.messages.set([...this.logged, ...this.waiting.values()]);
  }
}
