import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { createElement } from 'react';
import Pdf from 'react-native-pdf';

import { writeChunks } from '../files/chunks';
import type { DeviceViewer } from './protocol';

const FILL = { flex: 1 };
// The viewer would otherwise open any kind of address that a file holds.
const ignoreLink = (): void => {};

export const deviceViewer: DeviceViewer | undefined = {
  View: ({ file: { uri, password }, onError }) =>
    createElement(Pdf, { source: { uri }, password, style: FILL, onError, onPressLink: ignoreLink }),
  async stage(chunks) {
    const file = new File(Paths.cache, 'preview.pdf');
    await writeChunks(file, chunks);
    return file.uri;
  },
  print: (uri) =>
    printAsync({ uri }).catch((error: { code?: string }) => {
      // iOS reports a print dialog that was cancelled as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
