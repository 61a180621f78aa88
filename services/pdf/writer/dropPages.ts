import { PDFNumber, PDFRef, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import type { Destinations } from './Destinations';
import { asDict, dictAt, isNamed, itemsAt, remove, update } from './objects';
import type { OutputPage } from './pageTree';

/** These describe or repeat the content of all pages. */
const WHOLE_DOCUMENT = [
  'StructTreeRoot',
  'MarkInfo',
  'Threads',
  'OpenAction',
  'PieceInfo',
  'SpiderInfo',
  'DPartRoot',
];

/** Keeps the items that lead to a kept page, or hold one that does. Gives how many show when the parent is open. */
function pruneOutline(parent: PDFDict, destinations: Destinations, seen = new Set<PDFDict>()): number {
  const kept: { ref: PDFObject; item: PDFDict }[] = [];
  const { context } = parent;
  const refAt = (dict: PDFDict, key: string): PDFObject | undefined => itemsAt(dict, key)[0];
  let showing = 0;
  for (let ref = refAt(parent, 'First'); ref;) {
    const item = asDict(context.lookup(ref));
    if (!item || seen.has(item)) break;
    seen.add(item);
    const destination = destinations.of(item);
    const leadsSomewhere = destination ? destinations.isKept(destination) : !!dictAt(item, 'A');
    if (!leadsSomewhere) remove(item, 'Dest', 'A');
    remove(item, 'SE');
    const below = pruneOutline(item, destinations, seen);
    if (leadsSomewhere || below) {
      kept.push({ ref, item });
      showing += 1 + below;
    }
    ref = refAt(item, 'Next');
  }
  kept.forEach(({ item }, at) => update(item, { Prev: kept[at - 1]?.ref, Next: kept[at + 1]?.ref }));
  update(parent, {
    First: kept[0]?.ref,
    Last: kept.at(-1)?.ref,
    Count: showing ? PDFNumber.of(showing) : undefined,
  });
  return showing;
}

/** Keeps the form fields that show on a kept page, and says whether any does. */
function pruneFields(
  parent: PDFDict,
  key: string,
  shown: ReadonlySet<PDFObject>,
  seen = new Set<PDFDict>(),
): boolean {
  seen.add(parent);
  const kept = itemsAt(parent, key).filter((ref) => {
    const field = asDict(parent.context.lookup(ref));
    if (shown.has(ref)) return true;
    if (!field || seen.has(field)) return false;
    const hasShownKid = pruneFields(field, 'Kids', shown, seen);
    // A button that resets or sends the form may name it too, and would keep its value in the file.
    if (!hasShownKid && ref instanceof PDFRef) parent.context.delete(ref);
    return hasShownKid;
  });
  update(parent, { [key]: kept });
  return kept.length > 0;
}

const annotationsOn = (pages: readonly OutputPage[]): Set<PDFObject> =>
  new Set(pages.flatMap(({ dict }) => itemsAt(dict, 'Annots')));

/** Takes the fields that no page shows any more out of the document's form. */
export function pruneForm(catalog: PDFDict, pages: readonly OutputPage[]): void {
  const form = dictAt(catalog, 'AcroForm');
  if (form) pruneFields(form, 'Fields', annotationsOn(pages));
}

/** Cuts every tie that the document and the `pages` that stay have to the `dropped` ones. */
export function dropPages(
  catalog: PDFDict,
  dropped: readonly PDFRef[],
  pages: readonly OutputPage[],
  destinations: Destinations,
): void {
  const { context } = catalog;
  for (const { dict } of pages) {
    const Annots = itemsAt(dict, 'Annots').filter((item) => {
      const annotation = asDict(context.lookup(item));
      const destination = annotation && destinations.of(annotation);
      if (!destination || destinations.isKept(destination)) return true;
      remove(annotation, 'Dest', 'A');
      return !isNamed(annotation, 'Subtype', 'Link');
    });
    update(dict, { Annots, B: undefined, PieceInfo: undefined });
  }
  const outline = dictAt(catalog, 'Outlines');
  if (outline) pruneOutline(outline, destinations);
  destinations.prune();

  remove(dictAt(catalog, 'AcroForm'), 'XFA', 'CO');
  remove(catalog, ...WHOLE_DOCUMENT);
  const shown = annotationsOn(pages);
  const theirAnnotations = dropped.flatMap((ref) => itemsAt(asDict(context.lookup(ref)), 'Annots'));
  for (const ref of [...dropped, ...theirAnnotations])
    if (ref instanceof PDFRef && !shown.has(ref)) context.delete(ref);
}
