const COLLECTION_TAG = 0x74746366;
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;

/** One face as a font file of its own, since Skia and PDF take only those. A single font is returned as it is. */
export function standaloneFace(bytes: Uint8Array, faceIndex: number): Uint8Array {
  const source = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (source.getUint32(0) !== COLLECTION_TAG) return bytes;
  const start = source.getUint32(HEADER_BYTES + faceIndex * 4);
  const tables = Array.from({ length: source.getUint16(start + 4) }, (_, at) => {
    const record = HEADER_BYTES + at * RECORD_BYTES;
    const offset = source.getUint32(start + record + 8);
    return { record, data: bytes.subarray(offset, offset + source.getUint32(start + record + 12)) };
  });
  const padded = (length: number): number => Math.ceil(length / 4) * 4;

  let end = HEADER_BYTES + tables.length * RECORD_BYTES;
  const face = new Uint8Array(tables.reduce((sum, { data }) => sum + padded(data.length), end));
  face.set(bytes.subarray(start, start + end));
  for (const { record, data } of tables) {
    new DataView(face.buffer).setUint32(record + 8, end);
    face.set(data, end);
    end += padded(data.length);
  }
  return face;
}
