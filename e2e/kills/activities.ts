import { createHash } from 'node:crypto';

import { aPdf } from '../../testing/pdfs';
import { expect, pageReady, pickFiles, press } from '../support/app';
import { notebookFile, strokeJson } from '../support/files';
import { draw, line } from '../support/pointers';
import { markOf, sha256 } from './summary';

// An activity gets ready and gives `{ title, run, mayHold, settled }`. The browser is killed during `run`. After that
// the device must hold one of `mayHold(oldBefore)`, where `undefined` is no notebook, and sync must bring both sides
// to `settled`, or without one to what the device held.

export const NOTES = 'Notes';
export const SHARED = 'Shared';

const INK = '#111827';
const spot = (at) => [40 + (at % 50) * 10, 40 + Math.floor(at / 50) * 10];
const dashFrom = ([x, y]) => line([x, y], [x + 6, y + 3], 3);
const SPOTS = Array.from({ length: 500 }, (_, at) => spot(at));

/** Large enough to be stored in several transactions. */
const manyPages = (color) => ({
  pages: Array(12).fill(SPOTS.map((at) => markOf(color, at)).sort()),
  assets: [],
});

export async function aNotebookFile(title) {
  const pages = Array(12).fill(SPOTS.map((at) => strokeJson(dashFrom(at), { color: INK })));
  return { button: 'Open file', file: await notebookFile(pages, { title }), whole: manyPages(INK) };
}

export async function aPdfFile(title) {
  // A comment of 2 MB makes the bytes new, and copying them a good part of the import.
  const comment = `%${createHash('shake256', { outputLength: 2 ** 20 })
    .update(title)
    .digest('hex')}\n`;
  const pdf = Buffer.from(await aPdf(40));
  const buffer = Buffer.concat([
    pdf,
    Buffer.from(`\n${comment}`),
    pdf.subarray(pdf.lastIndexOf('startxref')),
  ]);
  return {
    button: 'Import PDF',
    file: { name: `${title}.pdf`, mimeType: 'application/pdf', buffer },
    whole: { pages: Array(40).fill([]), assets: [sha256(buffer)] },
  };
}

export async function importFile({ page }, { button, file }) {
  await pickFiles(page, button, file);
  await pageReady(page);
}

async function writing({ device, library }) {
  await device.open(NOTES);
  const { page } = device;
  const states = [{ marks: library.get(NOTES).pages[0], doneAt: 0 }];
  async function edit(marks, act) {
    const state = { marks, doneAt: Infinity };
    states.push(state);
    await act();
    state.doneAt = Date.now();
  }
  return {
    title: NOTES,
    isEndless: true,
    async run() {
      for (let step = 1; ; step++) {
        const { marks } = states.at(-1);
        // The page's 3,500 spots are reused after that, by strokes that still count one by one.
        const at = spot(marks.length % 3500);
        if (step % 7 === 0) await edit(states.at(-2).marks, () => page.keyboard.press('ControlOrMeta+z'));
        else await edit([...marks, markOf(INK, at)].sort(), () => draw(page, dashFrom(at)));
      }
    },
    mayHold: (oldBefore) =>
      states
        .slice(states.findLastIndex(({ doneAt }) => doneAt <= oldBefore))
        .map(({ marks }) => ({ pages: [marks], assets: [] })),
  };
}

const importing = (make) =>
  async function ({ device, title }) {
    const made = await make(title);
    let isShown = false;
    return {
      title,
      async run() {
        await importFile(device, made);
        isShown = true;
      },
      mayHold: () => (isShown ? [made.whole] : [made.whole, undefined]),
    };
  };

const uploading = (make) =>
  async function ({ device, title }) {
    const made = await make(title);
    await device.setOffline(true);
    await importFile(device, made);
    await press(device.page, 'Back');
    const card = await device.cards(title);
    await expect(card).toContainText('Pending');
    return {
      title,
      async run() {
        await Promise.all([
          device.page.waitForResponse(
            (reply) => reply.request().method() === 'PUT' && /\/notebooks\//.test(reply.url()),
          ),
          device.setOffline(false),
        ]);
      },
      mayHold: () => [made.whole],
    };
  };

async function downloading({ device, cloud, library, round }) {
  const color = `#${String(round).padStart(6, '0')}`;
  const card = await device.cards(SHARED);
  await device.setOffline(true);
  await cloud.recolor(SHARED, color);
  return {
    title: SHARED,
    async run() {
      await Promise.all([device.page.waitForResponse(/\/notebooks\/./), device.setOffline(false)]);
      await card.getByText('Synced').waitFor();
    },
    mayHold: () => [library.get(SHARED), manyPages(color)],
    settled: manyPages(color),
  };
}

/** Taken in turn. */
export const ACTIVITIES = [
  ['writing', writing],
  ['importing a PDF', importing(aPdfFile)],
  ['opening a notebook file', importing(aNotebookFile)],
  ['uploading a PDF', uploading(aPdfFile)],
  ['downloading', downloading],
  ['writing', writing],
  ['uploading ink', uploading(aNotebookFile)],
];
