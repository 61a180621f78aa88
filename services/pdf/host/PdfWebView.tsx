'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import type { PdfRequest } from '../protocol';
import { fromBase64, fromText, toText } from '../textMessages';
import { answerRequests } from './answerRequests';
import type { Surroundings } from './surroundings';
import { transcode } from './transcode';

/** All that passes between the app and the web view, which can carry only text. */
export interface WebViewBridge {
  /** The page has loaded, for the first time or after the system ended it. */
  started(): Promise<void>;
  nextRequest(): Promise<string>;
  reply(text: string): Promise<void>;
  /** A piece of a file in base64, or nothing past its end. iOS lets the page read no file by itself. */
  readPiece(uri: string, position: number): Promise<string>;
}

const packPixels: Surroundings['packPixels'] = (rgba, { width, height }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(rgba), width, height), 0, 0);
  return canvas.toDataURL().split(',')[1];
};

async function serve(bridge: WebViewBridge): Promise<never> {
  const load = async (uri: string): Promise<Uint8Array> => {
    const pieces: Uint8Array<ArrayBuffer>[] = [];
    for (let position = 0; ;) {
      const piece = fromBase64(await bridge.readPiece(uri, position));
      if (!piece.length) return new Uint8Array(await new Blob(pieces).arrayBuffer());
      pieces.push(piece);
      position += piece.length;
    }
  };
  const answer = answerRequests({ load, packPixels, transcode });
  await bridge.started();
  for (;;)
    void answer(fromText<PdfRequest>(await bridge.nextRequest()))
      .then(toText)
      .then(bridge.reply);
}

/** The PDF host on a phone, whose own JavaScript engine has no WebAssembly. It shows nothing. */
export default function PdfWebView(props: WebViewBridge & { readonly dom?: DOMProps }): null {
  const start = useEffectEvent(() => void serve(props));
  useEffect(() => start(), []);
  return null;
}
