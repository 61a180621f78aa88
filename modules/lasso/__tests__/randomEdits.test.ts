import fc from 'fast-check';

import { subjectOf } from '@/engine/document/change';
import { NotebookDocument } from '@/engine/document/NotebookDocument';
import { addPageAfter, deletePage, duplicatePage, movePage } from '@/engine/document/pageEdits';
import { IDENTITY } from '@/engine/geometry/matrix';
import { contains, inflate } from '@/engine/geometry/rect';
import { BALLPOINT, DASHES, PEN_STYLES } from '@/engine/ink/inkStyle';
import { pageRect } from '@/engine/model/page';
import { objectFromJson, objectToJson } from '@/engine/objects/json';
import { KIND_NAMES } from '@/engine/objects/registry';
import { ALIGNMENTS, alignSelection } from '@/engine/selection/alignment';
import { clipboard, copySelection, cutSelection, pasteAt } from '@/engine/selection/clipboard';
import * as edits from '@/engine/selection/edits';
import { landmarksOf } from '@/engine/selection/extent';
import { RESTACKINGS, restackSelection } from '@/engine/selection/stacking';
import { restyleSelection } from '@/engine/selection/style';
import { clearPage, EraserTool } from '@/engine/tools/EraserTool';
import { InsertSpaceTool } from '@/engine/tools/InsertSpaceTool';
import { PenTool } from '@/engine/tools/PenTool';
import { acquireNotebook } from '@/modules/notebook/openNotebooks';
import { readContents } from '@/services/storage/notebooks';
import { storeNotebook } from '@/services/storage/storeNotebook';
import { aNotebook, anObject, aPage, aStroke } from '@/testing/documents';
import { aLasso, dragTool } from '@/testing/lasso';

const ASSET = { assetId: '11111111-1111-4111-8111-111111111111' };
const PAYLOADS = {
  text: { content: 'Cell walls', size: 14, align: 'left' },
  shape: { form: 'star', fill: '#2563EB' },
  image: ASSET,
  gif: ASSET,
  sticker: ASSET,
  audio: ASSET,
  video: ASSET,
  link: { url: 'https://example.com/' },
};

const anyObject = (pageId, kind, [x, y], fields = {}) =>
  kind === 'stroke'
    ? aStroke(
        pageId,
        [
          [x, y],
          [x + 30, y + 25],
          [x + 70, y + 5],
        ],
        {},
        fields,
      )
    : anObject(pageId, kind, PAYLOADS[kind], { x, y, ...fields });

const oneOf = (values) => fc.constantFrom(...values);
const spot = fc.tuple(fc.integer({ min: 0, max: 280 }), fc.integer({ min: 0, max: 560 }));
const path = fc.array(spot, { minLength: 1, maxLength: 5 });
const shift = fc.tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -900, max: 900 }));
const nothing = fc.constant(undefined);
const pick = (list, number) => list[number % list.length];
const pen = { ...BALLPOINT, sensitivity: 0.5, stabiliser: 0 };

/** Each kind of edit: its random argument, and how it is made. */
const EDITS = {
  write: [
    fc.tuple(path, fc.boolean()),
    ({ host, page }, [points, isHighlighter]) =>
      dragTool(new PenTool(host, { pen: { ...pen, isHighlighter } }), page, points),
  ],
  erase: [
    fc.tuple(path, oneOf(['whole', 'partial']), oneOf(['up', 'cancel'])),
    ({ host, page }, [points, mode, end]) =>
      dragTool(new EraserTool(host, { mode, size: 30, highlighterOnly: false }), page, points, { end }),
  ],
  clear: [nothing, ({ document, page }) => clearPage(document, page.id)],
  place: [
    fc.tuple(oneOf(KIND_NAMES), spot),
    ({ document, page }, [kind, at]) =>
      document.edit({ put: [anyObject(page.id, kind, at, { z: document.content(page.id).nextZ })] }),
  ],
  lasso: [path, ({ tool, page }, points) => dragTool(tool, page, points)],
  move: [shift, ({ dragBy, selected }, by) => selected().length && dragBy(...by)],
  handle: [
    fc.tuple(fc.nat(), shift),
    ({ dragFrom, handles, selected }, [number, by]) => {
      const handle = selected().length && pick(handles(), number);
      if (handle) dragFrom(handle.at, ...by);
    },
  ],
  toPage: [
    fc.nat(),
    ({ selection, document }, number) =>
      edits.moveSelectionTo(selection, pick(document.pages.get(), number), IDENTITY),
  ],
  nudge: [
    oneOf([
      { x: 1, y: 0 },
      { x: 0, y: -10 },
    ]),
    ({ selection }, by) => edits.nudgeSelection(selection, by),
  ],
  turn: [oneOf([-90, 90]), ({ selection }, degrees) => edits.turnSelection(selection, degrees)],
  flip: [oneOf(['x', 'y']), ({ selection }, axis) => edits.flipSelection(selection, axis)],
  align: [oneOf(ALIGNMENTS), ({ selection }, edge) => alignSelection(selection, edge)],
  restack: [oneOf(RESTACKINGS), ({ selection }, how) => restackSelection(selection, how)],
  restyle: [
    fc.record(
      {
        color: oneOf(['#DC2626', '#059669']),
        width: oneOf([0.5, 7.25]),
        style: oneOf(PEN_STYLES),
        dash: oneOf(DASHES),
        fill: oneOf([null, '#D97706']),
      },
      { requiredKeys: [] },
    ),
    ({ selection }, change) => restyleSelection(selection, change),
  ],
  lock: [fc.boolean(), ({ selection }, locked) => edits.lockSelection(selection, locked)],
  duplicate: [nothing, ({ selection }) => edits.duplicateSelection(selection)],
  delete: [nothing, ({ selection }) => edits.deleteSelection(selection)],
  paste: [
    fc.tuple(fc.boolean(), spot),
    ({ selection, page }, [cuts, [x, y]]) => {
      (cuts ? cutSelection : copySelection)(selection);
      pasteAt(selection, page, { x, y });
    },
  ],
  space: [
    path,
    ({ host, selection, page }, points) => {
      let done;
      dragTool(new InsertSpaceTool(host, selection, { onPush: (pushing) => (done = pushing) }), page, points);
      return done;
    },
  ],
  page: [
    oneOf([addPageAfter, duplicatePage, deletePage, (document, page) => movePage(document, page, 0)]),
    ({ document, page }, change) => change(document, page),
  ],
};

