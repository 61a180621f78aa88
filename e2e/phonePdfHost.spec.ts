import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { PDFDocument } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';

import { fromText, toText } from '../services/pdf/textMessages';
import { aPdf, boxOfPixels, tempFile } from '../testing/pdfs';
import { expect, test } from './support/app';

/** The folder that `expo export:embed --platform android` wrote its bundle into. */
const BUNDLE = process.env.PHONE_BUNDLE;
const WASM = 'node_modules/@embedpdf/pdfium/dist/pdfium.wasm';
const FONT = 'node_modules/@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf';

/** Loads the web view's page as a phone does, with this process in the app's place, and gives a way to call it. */
async function startHost(page) {
  const replies = new Map();
  let taker;
  let giveRequest;
  const awaitTaker = () => (taker = new Promise((take) => (giveRequest = take)));
  awaitTaker();
  const actions = {
    started() {},
    nextRequest: () => new Promise((send) => giveRequest(send)),
    reply: (text) => replies.get(fromText(text).id)(fromText(text)),
    readPiece: (path, position) =>
      readFileSync(path)
        .subarray(position, position + 2 ** 20)
        .toString('base64'),
  };
  await page.exposeFunction('postToApp', async (message) => {
    const { type, data } = JSON.parse(message);
    if (type !== '$$native_action') return;
    const detail = {
      type: '$$native_action_result',
      data: { ...data, result: await actions[data.actionId](...data.args) },
    };
    await page.evaluate(
      (json) => dispatchEvent(new CustomEvent('$$dom_event', JSON.parse(json))),
      JSON.stringify({ detail }),
    );
  });
  await page.addInitScript((names) => {
    window.ReactNativeWebView = {
      postMessage: (message) => void window.postToApp(message),
      injectedObjectJson: () =>
        JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names, props: {} } }),
    };
  }, Object.keys(actions));
  const folder = resolve(BUNDLE, 'www.bundle');
  await page.goto(
    pathToFileURL(
      join(
        folder,
        readdirSync(folder).find((name) => name.endsWith('.html')),
      ),
    ).href,
  );

  return async (method, ...args) => {
    const id = replies.size;
    const reply = new Promise((settle) => replies.set(id, settle));
    const send = await taker;
    awaitTaker();
    send(toText({ id, wasmUri: WASM, method, args }));
    const { result, error } = await reply;
    expect(error).toBeUndefined();
    return result;
  };
}

test("the phone's PDF host reads, renders and exports through messages alone", async ({ page }) => {
  test.skip(!BUNDLE, 'needs PHONE_BUNDLE');
  const ask = await startHost(page);
  const locked = await aPdf(3, (document) =>
    document.encrypt({ userPassword: 'sesame', ownerPassword: 'owner' }),
  );
  const source = { uri: tempFile('source.pdf', locked), password: 'sesame' };
  const shown = { pageNo: 2, width: 400, height: 500 };
  expect(await ask('pageCount', source)).toBe(3);
  expect(await ask('plainText', source, 2)).toBe('Lesson 2 of the course');

  const picture = new PNG({ width: 1, height: 1 });
  picture.data.set([255, 0, 0, 255]);
  const ops = [
    { type: 'line', path: [0, 10, 300, 1, 60, 300], color: '#0000FF', width: 4 },
    {
      type: 'image',
      uri: tempFile('red.png', PNG.sync.write(picture)),
      rect: { minX: 100, minY: 300, maxX: 140, maxY: 340 },
    },
    {
      type: 'word',
      text: 'Noted',
      fontKey: 'lora',
      size: 20,
      width: 60,
      color: '#000000',
      origin: { x: 50, y: 450 },
    },
  ];
  await ask('beginExport', 'job', { title: 'Course', source, pages: [{ ...shown, mayHaveMarks: true }] });
  await ask('addExportFont', 'job', 'lora', new Uint8Array(readFileSync(FONT)));
  await ask('markPage', 'job', 0, { ops, links: [] });
  const bytes = await ask('readExport', 'job', 0, await ask('finishExport', 'job'));
  await expect(PDFDocument.load(bytes)).rejects.toThrow(/encrypted/);

  const result = { ...source, uri: tempFile('result.pdf', bytes) };
  expect(await ask('plainText', result, 1)).toMatch(/Lesson 2 of the course\s+Noted/);
  const { pixels } = await ask(
    'render',
    result,
    { ...shown, pageNo: 1 },
    { minX: 0, minY: 0, maxX: 400, maxY: 500 },
  );
  const rendered = PNG.sync.read(Buffer.from(pixels, 'base64'));
  expect(boxOfPixels(rendered, (red, green) => red > 200 && green < 50)).toEqual([100, 300, 140, 340]);
  expect(boxOfPixels(rendered, (red, _, blue) => red < 100 && blue > 200)).toEqual([8, 298, 62, 302]);
});
