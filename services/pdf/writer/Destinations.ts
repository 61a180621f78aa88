import {
  PDFArray,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFDict,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { asDict, dictAt, isNamed, itemsAt, update, valueAt } from './objects';

type Entry = [name: PDFObject, destination: PDFObject];

const nameOf = (value: PDFObject | undefined): string | undefined =>
  value instanceof PDFName || value instanceof PDFString || value instanceof PDFHexString
    ? value.decodeText()
    : undefined;

function treeEntries(node: PDFDict | undefined, seen = new Set<PDFDict>()): Entry[] {
  if (!node || seen.has(node)) return [];
  seen.add(node);
  const own = itemsAt(node, 'Names').flatMap((item, at, items): Entry[] =>
    at % 2 ? [[items[at - 1], item]] : [],
  );
  return own.concat(
    itemsAt(node, 'Kids').flatMap((kid) => treeEntries(asDict(node.context.lookup(kid)), seen)),
  );
}

/** Tells which of a document's links lead to pages that are kept. */
export class Destinations {
  private readonly inTree: Entry[];
  private readonly named: Map<string | undefined, PDFObject>;

  constructor(
    private readonly catalog: PDFDict,
    private readonly sourcePages: readonly PDFRef[],
    private readonly kept: ReadonlySet<PDFObject>,
  ) {
    this.inTree = treeEntries(dictAt(dictAt(catalog, 'Names'), 'Dests'));
    const entries = [...(dictAt(catalog, 'Dests')?.entries() ?? []), ...this.inTree];
    this.named = new Map(entries.map(([name, value]) => [nameOf(catalog.context.lookup(name)), value]));
  }

  /** Where a link or an outline item leads, if that is within the document. */
  of(holder: PDFDict): PDFObject | undefined {
    const action = dictAt(holder, 'A');
    return valueAt(holder, 'Dest') ?? (isNamed(action, 'S', 'GoTo') ? valueAt(action, 'D') : undefined);
  }

  isKept(destination: PDFObject): boolean {
    const page = this.pageOf(this.viewOf(destination));
    return !!page && this.kept.has(page);
  }

  /** Makes a link or an outline item that gives its page by number name the page itself, since the numbers change. */
  pin(object: PDFObject): void {
    const holder = asDict(object);
    const destination = holder && this.of(holder);
    const view = destination && this.viewOf(destination);
    const page = this.pageOf(view);
    if (page) view?.set(0, page);
  }

  /** Removes the names of places on pages that are gone. */
  prune(): void {
    const { catalog } = this;
    const old = dictAt(catalog, 'Dests');
    for (const [name, value] of old?.entries() ?? []) if (!this.isKept(value)) old?.delete(name);
    const tree = dictAt(dictAt(catalog, 'Names'), 'Dests');
    const Names = this.inTree.filter(([, value]) => this.isKept(value)).flat();
    if (tree) update(tree, { Names, Kids: undefined, Limits: undefined });
  }

  private viewOf(destination: PDFObject): PDFArray | undefined {
    const name = nameOf(destination);
    const found = this.catalog.context.lookup(name === undefined ? destination : this.named.get(name));
    const view = found instanceof PDFArray ? found : valueAt(asDict(found), 'D');
    return view instanceof PDFArray ? view : undefined;
  }

  private pageOf(view: PDFArray | undefined): PDFObject | undefined {
    const first = view?.get(0);
    return first instanceof PDFNumber ? this.sourcePages[first.asNumber()] : first;
  }
}
