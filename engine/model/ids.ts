import { v4 } from 'uuid';

/** A UUID in lower case. */
export type Id = string;

export const newId = (): Id => v4();

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

// The uuid package's own parser refuses ids whose version bits it does not know, which other tools write.
export function idToBytes(id: Id): Uint8Array {
  const digits = id.replaceAll('-', '');
  return Uint8Array.from({ length: 16 }, (_, at) => parseInt(digits.slice(at * 2, at * 2 + 2), 16));
}

export function idFromBytes(bytes: Uint8Array): Id {
  const parts = Array.from(bytes, (byte, at) =>
    at >= 4 && at <= 10 && at % 2 === 0 ? `-${HEX[byte]}` : HEX[byte],
  );
  return parts.join('');
}
