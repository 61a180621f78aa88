import pLimit from 'p-limit';

import type { PdfCalls, PdfReply, PdfRequest } from '../protocol';
import { pdfCalls } from './pdfCalls';
import { Pdfium } from './Pdfium';
import type { Surroundings } from './surroundings';

/** The PDF host: a function that answers requests one at a time, and never rejects. */
export function answerRequests(surroundings: Surroundings): (request: PdfRequest) => Promise<PdfReply> {
  const inTurn = pLimit(1);
  let calls: PdfCalls | undefined;
  // WebAssembly memory never shrinks, so the only way to give it back is to start afresh.
  const restart = (): void => void (calls = undefined);
  return ({ id, wasmUri, method, args }) =>
    inTurn(async () => {
      try {
        calls ??= pdfCalls(await Pdfium.start(await surroundings.load(wasmUri)), surroundings, restart);
        return { id, result: await Reflect.apply(calls[method], calls, args) };
      } catch (error) {
        // A trap leaves PDFium's memory in an unknown state, so the next request starts it afresh.
        if (error instanceof WebAssembly.RuntimeError) restart();
        return { id, error: error instanceof Error ? error.message : String(error) };
      }
    });
}
