import {
  ExpoSpeechRecognitionModule as speech,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** `unavailable` covers a missing service, a language that it lacks, and any failure of its own. */
export type ListeningEnd = 'finished' | 'denied' | 'unavailable';

interface Listener {
  /** Words that are not final are replaced by the next ones. */
  onWords(words: string, isFinal: boolean): void;
  /** Called once. */
  onEnd(why: ListeningEnd): void;
}

export interface Listening {
  /** Ends once the service has made out what it has heard. */
  stop(): void;
  /** Ends at once, and tells the listener nothing more. */
  cancel(): void;
}

const ENDINGS: Partial<Record<ExpoSpeechRecognitionErrorCode, ListeningEnd>> = {
  'not-allowed': 'denied',
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  aborted: 'finished',
  interrupted: 'finished',
};

/** Speech services want a region as well as a language. */
const LOCALES: Partial<Record<string, string>> = {
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  de: 'de-DE',
  ja: 'ja-JP',
};

export function listen(language: string, listener: Listener): Listening {
  let state: 'asking' | 'listening' | 'over' = 'asking';
  let isStopping = false;
  const subscriptions: { remove(): void }[] = [];
  const end = (why?: ListeningEnd): void => {
    if (state === 'over') return;
    state = 'over';
    for (const subscription of subscriptions) subscription.remove();
    if (why) listener.onEnd(why);
  };

  const start = async (): Promise<void> => {
    if (!speech.isRecognitionAvailable()) throw new Error('There is no speech service');
    // A browser asks for itself, once listening starts.
    if (Platform.OS !== 'web' && !(await speech.requestPermissionsAsync()).granted) return end('denied');
    if (state === 'over') return;
    state = 'listening';
    subscriptions.push(
      speech.addListener('result', ({ results, isFinal }) => {
        if (state === 'listening') listener.onWords(results[0]?.transcript ?? '', isFinal);
      }),
      // Android may answer a stop with an error, such as `client`, although dictation worked.
      speech.addListener('error', ({ error }) =>
        end(isStopping ? 'finished' : (ENDINGS[error] ?? 'unavailable')),
      ),
      speech.addListener('end', () => end('finished')),
    );
    speech.start({
      lang: LOCALES[language] ?? language,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
    });
  };
  start().catch(() => end('unavailable'));

  return {
    stop() {
      isStopping = true;
      if (state === 'listening') speech.stop();
      else end('finished');
    },
    cancel() {
      const wasListening = state === 'listening';
      end();
      if (wasListening) speech.abort();
    },
  };
}
