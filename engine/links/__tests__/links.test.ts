import { addPagesAfter, deletePage, movePage, setupLike } from '@/engine/document/pageEdits';
import { centerOf } from '@/engine/geometry/rect';
import { objectFromJson, objectToJson } from '@/engine/objects/json';
import { mapReferences } from '@/engine/objects/operations';
import { templateSetups } from '@/engine/planner/sequence';
import { aDocument, anObject, aSample, aToolHost } from '@/testing/documents';

import { linkAreasOf, targetAt } from '../linkAreas';
import { putLink } from '../linkEdits';
import { LinkTool } from '../LinkTool';

function mark(document, page, from, to = from) {
  let place;
  const tool = new LinkTool(aToolHost(document), (marked) => (place = marked));
  tool.down(aSample(...from), { page, device: 'pen' });
  tool.move([aSample(...to)]);
  tool.up(aSample(...to));
  return place;
}

const tap = (document, page, point) =>
  targetAt(page, document.content(page.id), document.pages.get(), point, 4);

test('a drag along a line makes an area that can be tapped, and a tap on it edits that link', async () => {
  const { document, page, objects } = await aDocument();
  await putLink(document, mark(document, page, [200, 100], [100, 100]), { url: 'https://example.com' });
  expect(objects()).toMatchObject([{ kind: 'link', x: 100, y: 92, w: 100, h: 16 }]);
  await putLink(document, mark(document, page, [150, 100]), { url: 'https://example.org' });
  expect(objects()).toHaveLength(1);
  expect(tap(document, page, { x: 150, y: 100 })).toEqual({ url: 'https://example.org' });
  expect(tap(document, page, { x: 150, y: 130 })).toBeUndefined();
});

test('a labelled link stays on its page, and survives the notebook file', async () => {
  const { document, page, objects } = await aDocument();
  await putLink(document, mark(document, page, [590, 2]), {
    targetPageId: page.id,
    label: { text: 'Top', w: 80, h: 24 },
  });
  const [link] = objects();
  expect(link).toMatchObject({ x: page.width - 80, y: 0, w: 80, h: 24 });
  expect(objectFromJson(JSON.parse(JSON.stringify(objectToJson(link))))).toEqual(link);
  expect(mapReferences(link, () => 'copy').payload.targetPageId).toBe('copy');
  expect(() => anObject(page.id, 'link', {})).toThrow('A link needs');
});

test('a page link survives reordering, and export leaves out dead and unsafe links', async () => {
  const { document, pages, page, objects } = await aDocument(3);
  const put = [{ targetPageId: pages[2].id }, { url: 'javascript:alert(1)' }, { url: 'example.com' }].map(
    (payload, at) => anObject(page.id, 'link', payload, { y: at * 100, z: at }),
  );
  document.edit({ put });
  movePage(document, pages[2], 0);
  const exported = () =>
    linkAreasOf(page, objects(), document.pages.get()).map(({ pageId, url }) => pageId ?? url);
  expect(exported()).toEqual([pages[2].id, 'https://example.com']);
  deletePage(document, pages[2]);
  expect(exported()).toEqual(['https://example.com']);
  expect(tap(document, page, { x: 10, y: 10 })).toEqual({ pageId: pages[2].id });
});

test("a month's rows lead to its weeks, except under a text box", async () => {
  const { document, page } = await aDocument();
  const template = { kind: 'monthly', day: '2024-03-15', weekStart: 0 };
  const grid = addPagesAfter(document, page, templateSetups(setupLike(page), template));
  await document.hold(grid.id).loaded;
  const weeks = document.pages.get().slice(2);
  const areas = linkAreasOf(grid, [], document.pages.get());
  expect(areas.map(({ rect }) => tap(document, grid, centerOf(rect)).pageId)).toEqual(
    weeks.map(({ id }) => id),
  );

  const point = centerOf(areas[0].rect);
  document.edit({ put: [anObject(grid.id, 'text', { content: 'Dentist', size: 12, align: 'left' }, point)] });
  expect(tap(document, grid, point)).toBeUndefined();
});
