import { PDFName, PDFNumber, type PDFDict, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

import { sourcePage, type PlainCopy } from '../host/plainCopy';
import type { ExportPlan } from '../protocol';
import { asDict, copyOf, dictAt, isNamed, itemsAt, remove, update } from './objects';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'].map((key) => PDFName.of(key));

export interface OutputPage {
  readonly ref: PDFRef;
  readonly dict: PDFDict;
}

/** The page with all that it inherits, so that it can leave its place in the tree. */
function standingAlone(page: PDFDict): PDFDict {
  const alone = copyOf(page.context, page);
  const ancestors = new Set<PDFDict>();
  for (let node = dictAt(page, 'Parent'); node && !ancestors.has(node); node = dictAt(node, 'Parent')) {
    ancestors.add(node);
    for (const [key, value] of node.entries())
      if (INHERITED.includes(key) && !alone.has(key)) alone.set(key, value);
  }
  return alone;
}

/** An annotation belongs to one page, so a page that appears again gets copies. */
function copyAnnotations(page: PDFDict): void {
  const { context } = page;
  const copies = itemsAt(page, 'Annots')
    .map((item) => copyOf(context, asDict(context.lookup(item))))
    .filter((annotation) => !isNamed(annotation, 'Subtype', 'Popup'));
  for (const copy of copies) remove(copy, 'P', 'Popup', 'IRT', 'StructParent');
  update(page, { Annots: copies.map((copy) => context.register(copy)), StructParents: undefined });
}

/**
 * Gives the document exactly the planned pages. The source's pages keep their object numbers, so that links and the
 * outline still lead to them.
 */
export function arrangePages(document: PDFDocument, plan: ExportPlan, source?: PlainCopy): OutputPage[] {
  const { context, catalog } = document;
  const used = new Set<PDFRef>();
  const pages = plan.pages.map(({ width, height, pageNo }): OutputPage => {
    const original = source && pageNo ? sourcePage(source, pageNo) : undefined;
    if (!source || !pageNo || !original) {
      const dict = context.obj({ MediaBox: [0, 0, width, height], Resources: {} });
      return { dict, ref: context.nextRef() };
    }
    const dict = standingAlone(original);
    const ref = source.pageRefs[pageNo - 1];
    const isRepeat = used.has(ref);
    used.add(ref);
    if (isRepeat) copyAnnotations(dict);
    return { dict, ref: isRepeat ? context.nextRef() : ref };
  });

  const tree = context.obj({ Type: 'Pages' });
  const Parent = context.register(tree);
  update(tree, { Kids: pages.map(({ ref }) => ref), Count: PDFNumber.of(pages.length) });
  update(catalog, { Pages: Parent });
  for (const { ref, dict } of pages) {
    update(dict, { Type: PDFName.of('Page'), Parent });
    context.assign(ref, dict);
  }
  const isAsItWas =
    pages.length === source?.pageRefs.length && pages.every(({ ref }, at) => ref === source.pageRefs[at]);
  if (!isAsItWas) remove(catalog, 'PageLabels');
  return pages;
}
