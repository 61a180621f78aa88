import pdfiumWasm from '@embedpdf/pdfium/pdfium.wasm';
import japanese from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import korean from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf';
import chinese from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import { Asset } from 'expo-asset';

const FILES = { pdfiumWasm, japanese, korean, chinese };

/** An address from which the host can load a file that ships with the app. */
export async function bundledUri(name: keyof typeof FILES): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(FILES[name]).downloadAsync();
  return localUri ?? uri;
}