const anEdit = fc.oneof(
  ...Object.entries(EDITS).map(([name, [argument]]) =>
    fc.record({
      name: fc.constant(name),
      argument,
      pageNumber: fc.nat(3),
      chosen: fc.option(fc.array(fc.nat(), { minLength: 1, maxLength: 5 })),
    }),
  ),
);

const undated = (item) => ({ ...item, updatedAt: 0 });

function stateOf(document, shown = (item) => item) {
  const pages = document.pages.get();
  return document.withPages(
    pages.map(({ id }) => id),
    (contents) => pages.map((page, at) => [undated(page), contents[at].all().map(shown)]),
  );
}

async function aStoredNotebook() {
  const notebook = aNotebook();
  const pages = [aPage({ paper: 'lined' }, 'a0'), aPage({ width: 360, height: 640 }, 'a1')];
  const objectsOf = async (pageId) =>
    [...KIND_NAMES, ...KIND_NAMES].map((kind, at) =>
      anyObject(pageId, kind, [20 + (at % 3) * 90, 20 + at * 30], { z: at, locked: at >= KIND_NAMES.length }),
    );
  await storeNotebook({ notebook, pages, objectsOf });
  return acquireNotebook(notebook.id);
}

async function make(lasso, document, { name, argument, pageNumber, chosen }) {
  const pages = document.pages.get();
  const page = pick(pages, pageNumber);
  await Promise.all(pages.map(({ id }) => document.hold(id).loaded));
  const objects = document.content(page.id).all();
  if (chosen && objects.length) lasso.selection.set(chosen.map((number) => pick(objects, number)));
  await EDITS[name][1]({ ...lasso, document, page }, argument);
}

test('random edits of every kind undo, redo and reopen exactly, spare what is locked, and stay in reach', async () => {
  const effective = new Set();
  const property = fc.asyncProperty(fc.array(anEdit, { minLength: 10, maxLength: 25 }), async (script) => {
    const { opening, release } = await aStoredNotebook();
    const { document, saver } = await opening;
    const lasso = aLasso(document, { snaps: true });
    const original = await stateOf(document, undated);
    const expectStored = async () => {
      expect(await saver.flush()).toBe(true);
      const { notebook, pages, objectsOf } = await readContents(document.notebook.get().id);
      expect(await stateOf(new NotebookDocument(notebook, pages, objectsOf))).toEqual(
        await stateOf(document),
      );
    };
    clipboard.set([]);

    for (const edit of script) {
      const revisions = [];
      const stop = document.changes.subscribe(
        ({ objects }) => revisions.push(...objects) + effective.add(edit.name),
      );
      await make(lasso, document, edit);
      stop();
      for (const { before, after } of revisions.filter(
        (revision) => subjectOf(revision).locked || revision.before?.locked,
      )) {
        const copiedWithItsPage = edit.name === 'page' && !before;
        expect(
          copiedWithItsPage || (edit.name === 'lock' && undated({ ...before, locked: after.locked })),
        ).toEqual(copiedWithItsPage || undated(after));
      }
      for (const { after } of revisions.filter((revision) => revision.after)) {
        const page = inflate(pageRect(document.page(after.pageId)), 0.05);
        expect(landmarksOf(after).some((point) => contains(page, point))).toBe(true);
        expect(() => objectFromJson(objectToJson(after))).not.toThrow();
      }
    }

    const result = await stateOf(document, undated);
    await expectStored();
    while (await document.undo());
    expect(await stateOf(document, undated)).toEqual(original);
    await expectStored();
    while (await document.redo());
    expect(await stateOf(document, undated)).toEqual(result);
    await expectStored();
    release();
  });
  await fc.assert(property, { numRuns: 60 });
  expect([...effective].sort()).toEqual(Object.keys(EDITS).sort());
});
