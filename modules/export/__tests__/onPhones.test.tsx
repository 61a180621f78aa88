import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { PNG } from 'pngjs';
import { Provider } from 'react-redux';

import { renderImage } from '@/canvas/paint/renderImage';
import { rectAt } from '@/engine/geometry/rect';
import { EditorContext } from '@/modules/notebook';
import { askHost } from '@/services/pdf/askHost';
import { PdfHostView } from '@/services/pdf/connection';
import { deviceViewer } from '@/services/pdf/deviceViewer';
import { fromText, toText } from '@/services/pdf/textMessages';
import { aDocument } from '@/testing/documents';

import { exportSlice } from '../exportSlice';
import { PdfExportForm } from '../PdfExportForm';

const written = [];
jest.mock('@/components/Sheet', () => ({ Sheet: 'Sheet' }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('@/services/pdf/host/PdfWebView', () => 'WebView');
jest.mock('@/services/pdf/bundledFiles', () => ({ bundledUri: async (name) => `file:///${name}` }));
jest.mock('@/services/storage/assets', () => ({ assetUri: async (id) => `file:///${id}` }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
  },
}));
jest.mock('@/services/files/chunks', () => ({ writeChunks: (_, chunks) => mockWrite(chunks) }));

async function mockWrite(chunks) {
  for await (const chunk of chunks) written.push(...chunk);
}

const webView = async () => (await waitFor(() => screen.UNSAFE_getByType('WebView'))).props;

/** Stands in for the web view until it has answered a call of `last`. */
async function answerUntil(last, results) {
  const bridge = await webView();
  for (let method; method !== last;) {
    await act(async () => {
      const request = fromText(await bridge.nextRequest());
      ({ method } = request);
      await bridge.reply(toText({ id: request.id, result: results[method] }));
    });
  }
}

test('a call fails when the system restarts the web view, and the next one works', async () => {
  render(<PdfHostView />);
  const lost = askHost('pageCount', { uri: 'a' }).catch(({ message }) => message);
  const bridge = await webView();
  await bridge.started();
  await bridge.nextRequest();
  await bridge.started();
  expect(await lost).toBe('stopped');

  const next = askHost('pageCount', { uri: 'a' });
  await answerUntil('pageCount', { pageCount: 3 });
  expect(await next).toBe(3);
});

test('a page that comes back as a PNG is painted', async () => {
  render(<PdfHostView />);
  const png = new PNG({ width: 2, height: 1 });
  png.data.set([255, 0, 0, 255, 0, 0, 255, 255]);
  const rect = rectAt(0, 0, 2, 1);
  const painted = renderImage([[{ type: 'pdfPage', assetId: 'a', pageNo: 1, rect }]], rect, 1, (image) =>
    image.encodeToBytes(),
  );
  await answerUntil('render', { render: { pixels: PNG.sync.write(png).toString('base64') } });
  expect([...PNG.sync.read(Buffer.from(await painted)).data]).toEqual([...png.data]);
});

test("an export is previewed in the phone's viewer, and printed", async () => {
  render(
    <Provider store={configureStore({ reducer: { export: exportSlice.reducer } })}>
      <EditorContext value={await aDocument()}>
        <PdfExportForm onClose={() => {}} />
        <PdfHostView />
      </EditorContext>
    </Provider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Preview and print' }));
  await answerUntil('endExport', { finishExport: 3, readExport: Uint8Array.of(37, 80, 255) });
  fireEvent.press(await screen.findByRole('button', { name: 'Print' }));
  expect(written).toEqual([37, 80, 255]);
  expect(screen.UNSAFE_getByType('PdfView').props.source).toEqual({ uri: 'file:///cache/preview.pdf' });
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/preview.pdf' });
});

test('cancelling the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(deviceViewer.print('a')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(deviceViewer.print('a')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
