import type { JSZipStreamHelper } from 'jszip';

const TURN_MS = 8;

/** JSZip yields only to microtasks on React Native, so a long stream is paused now and then for frames and touches. */
export function drain(
  stream: JSZipStreamHelper<Uint8Array>,
  take: (chunk: Uint8Array) => void,
  pace: () => Promise<void> = async () => {},
): Promise<void> {
  return new Promise((resolve, reject) => {
    let turnEnd = Date.now() + TURN_MS;
    let failed = false;
    const fail = (error: unknown): void => {
      failed = true;
      stream.pause();
      reject(error);
    };
    const resume = (): void => {
      turnEnd = Date.now() + TURN_MS;
      if (!failed) stream.resume();
    };
    const onData = (chunk: Uint8Array): void => {
      try {
        if (!failed) take(chunk);
      } catch (error) {
        fail(error);
      }
      if (Date.now() < turnEnd) return;
      turnEnd = Infinity;
      stream.pause();
      setTimeout(() => void pace().then(resume));
    };
    stream.on('data', onData).on('error', fail).on('end', resolve).resume();
  });
}
