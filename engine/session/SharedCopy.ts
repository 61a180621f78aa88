import { objectKey, type Edit } from '../document/change';
import type { Id } from '../model/ids';
import type { EditTiming } from './editTime';

/** An edit as the server's log gives it. */
export interface LoggedEdit {
  readonly id: Id;
  readonly updatedAt: number;
  readonly edit: Edit;
}

interface Unconfirmed {
  readonly edit: Edit;
  readonly keys: readonly string[];
  readonly madeAt: number;
  readonly seen: number;
}

/** Splits an edit by the object or page that each part writes. Puts come last, as they do when it applies. */
const partsOf = (edit: Edit): Map<string, Edit> =>
  new Map<string, Edit>([
    ...(edit.delete ?? []).map((ref) => [objectKey(ref), { delete: [ref] }] as const),
    ...(edit.put ?? []).map((object) => [objectKey(object), { put: [object] }] as const),
    ...(edit.deletePages ?? []).map((id) => [id, { deletePages: [id] }] as const),
    ...(edit.putPages ?? []).map((page) => [page.id, { putPages: [page] }] as const),
  ]);

export const joined = (parts: readonly Edit[]): Edit => ({
  put: parts.flatMap((part) => part.put ?? []),
  delete: parts.flatMap((part) => part.delete ?? []),
  putPages: parts.flatMap((part) => part.putPages ?? []),
  deletePages: parts.flatMap((part) => part.deletePages ?? []),
});

/**
 * Keeps one device's copy of a shared notebook in step with the others. For each object and page the last
 * `updatedAt` wins, and of equal ones the later in the log. Own edits show until the log has ruled on them.
 * Every `now` comes from a clock that only runs forward, such as `performance.now()`.
 */
export class SharedCopy {
  private readonly winners = new Map<string, { updatedAt: number; part: Edit }>();
  private readonly unconfirmed = new Map<Id, Unconfirmed>();
  private readonly unconfirmedWrites = new Map<string, number>();
  private seen = 0;

  /** Notes an edit that this device has already applied. */
  made(id: Id, edit: Edit, now: number): void {
    const keys = [...partsOf(edit).keys()];
    this.unconfirmed.set(id, { edit, keys, madeAt: now, seen: this.seen });
    this.countWrites(keys, 1);
  }

  /** The edits that the log has not returned yet, oldest first. */
  outbox(now: number): (EditTiming & { id: Id; edit: Edit })[] {
    return Array.from(this.unconfirmed, ([id, { edit, madeAt, seen }]) => ({
      id,
      edit,
      seen,
      age: now - madeAt,
    }));
  }

  /** Takes the log's next edit, and returns what to apply here with the origin `remote`. */
  receive({ id, updatedAt, edit }: LoggedEdit): Edit {
    this.seen = Math.max(this.seen, updatedAt);
    const isOwn = this.settle(id);
    const shown: Edit[] = [];
    for (const [key, part] of partsOf(edit)) {
      const rival = this.winners.get(key);
      const wins = !rival || updatedAt >= rival.updatedAt;
      if (wins) this.winners.set(key, { updatedAt, part });
      if (this.unconfirmedWrites.has(key)) continue;
      if (wins && !isOwn) shown.push(part);
      if (!wins && isOwn) shown.push(rival.part);
    }
    return joined(shown);
  }

  /** Stops waiting for an own edit, as when the server has refused it. Returns whether it was waiting. */
  settle(id: Id): boolean {
    this.countWrites(this.unconfirmed.get(id)?.keys ?? [], -1);
    return this.unconfirmed.delete(id);
  }

  private countWrites(keys: readonly string[], step: number): void {
    for (const key of keys) {
      const count = (this.unconfirmedWrites.get(key) ?? 0) + step;
      if (count > 0) this.unconfirmedWrites.set(key, count);
      else this.unconfirmedWrites.delete(key);
    }
  }
}
