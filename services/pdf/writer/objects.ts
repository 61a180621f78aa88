import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

// Real files hold anything anywhere, so these give nothing where pdf-lib's own lookups would throw.

export const valueAt = (dict: PDFDict | undefined, key: string): PDFObject | undefined =>
  dict?.lookup(PDFName.of(key));

export const asDict = (value: PDFObject | undefined): PDFDict | undefined =>
  value instanceof PDFStream ? value.dict : value instanceof PDFDict ? value : undefined;

export const dictAt = (dict: PDFDict | undefined, key: string): PDFDict | undefined =>
  asDict(valueAt(dict, key));

/** The items as they are written, with references unresolved. A single value counts as a list of one. */
export function itemsAt(dict: PDFDict | undefined, key: string): PDFObject[] {
  const value = valueAt(dict, key);
  if (value instanceof PDFArray) return value.asArray();
  const single = value && dict?.get(PDFName.of(key));
  return single ? [single] : [];
}

export const isNamed = (dict: PDFDict | undefined, key: string, name: string): boolean =>
  valueAt(dict, key) === PDFName.of(name);

/** Sets the entries, and removes those given as `undefined`. */
export function update(dict: PDFDict, entries: Record<string, PDFObject | PDFObject[] | undefined>): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value) dict.set(PDFName.of(key), Array.isArray(value) ? dict.context.obj(value) : value);
    else dict.delete(PDFName.of(key));
  }
}

export function remove(dict: PDFDict | undefined, ...keys: string[]): void {
  for (const key of keys) dict?.delete(PDFName.of(key));
}

/** A plain dictionary with the same entries. pdf-lib compresses those, and not its own page objects. */
export const copyOf = (context: PDFContext, dict: PDFDict | undefined): PDFDict =>
  PDFDict.fromMapWithContext(dict?.asMap() ?? new Map(), context);

/** Deletes every object that the document no longer leads to. `visit` may cut an object's ties before they are followed. */
export function collectGarbage(context: PDFContext, visit?: (object: PDFObject) => void): void {
  const { Root, Info } = context.trailerInfo;
  const reached = new Set<PDFObject>();
  const pending: (PDFObject | undefined)[] = [Root, Info];
  while (pending.length) {
    const object = pending.pop();
    if (!object || reached.has(object)) continue;
    reached.add(object);
    visit?.(object);
    if (object instanceof PDFRef) pending.push(context.lookup(object));
    for (const child of object instanceof PDFArray ? object.asArray() : (asDict(object)?.values() ?? []))
      pending.push(child);
  }
  for (const [ref] of context.enumerateIndirectObjects()) if (!reached.has(ref)) context.delete(ref);
}
