import { arrayAsString, decodePDFRawStream, PDFRawStream, PDFStream, type PDFObject } from '@cantoo/pdf-lib';
import { Unzlib } from 'fflate';

import { asDict, dictAt, itemsAt } from './objects';

/** Viewers show a compressed stream up to where it was cut off, and nothing of one that is no such stream. */
function salvaged({ contents }: PDFRawStream): string {
  let text = '';
  try {
    new Unzlib((bytes) => (text += arrayAsString(bytes))).push(contents);
    return text;
  } catch {
    return '';
  }
}

function streamText(stream: PDFObject | undefined): string {
  if (!(stream instanceof PDFRawStream)) return '';
  try {
    return arrayAsString(decodePDFRawStream(stream).decode());
  } catch {
    return salvaged(stream);
  }
}

/** The operators that draw a page, a form or a Type 3 font, with a character for each byte. */
export function contentText(owner: PDFObject): string {
  if (owner instanceof PDFStream) return streamText(owner);
  const dict = asDict(owner);
  return [...itemsAt(dict, 'Contents'), ...(dictAt(dict, 'CharProcs')?.values() ?? [])]
    .map((item) => streamText(dict?.context.lookup(item)))
    .join('\n');
}
