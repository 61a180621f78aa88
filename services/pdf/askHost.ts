import { bundledUri } from './bundledFiles';
import { connect } from './connection';
import { PDF_FAULTS, type PdfCalls, type PdfFault, type PdfReply, type PdfRequest } from './protocol';

const waiting = new Map<number, (reply: PdfReply) => void>();
let send: ((request: PdfRequest) => void) | undefined;
let lastId = 0;

function settle(reply: PdfReply): void {
  waiting.get(reply.id)?.(reply);
  waiting.delete(reply.id);
}

function failAll(): void {
  for (const id of [...waiting.keys()]) settle({ id, error: 'stopped' });
}

/** Calls the PDF host, which starts with the first call. */
export async function askHost<Method extends keyof PdfCalls>(
  method: Method,
  ...args: Parameters<PdfCalls[Method]>
): Promise<Awaited<ReturnType<PdfCalls[Method]>>> {
  const request = { id: ++lastId, wasmUri: await bundledUri('pdfiumWasm'), method, args };
  const { result, error } = await new Promise<PdfReply>((resolve) => {
    waiting.set(request.id, resolve);
    (send ??= connect(settle, failAll))(request);
  });
  if (error !== undefined) throw new Error(error);
  return result as Awaited<ReturnType<PdfCalls[Method]>>;
}

export const faultOf = (error: unknown): PdfFault | undefined =>
  PDF_FAULTS.find((fault) => error instanceof Error && error.message === fault);
