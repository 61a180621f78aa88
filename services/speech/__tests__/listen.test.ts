import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';

import { anEmitter } from '@/testing/emitter';

import { listen } from '../listen';

function script(events, { available = true, granted = true } = {}) {
  const { addListener, emit } = anEmitter();
  Object.assign(speech, {
    isRecognitionAvailable: () => available,
    requestPermissionsAsync: async () => ({ granted }),
    addListener,
    stop: () => emit('error', { error: 'client' }),
    start: jest.fn(() => events.forEach(([name, event]) => emit(name, event))),
  });
  const onWords = jest.fn();
  let listening;
  const ended = new Promise((onEnd) => (listening = listen('ja', { onWords, onEnd })));
  return { onWords, ended, listening };
}

test('words are passed on until the service ends', async () => {
  const { onWords, ended } = script([
    ['result', { results: [{ transcript: '細胞' }], isFinal: true }],
    ['end'],
  ]);
  expect(await ended).toBe('finished');
  expect(onWords.mock.calls).toEqual([['細胞', true]]);
  expect(speech.start.mock.calls[0][0].lang).toBe('ja-JP');
});

test.each([
  ['unavailable', [], { available: false }],
  ['unavailable', [['error', { error: 'language-not-supported' }], ['end']], {}],
  ['denied', [], { granted: false }],
  ['finished', [['error', { error: 'no-speech' }]], {}],
])('it ends as %s after %j with %j', async (why, events, device) => {
  expect(await script(events, device).ended).toBe(why);
});

test('an error in answer to a stop is no failure', async () => {
  const { listening, ended } = script([]);
  await new Promise((resolve) => setTimeout(resolve));
  expect(speech.start).toHaveBeenCalled();
  listening.stop();
  expect(await ended).toBe('finished');
});
