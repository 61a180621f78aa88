import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';

import { contentText } from './contentText';
import { asDict, copyOf, dictAt, isNamed, update } from './objects';

/** The kinds of resource that can hold what a page shows. */
const KINDS = ['XObject', 'Pattern', 'Shading', 'Font', 'ExtGState'];
const NAME = /\/[^\0\s/[\]<>(){}%]*/g;

const unescaped = (name: string): string =>
  name.replace(/#([\da-f]{2})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

const namesIn = (owner: PDFObject): string[] => (contentText(owner).match(NAME) ?? []).map(unescaped);

/** A form or a Type 3 font with no resources of its own draws with its page's. */
function namesBorrowedBy(resource: PDFObject | undefined): string[] {
  const dict = asDict(resource);
  const draws = isNamed(dict, 'Subtype', 'Form') || isNamed(dict, 'Subtype', 'Type3');
  return resource && dict && draws && !dictAt(dict, 'Resources') ? namesIn(resource) : [];
}

function narrowed(resources: PDFDict, names: Set<string>): PDFDict {
  const { context } = resources;
  const tables = KINDS.map((kind) => [kind, copyOf(context, dictAt(resources, kind))] as const);
  const entries = tables.flatMap(([, table]) =>
    table.entries().map(([key, value]) => ({ table, key, value })),
  );
  const isUsed = ({ key }: (typeof entries)[number]): boolean => names.has(unescaped(key.asString()));
  for (let known = -1; known < names.size;) {
    known = names.size;
    for (const { value } of entries.filter(isUsed))
      for (const name of namesBorrowedBy(context.lookup(value))) names.add(name);
  }
  for (const entry of entries) if (!isUsed(entry)) entry.table.delete(entry.key);
  const result = copyOf(context, resources);
  update(result, Object.fromEntries(tables));
  return result;
}

/**
 * Leaves a page, form or font only the resources that it names. Many files give all their pages one list, through
 * which the pictures of dropped pages would stay in the file.
 */
export function pruneResources(owner: PDFObject): void {
  const dict = asDict(owner);
  const resources = dictAt(dict, 'Resources');
  if (dict && resources) update(dict, { Resources: narrowed(resources, new Set(namesIn(owner))) });

  // A form's default resources may be that same list, and need only its fonts.
  const defaults = dictAt(dict, 'DR');
  if (dict && defaults) update(dict, { DR: dict.context.obj({ Font: dictAt(defaults, 'Font') }) });
}
