import './importMeta';

import type { PdfReply, PdfRequest } from '../protocol';
import { answerRequests } from './answerRequests';
import { transcode } from './transcode';

const answer = answerRequests({
  async load(uri) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`${uri} could not be loaded`);
    return new Uint8Array(await response.arrayBuffer());
  },
  packPixels: (rgba) => rgba,
  transcode,
});

/** A copy would leave a megabyte of garbage here for each tile, and a worker collects it only rarely. */
function buffersOf({ result }: PdfReply): Transferable[] {
  const bytes = result instanceof Object && 'pixels' in result ? result.pixels : result;
  return bytes instanceof Uint8Array ? [bytes.buffer] : [];
}

self.onmessage = async ({ data }: MessageEvent<PdfRequest>) => {
  const reply = await answer(data);
  self.postMessage(reply, { transfer: buffersOf(reply) });
};
