import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';

import { listen } from '../listen';

function script(events, { available = true, granted = true } = {}) {
  const listeners = {};
  Object.assign(speech, {
    isRecognitionAvailable: () => available,
    requestPermissionsAsync: async () => ({ granted }),
    addListener: (name, listener) => ((listeners[name] = listener), { remove: () => delete listeners[name] }),
    start: jest.fn(() => events.forEach(([name, event]) => listeners[name]?.(event))),
  });
  const onWords = jest.fn();
  return { onWords, ended: new Promise((onEnd) => listen('ja', { onWords, onEnd })) };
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
