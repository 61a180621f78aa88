import { NotebookDocument } from '@/engine/document/NotebookDocument';
import { newId } from '@/engine/model/ids';
import { createPage, pageDimensions } from '@/engine/model/page';
import { objectFromJson } from '@/engine/objects/json';

export const aNotebook = (fields = {}) => ({
  id: newId(),
  title: 'Biology',
  coverColor: '#6366F1',
  paperDefault: 'blank',
  pageSize: 'a4',
  createdAt: 1,
  updatedAt: 1,
  ...fields,
});

export const aPage = (setup = {}, order = 'a0') =>
  createPage({ ...pageDimensions('a4', false), ...setup }, order);

/** An object as a notebook file would give it. */
export const anObject = (pageId, kind, payload, fields = {}) =>
  objectFromJson({
    id: newId(),
    pageId,
    kind,
    x: 0,
    y: 0,
    w: 100,
    h: 40,
    payload,
    updatedAt: '2027-01-01T00:00:00Z',
    ...fields,
  });

/** A stroke through `[x, y]` points on the page. */
export const aStroke = (pageId, points, style = {}, fields = {}) =>
  anObject(
    pageId,
    'stroke',
    {
      points: points.map(([x, y, pressure = 0.5], at) => [x, y, pressure, at * 8]),
      color: '#111827',
      width: 2,
      style: 'ballpoint',
      ...style,
    },
    fields,
  );

/** A document with empty pages, all in memory. */
export async function aDocument(pageCount = 1, setup = {}) {
  const pages = Array.from({ length: pageCount }, (_, at) => aPage(setup, `a${at}`));
  const document = new NotebookDocument(aNotebook(), pages, async () => []);
  await Promise.all(pages.map(({ id }) => document.hold(id).loaded));
  return { document, pages, page: pages[0], objects: (page = pages[0]) => document.content(page.id).all() };
}

/** A tool host that keeps its sketches for a test to read. */
export function aToolHost(document, zoom = 1) {
  const sketches = [];
  return {
    document,
    sketches,
    zoom: () => zoom,
    sketch(pageId, style) {
      const sketch = {
        style,
        tail: [],
        settled: [],
        dismissed: false,
        update(tail, settled = []) {
          sketch.tail = tail;
          sketch.settled.push(...settled);
        },
        dismiss: () => void (sketch.dismissed = true),
      };
      sketches.push(sketch);
      return sketch;
    },
    hide: () => () => {},
    lift: () => ({ place() {}, drop() {} }),
    locate: (pageId, point) => ({ page: document.page(pageId), point }),
    tick() {},
  };
}

export const aSample = (x, y, fields = {}) => ({
  x,
  y,
  pressure: 0.5,
  tilt: 0,
  time: 0,
  constrained: false,
  ...fields,
});
