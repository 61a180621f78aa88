import { idFromHex, type Id } from './ids';

export const ASSET_KINDS = ['image', 'gif', 'audio', 'video', 'pdf', 'font'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export interface Asset {
  readonly id: Id;
  readonly kind: AssetKind;
  readonly mime: string;
  readonly bytes: number;
  readonly durationMs?: number;
  /** The SHA-256 of the bytes in hex: the file's name on the device, and its key on the server. */
  readonly hash: string;
}

/** The same bytes have the same id on every device, so an asset is stored once and never needs remapping. */
export const assetIdOf = (hash: string): Id =>
  idFromHex(`${hash.slice(0, 12)}8${hash.slice(13, 16)}8${hash.slice(17)}`);
