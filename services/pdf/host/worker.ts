import './importMeta';

import type { PdfRequest } from '../protocol';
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

self.onmessage = async ({ data }: MessageEvent<PdfRequest>) => self.postMessage(await answer(data));
