import { aDocument, anObject, aPage, aStroke } from '@/testing/documents';

import { NotebookDocument } from '../../document/NotebookDocument';
import { newId } from '../../model/ids';
import { IdMask } from '../IdMask';
import { codeIn } from '../invite';
import { SharedDocument } from '../SharedDocument';
import { splitEdit } from '../splitEdit';

const dot = (pageId) => aStroke(pageId, [[1, 1]]);
const ids = (items) => items.map(({ id }) => id);

/** A guest of `host` as it now is, and a log between the two. */
async function join(host) {
  const pages = host.pages.get();
  const guest = new NotebookDocument(host.notebook.get(), pages, async () => []);
  await Promise.all(pages.map(({ id }) => guest.hold(id).loaded));
  const members = [new SharedDocument(host), new SharedDocument(guest)];
  let updatedAt = 0;
  async function exchange() {
    await new Promise((resolve) => setTimeout(resolve));
    const log = members.flatMap(({ copy }) => copy.outbox(0));
    for (const { id, edit } of log) {
      updatedAt++;
      for (const member of members) await member.receive({ id, edit, updatedAt });
    }
    if (log.length) await exchange();
  }
  return { guest, members, exchange };
}

test('undo takes back only one’s own edit, for everyone', async () => {
  const { document: host, page, objects } = await aDocument();
  const { guest, exchange } = await join(host);
  const [own, other] = [dot(page.id), dot(page.id)];
  host.edit({ put: [own] });
  guest.edit({ put: [other] });
  await exchange();
  await host.undo();
  await exchange();
  expect(ids(objects())).toEqual([other.id]);
  expect(ids(guest.content(page.id).all())).toEqual([other.id]);
  expect(host.history.canUndo.get()).toBe(false);
});

test('a page deleted before the session comes back with its ink', async () => {
  const { document: host, pages } = await aDocument(2);
  const stroke = dot(pages[1].id);
  host.edit({ put: [stroke] });
  host.edit({ deletePages: [pages[1].id] });
  const { guest, exchange } = await join(host);
  const { loaded } = guest.hold(pages[1].id);
  await host.undo();
  await exchange();
  expect(ids(guest.pages.get())).toEqual(ids(pages));
  expect(ids((await loaded).all())).toEqual([stroke.id]);
});

test('two people who each delete the other’s last page keep both', async () => {
  const { document: host, pages } = await aDocument(2);
  const { guest, exchange } = await join(host);
  host.edit({ deletePages: [pages[0].id] });
  guest.edit({ deletePages: [pages[1].id] });
  await exchange();
  expect([ids(host.pages.get()), ids(guest.pages.get())]).toEqual([ids(pages), ids(pages)]);
});

test('what was unshared at a restart is shared as it now is', async () => {
  const { document: host, page } = await aDocument();
  const earlier = new SharedDocument(host);
  const [kept, erased] = [dot(page.id), dot(page.id)];
  host.edit({ put: [kept, erased] });
  host.edit({ delete: [erased] });
  const { guest, members, exchange } = await join(host);
  await members[0].restate(earlier.unshared);
  await exchange();
  expect(ids(guest.content(page.id).all())).toEqual([kept.id]);
});

test('a guest’s ids are new, keep their order and links, and map back', () => {
  const mask = new IdMask(newId());
  const pages = ids([aPage(), aPage(), aPage()]).sort();
  const link = anObject(pages[0], 'link', { targetPageId: pages[1] });
  const edit = { put: [link], deletePages: pages };
  const { put, deletePages } = mask.edit(edit);
  expect(deletePages.filter((id) => pages.includes(id))).toEqual([]);
  expect([...deletePages].sort()).toEqual(deletePages);
  expect(put[0].id).not.toBe(link.id);
  expect(put[0]).toMatchObject({ pageId: deletePages[0], payload: { targetPageId: deletePages[1] } });
  expect(mask.edit(mask.edit(edit))).toEqual(edit);
});

test('a large edit is split with its page first', () => {
  const page = aPage();
  const put = Array.from({ length: 50 }, () => dot(page.id));
  const pieces = splitEdit({ put, putPages: [page] }, 2000);
  expect(pieces.length).toBeGreaterThan(3);
  expect(pieces[0].putPages).toEqual([page]);
  expect(pieces.flatMap((piece) => piece.put)).toEqual(put);
});

test.each([
  [' abc-234 ', 'ABC234'],
  ['https://notes.example/join/abc234?from=mail', 'ABC234'],
  ['abc23', undefined],
])('the code in %j is %s', (text, code) => expect(codeIn(text)).toBe(code));
