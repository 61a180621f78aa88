import type { Call } from './request';

/** A stored asset as a request's body, which the platform reads from disk by itself. */
export type AssetBody = (uri: string) => Promise<unknown>;

export type TransferOptions = Pick<Call, 'signal' | 'onProgress'>;
