import axios, {
  isAxiosError,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { REQUEST_SILENCE_MS } from '@/constants/sync';
import { ApiFailure } from '@/engine/api/ApiFailure';
import { errorSchema } from '@/engine/api/errors';

import { serverAddress } from '../account/account';

export interface Call extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'responseType' | 'transformRequest'
> {
  /** A path on the server. */
  readonly url: string;
  readonly headers?: Record<string, string | undefined>;
  readonly signal?: AbortSignal;
  /** Of the download for a GET, and of the upload otherwise. */
  onProgress?(bytesDone: number, bytesTotal?: number): void;
}

function failureOf(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body: unknown = error.response?.data;
  try {
    const refusal = errorSchema.parse(
      body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body,
    );
    return new ApiFailure(refusal.code, refusal.message);
  } catch {
    return new ApiFailure('unreachable', error.message);
  }
}

/** Calls a route that needs no account. It fails with an `ApiFailure`, also when `signal` aborts it. */
export async function request<Body = unknown>({
  onProgress,
  signal,
  ...call
}: Call): Promise<AxiosResponse<Body>> {
  const baseURL = serverAddress.get();
  if (!baseURL || signal?.aborted) throw new ApiFailure('unreachable');
  // axios's own timeout covers the whole transfer, which for a large file has no sensible limit.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let silence = setTimeout(abort, REQUEST_SILENCE_MS);
  const follow =
    (reported: boolean) =>
    ({ loaded, total }: AxiosProgressEvent): void => {
      clearTimeout(silence);
      silence = setTimeout(abort, REQUEST_SILENCE_MS);
      if (reported) onProgress?.(loaded, total);
    };
  const sends = (call.method ?? 'GET') !== 'GET';
  signal?.addEventListener('abort', abort);
  try {
    return await axios.request<Body>({
      ...call,
      baseURL,
      allowAbsoluteUrls: false,
      withCredentials: true,
      signal: controller.signal,
      onUploadProgress: follow(sends),
      onDownloadProgress: follow(!sends),
    });
  } catch (error) {
    throw failureOf(error);
  } finally {
    clearTimeout(silence);
    signal?.removeEventListener('abort', abort);
  }
}
