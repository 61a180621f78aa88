import type { DrawOp } from '../drawing/ops';
import type { Notebook } from '../model/notebook';
import { pageRect, type Page } from '../model/page';
import { templateDrawing } from '../planner/templateDrawing';
import { paperDrawing } from './paperDrawing';

/** All that lies under a page's objects and cannot be erased. The first op is always the sheet's colour. */
export function backdropOf(page: Page, { sourcePdfAssetId }: Pick<Notebook, 'sourcePdfAssetId'>): DrawOp[] {
  const ops = [...paperDrawing(page), ...templateDrawing(page)];
  if (page.pdfPageNo && sourcePdfAssetId) {
    ops.push({ type: 'pdfPage', assetId: sourcePdfAssetId, pageNo: page.pdfPageNo, rect: pageRect(page) });
  }
  return ops;
}
