import AsyncStorage from '@react-native-async-storage/async-storage';
import { RecordingPresets, type RecordingOptions } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { adtsToM4a } from '@/engine/media/m4a';
import type { Id } from '@/engine/model/ids';

import { readChunks, writeChunks } from '../files/chunks';
import { outsideFiles } from '../files/outsideFiles';
import type { Take } from './types';

/** Bare AAC. An M4A file gets its index only when the recording ends, so a crash would lose all of it. */
export const CRASH_PROOF_AUDIO: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: '.aac',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
};

/** Takes that this run of the app is still recording or saving. */
const inUse = new Set<string>();

const keyPrefix = (notebookId: Id): string => `take/${notebookId}/`;

async function finish(key: string, recorded: File): Promise<Take> {
  const m4a = await adtsToM4a(() => readChunks(recorded));
  const file = m4a ? new File(Paths.cache, `${recorded.name}.m4a`) : recorded;
  if (m4a) await writeChunks(file, m4a.chunks);
  return {
    kind: 'audio',
    file: await outsideFiles.open(file.uri, 'audio'),
    durationMs: m4a?.durationMs ?? 0,
    async discard() {
      await AsyncStorage.removeItem(key);
      for (const copy of new Set([recorded, file])) copy.delete();
    },
  };
}

/** If it fails, as on a full disk, the take is tried again when its notebook is next opened. */
const takeOf = (key: string, recorded: File): Promise<Take> =>
  finish(key, recorded).catch((error: unknown) => {
    inUse.delete(key);
    throw error;
  });

/** For phones only: notes where a recording is being written. Call the result once it has ended. */
export async function noteAudioTake(notebookId: Id, uri: string): Promise<() => Promise<Take>> {
  // Only its folder and name, since iOS moves the cache when it updates the app.
  const key = keyPrefix(notebookId) + uri.split('/').slice(-2).join('/');
  inUse.add(key);
  await AsyncStorage.setItem(key, 'audio');
  return () => takeOf(key, new File(uri));
}

export async function unsavedAudioTakes(notebookId: Id): Promise<Take[]> {
  const prefix = keyPrefix(notebookId);
  const takes: Take[] = [];
  for (const key of await AsyncStorage.getAllKeys()) {
    if (!key.startsWith(prefix) || inUse.has(key)) continue;
    inUse.add(key);
    const recorded = new File(Paths.cache, key.slice(prefix.length));
    if (recorded.exists) takes.push(await takeOf(key, recorded));
    else await AsyncStorage.removeItem(key);
  }
  return takes;
}
