import type { DrawOp } from '@/engine/drawing/ops';
import type { ExportOp } from '@/services/pdf/protocol';
import { assetUri, readAsset } from '@/services/storage/assets';

async function exportOp(op: DrawOp): Promise<ExportOp[]> {
  switch (op.type) {
    case 'group':
      return [{ ...op, ops: await exportOps(op.ops) }];
    case 'image':
      // A picture that is not on this device shows nothing on screen either.
      return (await readAsset(op.assetId))
        ? [{ type: 'image', rect: op.rect, uri: await assetUri(op.assetId) }]
        : [];
    case 'text':
    case 'pdfPage':
      return [];
    default:
      return [op];
  }
}

export const exportOps = async (ops: readonly DrawOp[]): Promise<ExportOp[]> =>
  (await Promise.all(ops.map(exportOp))).flat();
