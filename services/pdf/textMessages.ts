/** Few enough bytes to pass as the arguments of one call. */
const BYTES_A_CALL = 8192;

function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += BYTES_A_CALL)
    binary += String.fromCharCode(...bytes.subarray(at, at + BYTES_A_CALL));
  return btoa(binary);
}

export function fromBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

/** A message as JSON. Bytes come back as bytes. */
export const toText = (message: unknown): string =>
  JSON.stringify(message, (_, value: unknown) =>
    value instanceof Uint8Array ? { $bytes: toBase64(value) } : value,
  );

export const fromText = <Message>(text: string): Message =>
  JSON.parse(text, (_, value: { $bytes?: string } | null) =>
    value?.$bytes === undefined ? value : fromBase64(value.$bytes),
  ) as Message;
