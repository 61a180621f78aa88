import { hexToBytes } from '@noble/hashes/utils.js';
import { v4 } from 'uuid';

/** A UUID in lower case. */
export type Id = string;

export const newId = (): Id => v4();

// The uuid package's own parser refuses ids whose version bits it does not know, which other tools write.
export const idToBytes = (id: Id): Uint8Array => hexToBytes(id.replaceAll('-', ''));

export const idFromHex = (hex: string): Id =>
  `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
