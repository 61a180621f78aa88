import { typesetter } from '@/canvas/text/typesetting';
import { mapPoint } from '@/engine/geometry/matrix';
import type { Point } from '@/engine/geometry/point';
import { cornersOf } from '@/engine/geometry/rect';
import type { Notebook } from '@/engine/model/notebook';
import type { Page } from '@/engine/model/page';
import { frameMatrix, frameRect } from '@/engine/objects/frame';
import { textOf } from '@/engine/objects/operations';
import type { CanvasObject } from '@/engine/objects/registry';
import { lineBoxes } from '@/engine/pdf/pageText';
import { findWords } from '@/engine/search/matches';
import { flowOf } from '@/engine/text/boxFlow';
import { Carets } from '@/engine/text/Carets';
import { readPlacedPdfText, whenUnlocked } from '@/services/pdf/storedPdfs';

type Outline = Point[];

async function inObject(object: CanvasObject, page: Page, words: readonly string[]): Promise<Outline[]> {
  const { ranges } = findWords(textOf(object), words);
  if (!ranges.length) return [];
  const carets =
    object.kind === 'text' && new Carets(typesetter, await typesetter.layOutFully(flowOf(object, page)));
  const rects = carets ? ranges.flatMap((range) => carets.rectsOf(range)) : [frameRect(object)];
  return rects.map((rect) => cornersOf(rect).map((corner) => mapPoint(frameMatrix(object), corner)));
}

async function inPdf(notebook: Notebook, page: Page, words: readonly string[]): Promise<Outline[]> {
  const read = (): ReturnType<typeof readPlacedPdfText> => readPlacedPdfText(notebook, page);
  // The Editor asks for a protected file's password, and reports a damaged one.
  const placed = await read().catch(() => whenUnlocked(notebook.sourcePdfAssetId ?? '').then(read));
  return findWords(placed.text, words).ranges.flatMap(({ start, end }) =>
    lineBoxes(placed, start, end).map(cornersOf),
  );
}

/** The outline on the page of each place where one of a query's words shows. */
export async function matchOutlines(
  notebook: Notebook,
  page: Page,
  objects: readonly CanvasObject[],
  words: readonly string[],
): Promise<Outline[]> {
  const found = [...objects.map((object) => inObject(object, page, words)), inPdf(notebook, page, words)];
  return (await Promise.all(found)).flat();
}
