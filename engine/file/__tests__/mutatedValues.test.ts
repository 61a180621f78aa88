import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { edgeMutations, someMutations } from '@/testing/mutations';

import { clientMessageSchema, serverMessageSchema } from '../../api/sessions';
import { editToJson } from '../../api/sharedEdit';
import { objectToJson } from '../../objects/json';
import { boundsOf, drawingOf } from '../../objects/operations';
import { kindOf } from '../../objects/registry';
import { backdropOf } from '../../paper/backdrop';
import { FileRefusal } from '../FileRefusal';
import { readNotebookFile } from '../readNotebookFile';
import { writeNotebookFile } from '../writeNotebookFile';

// Changed bytes nearly always fail a zip's checksum. These are sound files and messages that hold odd values.

const EVERY_KIND = readFileSync('testing/released/1.0/notebook.hnp');
/** The cap on time and memory: one small page or object never draws more than this many numbers. */
const DRAWN_NUMBERS_MAX = 2_000_000;

function numbersIn(value) {
  if (typeof value === 'number') {
    if (!Number.isFinite(value)) throw new Error(`${value} is drawn`);
    return 1;
  }
  if (!value || typeof value !== 'object') return 0;
  let count = 0;
  for (const child of Symbol.iterator in value ? value : Object.values(value)) count += numbersIn(child);
  return count;
}

function checkDrawing(drawing) {
  const count = numbersIn(drawing);
  if (count > DRAWN_NUMBERS_MAX) throw new Error(`${count} numbers are drawn`);
}

function checkObject(object, page) {
  const { packing } = kindOf(object);
  const stored = packing ? { ...object, ...packing.unpack(packing.pack(object)) } : object;
  checkDrawing([boundsOf(stored), drawingOf(stored, page)]);
}

/** Whatever is let in must be fit to draw, to store, and to read again once it is written. */
async function tryMutations(original, read, check) {
  const faults = [];
  const counts = { taken: 0, refused: 0 };
  for (const { json, change } of [...edgeMutations(original), ...someMutations(original, 100)]) {
    try {
      const taken = await read(json);
      counts[taken ? 'taken' : 'refused']++;
      if (taken) await check(taken);
    } catch (error) {
      faults.push(`${change}: ${error.message.replace(/\s+/g, ' ').slice(0, 200)}`);
    }
  }
  expect(faults).toEqual([]);
  expect(Math.min(counts.taken, counts.refused)).toBeGreaterThan(0);
}

async function readWhole(bytes) {
  const file = await readNotebookFile(bytes);
  return { file, objects: await Promise.all(file.pages.map(({ id }) => file.objectsOf(id))) };
}

test.each(['notebook', 'pages', 'assets', 'fonts'])(
  'any value in %s.json is taken whole or refused',
  async (name) => {
    const entries = {};
    for (const entry of (await JSZip.loadAsync(EVERY_KIND)).file(/^\w+\.json$/))
      entries[entry.name.slice(0, -5)] = JSON.parse(await entry.async('string'));
    entries.pages = entries.pages.slice(0, 2).map(({ hasObjects, ...page }) => page);
    entries.assets.splice(1);
    async function read(json) {
      const zip = new JSZip();
      for (const [entry, value] of Object.entries({ ...entries, [name]: json }))
        zip.file(`${entry}.json`, JSON.stringify(value));
      return readWhole(await zip.generateAsync({ type: 'uint8array' })).catch((error) => {
        if (!(error instanceof FileRefusal)) throw error;
      });
    }
    await tryMutations(entries[name], read, async ({ file }) => {
      for (const page of file.pages) checkDrawing(backdropOf(page, file.notebook));
      await readWhole(Buffer.concat(await writeNotebookFile(file, async () => ({ assets: [], fonts: [] }))));
    });
  },
);

const KINDS = ['stroke', 'text', 'shape', 'image', 'gif', 'sticker', 'audio', 'video', 'link'];

// Files and messages share the reader of objects.
test.each([...KINDS, 'page'])(
  'any value in a shared %s is refused, or relayed in a form that others read',
  async (kind) => {
    const { file, objects } = await readWhole(EVERY_KIND);
    const { id } = file.notebook;
    const original =
      kind === 'page' ? file.pages[1] : objectToJson(objects[0].find((object) => object.kind === kind));
    const read = (json) =>
      clientMessageSchema.safeParse({
        type: 'object.upsert',
        id,
        edit: { [kind === 'page' ? 'putPages' : 'put']: [json] },
      }).data;
    await tryMutations(JSON.parse(JSON.stringify(original)), read, async (message) => {
      const relayed = { ...message, edit: editToJson(message.edit), seq: 1, userId: id, updatedAt: 0 };
      const { put, putPages } = serverMessageSchema.parse(JSON.parse(JSON.stringify(relayed))).edit;
      for (const object of put) checkObject(object, file.pages[0]);
      for (const page of putPages) {
        checkDrawing(backdropOf(page, file.notebook));
        await readWhole(
          Buffer.concat(
            await writeNotebookFile({ ...file, pages: [page] }, async () => ({ assets: [], fonts: [] })),
          ),
        );
      }
    });
  },
);
