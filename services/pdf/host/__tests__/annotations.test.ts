/** @jest-environment-options {"customExportConditions": []} */
import { degrees, PDFString } from '@cantoo/pdf-lib';

import { rectAt } from '@/engine/geometry/rect';
import { aMark, asFile, ask, exported, isMark, pagesOf, shown } from '@/testing/pdfHost';
import {
  aPdf,
  boxOfPixels,
  hasPdfTools,
  popplerPage,
  removeTempFiles,
  run,
  sharedFiles,
} from '@/testing/pdfs';

afterAll(removeTempFiles);

const withTools = hasPdfTools ? test : test.skip;
const KINDS = [
  ...['Text', 'FreeText', 'Line', 'Square', 'Circle', 'Polygon', 'PolyLine'],
  ...['Highlight', 'Underline', 'Squiggly', 'StrikeOut', 'Caret', 'Ink', 'Link'],
];

const annotated = async (annotations, rotation = 0) =>
  asFile(
    await aPdf(1, ({ context }, [page]) => {
      page.setRotation(degrees(rotation));
      for (const annotation of annotations(context))
        page.node.addAnnot(context.register(context.obj(annotation)));
    }),
  );

const look = (context, content, entries = {}) => ({
  N: context.register(context.stream(content, { Subtype: 'Form', BBox: [0, 0, 10, 10], ...entries })),
});

/** Exports the first page under opaque bars, and expects the bars over all else, and all else as it was. */
async function expectAsOnScreen(source, bars) {
  const [page, ...rest] = await pagesOf(source);
  const before = await shown(source, page);
  const file = await exported(source, [{ ...page, ops: bars.map((bar) => aMark(bar)) }, ...rest]);
  run('qpdf', '--check', file.uri);
  const [after, elsewhere] = [await shown(file, page), popplerPage(file.uri, 1)];
  const faults = { hidden: 0, changed: 0 };
  const colorAt = ({ data, width }, x, y) => data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3);
  for (let y = 0; y < before.height; y++) {
    for (let x = 0; x < before.width; x++) {
      const isWithin = (margin) =>
        bars.some(
          (bar) =>
            x >= bar.minX - margin &&
            x < bar.maxX + margin &&
            y >= bar.minY - margin &&
            y < bar.maxY + margin,
        );
      if (isWithin(-1))
        faults.hidden += [after, elsewhere].filter((picture) => !isMark(...colorAt(picture, x, y))).length;
      else if (!isWithin(1))
        faults.changed += Number(
          colorAt(before, x, y).some((value, at) => Math.abs(value - colorAt(after, x, y)[at]) > 40),
        );
    }
  }
  expect(faults).toEqual({ hidden: 0, changed: 0 });
  return { file, page };
}

const oneOfEachKind = () =>
  annotated(() =>
    KINDS.map((Subtype, at) => {
      const [left, bottom, right, top] = [300, 10 + at * 34, 380, 40 + at * 34];
      const slope = [left, bottom, right, top];
      return {
        ...{ Subtype, Rect: slope, L: slope, InkList: [slope], C: [0, 0, 1], IC: [0, 1, 0], BS: { W: 3 } },
        Vertices: [left, bottom, right, bottom, right, top],
        QuadPoints: [left, top, right, top, left, bottom, right, bottom],
        Contents: PDFString.of(`Comment ${Subtype}`),
        DA: PDFString.of('/Helv 12 Tf 1 0 0 rg'),
        A: { S: 'URI', URI: PDFString.of('https://example.com/framed') },
      };
    }),
  );

withTools('annotations that no mark touches look the same in another viewer as they did', async () => {
  const source = await oneOfEachKind();
  const file = await exported(source, [
    { ...(await pagesOf(source))[0], ops: [aMark(rectAt(10, 20, 30, 15))] },
  ]);
  const [before, after] = [source, file].map(({ uri }) => popplerPage(uri, 1));
  const changed = { ...after, data: after.data.map((value, at) => Math.abs(value - before.data[at])) };
  expect(boxOfPixels(changed, (...channels) => Math.max(...channels) > 20)).toEqual([10, 20, 40, 35]);
});

withTools('marks lie over every kind of annotation, whose comments and links are kept', async () => {
  const source = await oneOfEachKind();
  const { file, page } = await expectAsOnScreen(source, [rectAt(305, 0, 30, 500), rectAt(60, 190, 20, 160)]);
  const contents = run('qpdf', '--qdf', file.uri, '-').toString('latin1');
  for (const kind of KINDS) expect(contents).toContain(`(Comment ${kind})`);
  expect(await ask('linkAt', file, page, { x: 320, y: 30 })).toEqual({ url: 'https://example.com/framed' });
  expect(await ask('linkAt', file, page, { x: 70, y: 310 })).toEqual({ url: 'https://example.com/notes' });
});

withTools.each([0, 90, 180, 270])(
  'annotations keep their order, tint and turn on a page at %i degrees',
  async (rotation) => {
    const source = await annotated((context) => {
      const stamp = (Rect, content, entries = {}) => ({
        Subtype: 'Stamp',
        Rect,
        AP: look(context, content),
        ...entries,
      });
      const tint = { Group: { S: 'Transparency' }, Resources: { ExtGState: { Tint: { BM: 'Multiply' } } } };
      return [
        stamp([20, 20, 70, 70], '0 0 1 rg 0 0 10 10 re f'),
        stamp([50, 50, 350, 450], '0 1 0 RG 0 0 10 10 re S'),
        stamp([200, 200, 260, 240], '1 0 0 rg 0 0 10 3 re 0 0 3 10 re f', { F: 16 }),
        stamp([100, 100, 300, 300], '0 0 10 10 re f', { F: 2 }),
        {
          Subtype: 'Highlight',
          Rect: [60, 200, 300, 420],
          AP: look(context, '/Tint gs 1 1 0 rg 0 0 10 10 re f', tint),
        },
      ];
    }, rotation);
    await expectAsOnScreen(source, [rectAt(150, 150, 20, 150), rectAt(150, 230, 150, 20)]);
  },
);

test.each(['Ink', 'PolyLine'])(
  'an annotation of the kind %s shows although its rectangle is wrong',
  async (Subtype) => {
    const line = [100, 100, 150, 50, 200, 100];
    const source = await annotated(() => [
      { Subtype, Rect: [0, 0, 5, 5], InkList: [line], Vertices: line, BS: { W: 2 }, C: [1, 0, 1] },
    ]);
    const box = boxOfPixels(await shown(source, (await pagesOf(source))[0]), isMark);
    expect(box).toEqual([100, 400, 200, 450].map((side) => expect.closeTo(side, -1)));
  },
);

for (const { name, path } of sharedFiles('pdf').filter(({ name }) => /annot|ink|form/.test(name))) {
  withTools(
    `marks lie over the annotations of ${name}`,
    async () => {
      const [{ width, height }] = await pagesOf({ uri: path });
      const bars = Array.from({ length: Math.floor(width / 40) }, (_, at) =>
        rectAt(at * 40, 0, 10, Math.floor(height)),
      );
      await expectAsOnScreen({ uri: path }, bars);
    },
    60_000,
  );
}
