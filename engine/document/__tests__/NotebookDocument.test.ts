import { aDocument, aNotebook, aPage, aStroke } from '@/testing/documents';

import { translation } from '../../geometry/matrix';
import { orderAt } from '../../model/page';
import { transformObject } from '../../objects/operations';
import { NotebookDocument } from '../NotebookDocument';

const line = (pageId, y = 10, fields = {}) =>
  aStroke(
    pageId,
    [
      [10, y],
      [50, y],
    ],
    {},
    fields,
  );

test('undo and redo walk an edit back and forth', async () => {
  const { document, page, objects } = await aDocument();
  const stroke = line(page.id);
  document.edit({ put: [stroke] });
  document.edit({ put: [transformObject(stroke, translation(5, 0))] });
  await document.undo();
  expect(objects()[0].x).toBe(10);
  await document.undo();
  expect(objects()).toEqual([]);
  await Promise.all([document.redo(), document.redo()]);
  expect(objects()[0].x).toBe(15);
});

test('edits with one step key are undone together', async () => {
  const { document, page, objects } = await aDocument();
  const step = {};
  document.edit({ put: [line(page.id)] }, step);
  document.edit({ put: [line(page.id, 20)] }, step);
  await document.undo();
  expect(objects()).toEqual([]);
  expect(document.history.canUndo.get()).toBe(false);
});

test('a cancelled gesture leaves the page and the redo stack as they were', async () => {
  const { document, page, objects } = await aDocument();
  document.edit({ put: [line(page.id)] });
  await document.undo();
  const step = {};
  document.edit({ put: [line(page.id, 20)] }, step);
  document.rollBack(step);
  expect(objects()).toEqual([]);
  await document.redo();
  expect(objects().map(({ y }) => y)).toEqual([10]);
});

test('a locked object takes no edit but unlocking, and undo is not held back', async () => {
  const { document, page, objects } = await aDocument();
  const stroke = line(page.id, 10, { locked: true });
  document.edit({ put: [stroke] });
  const moved = transformObject(stroke, translation(5, 0));
  document.edit({ put: [moved] });
  document.edit({ delete: [stroke] });
  expect(objects()).toMatchObject([{ x: 10, locked: true }]);
  document.edit({ put: [{ ...moved, locked: false }] });
  expect(objects()).toMatchObject([{ x: 10, locked: false }]);
  await document.undo();
  await document.undo();
  expect(objects()).toEqual([]);
});

test('only held pages are in memory, and undo loads the page that it needs', async () => {
  const page = aPage();
  let stored = [];
  const document = new NotebookDocument(aNotebook(), [page], async () => stored);
  await document.withPages([page.id], ([content]) => {
    document.edit({ put: [line(page.id)] });
    stored = content.all();
  });
  expect(document.content(page.id)).toBeUndefined();
  expect((await document.undo()).objects).toEqual([{ before: stored[0], after: undefined }]);
});

test('a page fits after two pages with equal order keys', () => {
  const order = orderAt([aPage({}, 'a1'), aPage({}, 'a1'), aPage({}, 'a2')], 1);
  expect(order > 'a1' && order < 'a2').toBe(true);
});
