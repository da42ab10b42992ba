import { type EmitterSubscription, Platform } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import pLimit from 'p-limit';

import type { SpeechService } from '@app/services/audio';
import type { Logger } from '@app/services/logger';
import type { LocaleService } from '@app/services/system';

import { waitFor } from '../waiting';
import findVoiceLanguage from './findVoiceLanguage';
import splitIntoParts from './splitIntoParts';

/** iOS has no error event, and pauses speech when the system interrupts it. */
const END_EVENTS =
  Platform.OS === 'ios'
    ? ['tts-finish', 'tts-cancel', 'tts-pause']
    : ['tts-finish', 'tts-cancel', 'tts-error'];

/** The timeout is far above the slowest voice. Only a dead engine reaches it. */
const TIMEOUT_BASE_MS = 10_000;
const TIMEOUT_MS_PER_CHARACTER = 500;

/** The iOS scale runs from 0 to 1, with normal speech at 0.5 and a steep upper half. */
function toEngineRate(rate: number): number {
  if (Platform.OS === 'android') return rate;
  return rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 6;
}

export default function createSpeech(
  locale: LocaleService,
  log: Logger,
): SpeechService {
  // The engine has one current language, and looking for a voice changes it.
  const enqueue = pLimit(1);
  let currentReading: AbortController | null = null;

  function findVoice(lang: string): Promise<string | null> {
    return enqueue(async () => {
      await Tts.getInitStatus();
      return findVoiceLanguage(lang, locale.preferredLanguages());
    });
  }

  async function findVoiceWithFallback(lang: string): Promise<string> {
    for (const candidate of [lang, ...locale.preferredLanguages(), 'en']) {
      const language = await findVoice(candidate);
      if (language) return language;
    }
    throw new Error('The phone has no voice');
  }

  /** Resolves whether the whole text was spoken. */
  async function speakText(
    text: string,
    voice: { lang: string; rate: number },
    signal: AbortSignal,
  ): Promise<boolean> {
    const language = await findVoiceWithFallback(voice.lang);
    if (signal.aborted) return false;
    // Without `true`, Android treats a rate of 1 as triple speed.
    await Tts.setDefaultRate(toEngineRate(voice.rate), true);
    await Tts.setIgnoreSilentSwitch('ignore');
    // Ducking quietens other apps. On iOS it would also stop our own player.
    if (Platform.OS === 'android') await Tts.setDucking(true);

    for (const part of splitIntoParts(text)) {
      if (!(await speakPart(part, language, signal))) return false;
    }
    return true;
  }

  /** Resolves whether the part was spoken to its end. */
  async function speakPart(
    part: string,
    language: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    const queued = enqueue(async () => {
      await Tts.setDefaultLanguage(language);
      return signal.aborted ? null : Tts.speak(part);
    });

    // An event can arrive before `Tts.speak` resolves the id, so listen at once.
    let subscriptions: EmitterSubscription[] = [];
    const ended = new Promise<string>((resolve, reject) => {
      queued.catch(reject);
      subscriptions = END_EVENTS.map(name =>
        Tts.addListener(name, ({ utteranceId }: TtsEvent) => {
          queued.then(id => {
            if (id === utteranceId) resolve(name);
          }, reject);
        }),
      );
    });

    try {
      const timeoutMs =
        TIMEOUT_BASE_MS + part.length * TIMEOUT_MS_PER_CHARACTER;
      const endEvent = await waitFor(ended, { timeoutMs, signal });
      if (endEvent === 'tts-error') throw new Error('The speech engine failed');
      return endEvent === 'tts-finish';
    } finally {
      // The library's own `removeEventListener` throws.
      subscriptions.forEach(subscription => subscription.remove());
    }
  }

  async function stop(): Promise<void> {
    if (!currentReading) return;
    currentReading.abort();
    currentReading = null;
    try {
      await Tts.stop(false);
    } catch (error) {
      // The call rejects if the engine is not ready, and then nothing is being said.
      log.warn('Could not stop speech', error);
    }
  }

  return {
    stop,

    async speak(text, voice) {
      const previousStopped = stop();
      currentReading = new AbortController();
      const { signal } = currentReading;
      await previousStopped;

      const isFinished = await waitFor(speakText(text, voice, signal), {
        signal,
      });
      if (signal.aborted) return 'stopped';
      if (isFinished) return 'finished';
      // TalkBack or a call cut in. Clear the engine, so that it cannot resume later.
      await stop();
      return 'interrupted';
    },

    async hasVoice(lang) {
      try {
        return (await findVoice(lang)) !== null;
      } catch (error) {
        // A phone without a speech engine has no voice.
        log.warn('Could not list the voices', error);
        return false;
      }
    },
  };
}
