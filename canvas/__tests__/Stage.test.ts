import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { NotebookDocument } from '@/engine/document/NotebookDocument';
import { strokeKind } from '@/engine/objects/stroke';
import { PenTool } from '@/engine/tools/PenTool';
import { aNotebook, aPage, aStroke } from '@/testing/documents';
import { along, aPen, samplesOf } from '@/testing/ink';

import { PictureDisplay } from '../display/PictureDisplay';
import { Stage } from '../Stage';

const VIEW = { width: 384, height: 640, density: 1, top: 0, bottom: 0 };
const settle = () => jest.advanceTimersByTimeAsync(1000);

/** A stage on the phone's display, at a zoom of 1, with the first page's top left at (12, 0). */
async function staged(objectsOf = () => [], pageCount = 1, height = 640) {
  const pages = Array.from({ length: pageCount }, (_, at) => aPage({ width: 360, height }, `a${1000 + at}`));
  const document = new NotebookDocument(aNotebook(), pages, async (id) => objectsOf(id));
  const stage = new Stage(document);
  let picture;
  detach = stage.attach(new PictureDisplay((next) => (picture = next)));
  stage.resize(VIEW);
  await settle();
  const colorAt = (x, y) => {
    const surface = Skia.Surface.Make(VIEW.width, VIEW.height);
    surface.getCanvas().drawPicture(picture);
    const format = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    return [
      ...surface
        .getCanvas()
        .readPixels(x + 12, y, format)
        .slice(0, 3),
    ];
  };
  return { stage, document, pages, page: pages[0], colorAt };
}

let detach;
beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(async () => {
  detach();
  await settle();
  jest.restoreAllMocks();
  jest.useRealTimers();
});
jest.mock('scheduler', () => ({
  ...jest.requireActual('scheduler'),
  unstable_scheduleCallback: (_, run) => setTimeout(run),
}));

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const bar = (pageId, y, style = {}, fields = {}) =>
  aStroke(
    pageId,
    [
      [50, y],
      [150, y],
    ],
    { color: '#000000', width: 6, ...style },
    fields,
  );

function writeOn(stage, rows, pen, lift = true) {
  const samples = samplesOf(rows.map(([x, y]) => [x + 12, y]));
  stage.input.tool.set(new PenTool(stage, { pen: aPen(pen) }));
  stage.input.down({ id: 1, device: 'pen', intent: 'write', sample: samples[0] });
  for (const sample of samples.slice(1)) stage.input.move(1, [sample]);
  if (lift) stage.input.up(1, samples.at(-1));
}

test('a new stroke on a full page repaints none of the others', async () => {
  const { stage, colorAt } = await staged((id) =>
    Array.from({ length: 300 }, (_, z) => bar(id, 50 + z, {}, { z })),
  );
  const draw = jest.spyOn(strokeKind, 'draw');
  writeOn(
    stage,
    along(20, (t) => [100, 20 + 400 * t]),
    { color: '#FF0000', width: 6 },
  );
  await settle();
  expect(draw).toHaveBeenCalledTimes(1);
  expect([colorAt(100, 200), colorAt(120, 200)]).toEqual([[255, 0, 0], BLACK]);
});

test('undo repaints what lay under a stroke', async () => {
  const { stage, document, colorAt } = await staged((id) => [bar(id, 100)]);
  writeOn(
    stage,
    along(5, (t) => [100, 50 + 100 * t]),
    { color: '#FF0000', width: 6 },
  );
  await document.undo();
  await settle();
  expect([colorAt(100, 100), colorAt(100, 60)]).toEqual([BLACK, WHITE]);
});

test.each([true, false])(
  'a looping highlighter is one even tint under the ink (lifted: %s)',
  async (lift) => {
    const { stage, colorAt } = await staged((id) => [bar(id, 100)]);
    const loop = [
      ...along(40, (t) => [60 + 80 * t, 110]),
      ...along(40, (t) => [140 - 40 * t, 110 - t]),
      ...along(40, (t) => [100, 110 - 40 * t]),
    ];
    writeOn(stage, loop, { isHighlighter: true, color: '#FFFF00', opacity: 0.5, width: 12 }, lift);
    await settle();
    expect(colorAt(70, 110)[2]).toBeCloseTo(127, -1);
    expect([colorAt(120, 110), colorAt(100, 80), colorAt(100, 100)]).toEqual([
      colorAt(70, 110),
      colorAt(70, 110),
      BLACK,
    ]);
  },
);

test('a change out of sight shows as soon as it is scrolled to', async () => {
  const { stage, document, page, colorAt } = await staged(undefined, 1, 1280);
  document.edit({ put: [bar(page.id, 1100)] });
  await jest.advanceTimersByTimeAsync(50);
  stage.camera.panBy(0, -600);
  await jest.advanceTimersByTimeAsync(100);
  expect(colorAt(100, 500)).toEqual(BLACK);
});

test('only the pages near the view are in memory', async () => {
  const { stage, document, pages } = await staged(undefined, 200);
  stage.camera.showPage(pages[100].id);
  await settle();
  expect(pages.flatMap(({ id }, index) => (document.content(id) ? index : []))).toEqual([99, 100, 101]);
});
