import { positionText } from '@/canvas/text/typesetting';
import type { DrawOp } from '@/engine/drawing/ops';
import { IDENTITY } from '@/engine/geometry/matrix';
import type { WordOp } from '@/engine/text/positioned';
import { askHost } from '@/services/pdf/askHost';
import type { ExportOp } from '@/services/pdf/protocol';
import { assetUri, readAsset } from '@/services/storage/assets';

/** Readies the screen's drawing ops for one export, and hands the host each font that they turn out to need. */
export class OpConverter {
  private readonly sentFonts = new Set<string>();

  constructor(private readonly exportId: string) {}

  async convert(ops: readonly (DrawOp | WordOp)[]): Promise<ExportOp[]> {
    const converted: ExportOp[] = [];
    for (const op of ops) {
      if (op.type === 'fill' || op.type === 'line') converted.push(op);
      else if (op.type === 'word') converted.push(await this.word(op));
      else if (op.type === 'group') converted.push({ ...op, ops: await this.convert(op.ops) });
      else if (op.type === 'text')
        converted.push({ type: 'group', matrix: IDENTITY, ops: await this.convert(await positionText(op)) });
      // A picture that is not on this device shows nothing on screen either.
      else if (op.type === 'image' && (await readAsset(op.assetId)))
        converted.push({ type: 'image', rect: op.rect, uri: await assetUri(op.assetId) });
    }
    return converted;
  }

  private async word({ face, x, y, text, size, color, width, rtl }: WordOp): Promise<ExportOp> {
    const { family: fontKey, fakeBold, fakeItalic } = face;
    if (!this.sentFonts.has(fontKey))
      await askHost('addExportFont', this.exportId, fontKey, await face.bytes());
    this.sentFonts.add(fontKey);
    return { type: 'word', origin: { x, y }, text, size, color, width, rtl, fontKey, fakeBold, fakeItalic };
  }
}
