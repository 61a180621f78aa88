import {
  PDFCrossRefStream,
  PDFInvalidObject,
  PDFObjectStream,
  PDFRef,
  PDFStream,
  PDFTrailer,
  typedArrayFor,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

/** Far more than pdf-lib's default, with which a file of many small objects grows by a quarter. */
const OBJECTS_A_STREAM = 1000;
/** The kinds of entry in a cross-reference stream. */
const ENTRY = { free: 0, atOffset: 1, inStream: 2 } as const;

type Entry = NonNullable<Parameters<typeof PDFCrossRefStream.of>[1]>[number];

interface Part {
  sizeInBytes(): number;
  copyBytesInto(buffer: Uint8Array, offset: number): number;
}

const text = (value: string): Part => ({
  sizeInBytes: () => value.length,
  copyBytesInto(buffer, offset) {
    buffer.set(typedArrayFor(value), offset);
    return value.length;
  },
});

const fitsInStream = (ref: PDFRef, object: PDFObject): boolean =>
  ref.generationNumber === 0 && !(object instanceof PDFStream || object instanceof PDFInvalidObject);

/**
 * The document as a file with object streams. pdf-lib's own writer searches its whole cross-reference table for each
 * object that it adds, which takes seconds from about 30,000 objects on.
 */
export function serialize(context: PDFContext): Uint8Array {
  const parts: Part[] = [];
  const entries: Entry[] = [{ type: ENTRY.free, ref: PDFRef.of(0, 65_535), nextFreeObjectNumber: 0 }];
  let size = 0;
  const write = (...added: Part[]): void => {
    parts.push(...added);
    for (const part of added) size += part.sizeInBytes();
  };
  const writeObject = ({ objectNumber, generationNumber }: PDFRef, object: PDFObject): void =>
    write(text(`${objectNumber} ${generationNumber} obj\n`), object, text('\nendobj\n'));
  const place = (ref: PDFRef): void => void entries.push({ type: ENTRY.atOffset, ref, offset: size });

  write(context.header, text('\n'));
  const small: [PDFRef, PDFObject][] = [];
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (fitsInStream(ref, object)) {
      small.push([ref, object]);
    } else {
      place(ref);
      writeObject(ref, object);
    }
  }
  while (small.length) {
    const objects = small.splice(0, OBJECTS_A_STREAM);
    const objectStreamRef = context.nextRef();
    objects.forEach(([ref], index) => entries.push({ type: ENTRY.inStream, ref, objectStreamRef, index }));
    place(objectStreamRef);
    writeObject(objectStreamRef, PDFObjectStream.withContextAndObjects(context, objects));
  }

  const [tableRef, tableOffset] = [context.nextRef(), size];
  const { Root, Info, ID } = context.trailerInfo;
  place(tableRef);
  entries.sort((a, b) => a.ref.objectNumber - b.ref.objectNumber);
  const trailer = context.obj({ Size: tableRef.objectNumber + 1, Root, Info, ID });
  writeObject(tableRef, PDFCrossRefStream.of(trailer, entries));
  write(PDFTrailer.forLastCrossRefSectionOffset(tableOffset));

  const bytes = new Uint8Array(size);
  parts.reduce((offset, part) => offset + part.copyBytesInto(bytes, offset), 0);
  return bytes;
}
