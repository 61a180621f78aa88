import { notify } from '@/components/notices';
import { SESSION_CHECKPOINT_MS } from '@/constants/session';
import { ApiFailure } from '@/engine/api/ApiFailure';
import type { Participant } from '@/engine/api/sessions';
import { Watched, type Unsubscribe } from '@/engine/events';
import type { SharedDocument } from '@/engine/session/SharedDocument';
import { notebookReplaced, type OpenNotebook } from '@/modules/notebook';
import { account } from '@/services/account/account';
import { calls } from '@/services/calls';
import { i18n } from '@/services/i18n';
import { forgetMembership, keepMembership, type Membership } from '@/services/session/membership';
import { SessionLine, type LineEnd } from '@/services/session/SessionLine';

import { Chat } from './Chat';
import { EditExchange } from './EditExchange';
import { reportFailure } from './reportFailure';

/** A notebook that stays open, and whose changes are noted, until `release`. */
export interface HeldNotebook extends Pick<OpenNotebook, 'saver'> {
  readonly shared: SharedDocument;
  release(): void;
}

/** A device takes part in one session at a time. */
export const currentSession = new Watched<LiveSession | undefined>(undefined);

/** This device's part in a session. It goes on while the Editor is closed. */
export class LiveSession {
  readonly line: SessionLine;
  readonly chat: Chat;
  readonly participants = new Watched<readonly Participant[]>([]);
  private readonly exchange: EditExchange;
  private readonly subscriptions: Unsubscribe[];
  private checkpoint?: ReturnType<typeof setTimeout>;

  constructor(
    readonly membership: Membership,
    private readonly held: HeldNotebook,
  ) {
    const { sessionId, userId, notebookId } = membership;
    this.line = new SessionLine({ sessionId });
    this.chat = new Chat(this.line, userId);
    this.exchange = new EditExchange(held.shared, this.line, membership);
    this.subscriptions = [
      this.line.messages.subscribe((message) => {
        if (message.type === 'presence') this.participants.set(message.participants);
      }),
      this.line.ended.subscribe((reason) => void this.finish(reason)),
      this.exchange.advanced.subscribe(() => this.checkpointSoon()),
      held.shared.outboxFilled.subscribe(() => this.checkpointSoon()),
      account.subscribe((user) => user?.id !== userId && this.line.leave()),
      notebookReplaced.subscribe((id) => id === notebookId && this.line.leave()),
    ];
  }

  async open(): Promise<void> {
    await this.held.shared.restate(this.membership.unshared);
    await keepMembership(this.membership);
    currentSession.set(this);
    this.line.open();
  }

  /** A guest loses access on leaving, so transfers are finished first. */
  async leave(): Promise<void> {
    await this.exchange.finish();
    this.line.leave();
  }

  private checkpointSoon(): void {
    this.checkpoint ??= setTimeout(() => {
      this.checkpoint = undefined;
      // The next checkpoint makes up for one that fails.
      this.keepProgress().catch(() => {});
    }, SESSION_CHECKPOINT_MS);
  }

  private async keepProgress(): Promise<void> {
    const { seq } = this.exchange;
    if ((await this.held.saver.flush()) && currentSession.get() === this)
      await keepMembership({ ...this.membership, seq, unshared: this.held.shared.unshared });
  }

  private async finish(reason: LineEnd): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    clearTimeout(this.checkpoint);
    void calls.leave();
    await this.exchange.finish();
    await this.held.saver.flush();
    this.held.release();
    currentSession.set(undefined);
    if (reason === 'left' || reason === 'session_closed')
      notify({ message: i18n.t(this.membership.isHost ? 'session.ended' : 'session.copyKept') });
    else reportFailure('lost')(new ApiFailure(reason === 'not_found' ? 'session_closed' : reason));
    await forgetMembership();
  }
}
