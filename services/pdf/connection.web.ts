import type { Connect, PdfReply } from './protocol';

export const connect: Connect = (onReply, onStopped) => {
  let worker: Worker | undefined;
  const start = (): Worker => {
    const started = new Worker(new URL('./host/worker', window.location.href));
    started.onmessage = ({ data }: MessageEvent<PdfReply>) => onReply(data);
    started.onerror = () => {
      started.terminate();
      worker = undefined;
      onStopped();
    };
    return started;
  };
  return (request) => (worker ??= start()).postMessage(request);
};

/** A Worker needs no place among the views. */
export const PdfHostView = (): null => null;
