import { readAsStringAsync } from 'expo-file-system/legacy';
import { File } from 'expo-file-system';
import { createElement, useState, useSyncExternalStore, type ReactElement } from 'react';

import { Watched } from '@/engine/events';

import PdfWebView, { type WebViewBridge } from './host/PdfWebView';
import type { Connect, PdfReply } from './protocol';
import { fromText, toText } from './textMessages';

const PIECE_BYTES = 1024 * 1024;
/** Out of sight but still laid out, since the system may suspend a web view that has no size. */
const HIDDEN = { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' } as const;

/** Set once the host is first needed. */
const bridge = new Watched<WebViewBridge | undefined>(undefined);

async function readPiece(uri: string, position: number): Promise<string> {
  const length = Math.min(PIECE_BYTES, new File(uri).size - position);
  // Only the legacy call turns a part of a file into base64 off the JavaScript thread.
  return length > 0 ? readAsStringAsync(uri, { encoding: 'base64', position, length }) : '';
}

export const connect: Connect = (onReply, onStopped) => {
  const queue: string[] = [];
  let taker: ((request: string) => void) | undefined;
  let hasRun = false;
  const deliver = (): void => {
    const request = taker && queue.shift();
    if (!request) return;
    taker?.(request);
    taker = undefined;
  };
  bridge.set({
    readPiece,
    reply: async (text) => onReply(fromText<PdfReply>(text)),
    nextRequest: () =>
      new Promise((resolve) => {
        taker = resolve;
        deliver();
      }),
    async started() {
      taker = undefined;
      if (hasRun) {
        queue.length = 0;
        onStopped();
      }
      hasRun = true;
    },
  });
  return (request) => {
    queue.push(toText(request));
    deliver();
  };
};

/** Mounted once, at the app's root. */
export function PdfHostView(): ReactElement | null {
  const props = useSyncExternalStore(bridge.subscribe, bridge.get);
  const [key, setKey] = useState(0);
  // Expo would only reload it, but Android cannot use a web view again once it has ended its process.
  const dom = { containerStyle: HIDDEN, onRenderProcessGone: () => setKey(key + 1) };
  return props ? createElement(PdfWebView, { ...props, key, dom }) : null;
}
