import pLimit from 'p-limit';

import { ApiFailure } from '@/engine/api/ApiFailure';
import { sessionSchema, type Session } from '@/engine/api/sessions';
import { NOTEBOOK_FILE } from '@/engine/file/schemas';
import { newId, type Id } from '@/engine/model/ids';
import { IdMask } from '@/engine/session/IdMask';
import { SharedDocument } from '@/engine/session/SharedDocument';
import { buildSyncedFile } from '@/modules/files';
import { acquireNotebook } from '@/modules/notebook';
import { account } from '@/services/account/account';
import { uploadMissingAssets } from '@/services/api/assets';
import { signedRequest } from '@/services/api/signedRequest';
import { i18n } from '@/services/i18n';
import { forgetMembership, readMembership, type Membership } from '@/services/session/membership';
import { SessionLine } from '@/services/session/SessionLine';
import { readNotebook } from '@/services/storage/notebooks';
import { storeNotebook } from '@/services/storage/storeNotebook';

import { currentSession, LiveSession, type HeldNotebook } from './LiveSession';
import { fetchSnapshot } from './snapshot';

const oneAtATime = pLimit(1);

/** The notebook's changes are noted from before `admit` runs, so none falls between the snapshot and the log. */
async function enter(
  notebookId: Id,
  admit: (held: HeldNotebook) => Promise<Membership>,
): Promise<Membership> {
  const hold = acquireNotebook(notebookId);
  let shared: SharedDocument | undefined;
  const release = (): void => {
    shared?.stop();
    hold.release();
  };
  try {
    const { document, saver } = await hold.opening;
    shared = new SharedDocument(document);
    const held = { shared, saver, release };
    const membership = await admit(held);
    await new LiveSession(membership, held).open();
    return membership;
  } catch (error) {
    release();
    throw error;
  }
}

function newMembership({ id, code, hostUserId }: Session, notebookId: Id): Membership {
  const userId = account.get()?.id;
  if (!userId) throw new ApiFailure('unauthorized');
  if (!code) throw new ApiFailure('session_closed');
  return {
    ...{ sessionId: id, code, userId, isHost: userId === hostUserId, notebookId },
    ...{ isCopy: true, seq: 0, unshared: { objects: [], pageIds: [] } },
  };
}

function checkFree(): void {
  if (currentSession.get()) throw new Error(i18n.t('session.busy'));
}

export const startSession = (notebookId: Id): Promise<Membership> =>
  oneAtATime(() =>
    enter(notebookId, async ({ saver, shared }) => {
      checkFree();
      if (!(await saver.flush())) throw new Error(i18n.t('session.unsaved'));
      const { bytes, assets } = await buildSyncedFile(notebookId);
      await uploadMissingAssets(assets);
      const headers = { 'Content-Type': NOTEBOOK_FILE.mime };
      const { data } = await signedRequest({ method: 'POST', url: '/sessions', headers, data: bytes });
      // The file numbers its pages, so their order keys, which later pages go between, travel as the first edit.
      const unshared = { objects: [], pageIds: shared.document.pages.get().map(({ id }) => id) };
      return { ...newMembership(sessionSchema.parse(data), notebookId), isCopy: false, unshared };
    }),
  );

const admission = (line: SessionLine): Promise<Session> =>
  new Promise((resolve, reject) => {
    line.messages.subscribe((message) => message.type === 'session.joined' && resolve(message.session));
    line.ended.subscribe((reason) => reason !== 'left' && reject(new ApiFailure(reason)));
    line.open();
  });

/** Stores the session's notebook as a new one on this device. */
export const joinSession = (code: string): Promise<Membership> =>
  oneAtATime(async () => {
    checkFree();
    // This line only holds the seat during the download. The session's own then reads the log from its start.
    const line = new SessionLine({ code });
    const membership = newMembership(await admission(line), newId());
    try {
      const copy = new IdMask(membership.notebookId).contents(await fetchSnapshot(membership.sessionId));
      await storeNotebook({ ...copy, notebook: { ...copy.notebook, updatedAt: Date.now() } });
    } finally {
      line.end('left');
    }
    return enter(membership.notebookId, async () => membership);
  });

/** Goes on with the session that the app was in when it last closed. */
export const resumeSession = (): Promise<void> =>
  oneAtATime(async () => {
    const membership = await readMembership();
    if (!membership || currentSession.get()) return;
    if (membership.userId === account.get()?.id && (await readNotebook(membership.notebookId)))
      await enter(membership.notebookId, async () => membership);
    else await forgetMembership();
  });
