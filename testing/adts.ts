/** A frame of bare AAC-LC, 44.1 kHz in stereo, around any bytes. */
export function anAdtsFrame(content) {
  const length = 7 + content.length;
  return [
    0xff,
    0xf1,
    0x50,
    0x80 | (length >> 11),
    (length >> 3) & 0xff,
    ((length & 7) << 5) | 0x1f,
    0xfc,
    ...content,
  ];
}
