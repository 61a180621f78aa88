import pLimit from 'p-limit';

import { SESSION_MESSAGE_BYTES } from '@/constants/serverLimits';
import { SESSION_RETRY_MS } from '@/constants/session';
import { ApiFailure, failureCodeOf } from '@/engine/api/ApiFailure';
import type { ServerMessage } from '@/engine/api/sessions';
import { editToJson } from '@/engine/api/sharedEdit';
import type { Edit } from '@/engine/document/change';
import { Signal } from '@/engine/events';
import type { Id } from '@/engine/model/ids';
import { referencesOf } from '@/engine/objects/operations';
import { IdMask } from '@/engine/session/IdMask';
import type { SharedDocument } from '@/engine/session/SharedDocument';
import { sleep } from '@/engine/sleep';
import { attachmentsOf } from '@/modules/files';
import { downloadAsset, uploadMissingAssets } from '@/services/api/assets';
import type { Membership } from '@/services/session/membership';
import { isPassing, type SessionLine } from '@/services/session/SessionLine';
import { readAsset } from '@/services/storage/assets';
import { adoptFonts, importedFaces } from '@/services/storage/fonts';

import { reportFailure } from './reportFailure';
import { assetFolder } from './snapshot';

type Upsert = Extract<ServerMessage, { type: 'object.upsert' }>;

/** A notebook that named an asset it lacks could not be exported or synced. */
async function withoutMissingAssets(edit: Edit): Promise<Edit> {
  const put = [];
  for (const object of edit.put ?? []) {
    const assets = referencesOf(object).filter(({ type }) => type === 'asset');
    if ((await Promise.all(assets.map(({ id }) => readAsset(id)))).every(Boolean)) put.push(object);
  }
  return { ...edit, put };
}

/** Carries edits between a notebook and a session's line, each way in order, with their assets and fonts. */
export class EditExchange {
  /** The notebook holds the log up to here. */
  seq: number;
  readonly advanced = new Signal();
  private readonly mask: IdMask;
  private readonly sending = pLimit(1);
  private readonly receiving = pLimit(1);
  private readonly uploaded = new Set<Id>();
  /** The edits that went over the present connection. */
  private sent = new Set<Id>();
  private isClosing = false;

  constructor(
    private readonly shared: SharedDocument,
    private readonly line: SessionLine,
    private readonly membership: Membership,
  ) {
    this.seq = membership.seq;
    this.mask = new IdMask(membership.isCopy ? membership.notebookId : undefined);
    shared.outboxFilled.subscribe(() => this.flush());
    line.isLive.subscribe(() => {
      this.sent = new Set();
      this.flush();
    });
    line.messages.subscribe((message) => {
      if (message.type === 'object.upsert')
        this.receiving(() => this.receive(message)).catch(reportFailure('notReceived'));
      if (message.type === 'error' && message.id && shared.copy.settle(message.id))
        reportFailure('notShared')(new ApiFailure(message.code, message.message));
    });
  }

  /** Waits for what is under way, and tries nothing again that fails. */
  async finish(): Promise<void> {
    this.isClosing = true;
    await Promise.all([this.sending(() => {}), this.receiving(() => {})]);
  }

  private flush(): void {
    if (this.sending.pendingCount === 0) void this.sending(() => this.sendOutbox());
  }

  private async sendOutbox(): Promise<void> {
    const { sent, line, shared } = this;
    const startedAt = performance.now();
    for (const { id, edit, seen, age } of shared.copy.outbox(startedAt)) {
      if (sent !== this.sent || !line.isLive.get()) return;
      if (sent.has(id)) continue;
      try {
        const json = JSON.stringify({
          ...{ type: 'object.upsert', id, seen, edit: editToJson(this.mask.edit(edit)) },
          ...(await this.uploadFor(edit)),
          age: age + performance.now() - startedAt,
        });
        if (new TextEncoder().encode(json).length > SESSION_MESSAGE_BYTES) throw new ApiFailure('too_large');
        if (sent === this.sent) line.send(json);
        sent.add(id);
      } catch (error) {
        shared.copy.settle(id);
        reportFailure('notShared')(error);
      }
    }
  }

  private async uploadFor({ put = [] }: Edit): Promise<object> {
    const notebook = { ...this.shared.document.notebook.get(), sourcePdfAssetId: undefined };
    const { assets, fonts } = await attachmentsOf(notebook, put.flatMap(referencesOf));
    await this.persevere(() => uploadMissingAssets(assets.filter(({ id }) => !this.uploaded.has(id))));
    for (const { id } of assets) this.uploaded.add(id);
    return {
      assets,
      fonts: fonts.map(({ id, family, assetId, faceIndex }) => ({ id, family, assetId, faceIndex })),
    };
  }

  private async receive(message: Upsert): Promise<void> {
    let edit = this.mask.edit(message.edit);
    if (message.seq <= this.seq) return this.shared.recall({ ...message, edit });
    await this.downloadFor(message).catch(reportFailure('notReceived'));
    edit = await withoutMissingAssets(edit);
    await this.shared.receive({ ...message, edit });
    this.seq = message.seq;
    this.advanced.emit();
  }

  private async downloadFor({ assets, fonts }: Upsert): Promise<void> {
    const folder = assetFolder(this.membership.sessionId);
    for (const asset of assets) await this.persevere(() => downloadAsset(asset, { folder }));
    if (fonts.every(({ id }) => importedFaces.get().some((face) => face.id === id))) return;
    await adoptFonts(fonts.map((font) => ({ ...font, faceIndex: Number(font.faceIndex) })));
  }

  private async persevere(transfer: () => Promise<unknown>): Promise<void> {
    for (;;) {
      try {
        return void (await transfer());
      } catch (error) {
        if (this.isClosing || !isPassing(failureCodeOf(error))) throw error;
        await sleep(SESSION_RETRY_MS);
      }
    }
  }
}
