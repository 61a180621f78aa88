import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listen, type Listening, type ListeningEnd } from '@/services/speech/listen';

/** Japanese and Chinese characters, with their punctuation, after which no space is written. */
const ENDS_UNSPACED = /[\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF]$/;

const joined = (before: string, words: string): string =>
  `${before}${ENDS_UNSPACED.test(before) ? '' : ' '}${words.trim()}`.trim();

interface Dictation {
  readonly transcript: string;
  readonly status: 'listening' | ListeningEnd;
  stop(): void;
  /** Listens again, adding to the transcript. */
  resume(): void;
}

/** Listens from the moment that it is mounted. */
export function useDictation(): Dictation {
  // Speaking touches nothing, so the screen would lock, which ends the listening.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [language] = useTranslation().i18n.language.split('-');
  const [heard, setHeard] = useState({ settled: '', transcript: '' });
  const [status, setStatus] = useState<Dictation['status']>('listening');
  const listening = useRef<Listening>(undefined);
  const isListening = status === 'listening';
  useEffect(() => {
    if (!isListening) return undefined;
    listening.current = listen(language, {
      onWords(words, isFinal) {
        setHeard((before) => {
          // Some services close with an empty result, which takes nothing back.
          const transcript = words.trim() ? joined(before.settled, words) : before.transcript;
          return { transcript, settled: isFinal ? transcript : before.settled };
        });
      },
      onEnd: setStatus,
    });
    return listening.current.cancel;
  }, [isListening, language]);
  return {
    transcript: heard.transcript,
    status,
    stop: () => listening.current?.stop(),
    resume() {
      setHeard(({ transcript }) => ({ transcript, settled: transcript }));
      setStatus('listening');
    },
  };
}
