import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import pLimit from 'p-limit';

import type { SpeechService } from '@app/services/audio';
import type { LocaleService } from '@app/services/system';

import { createTurn, type Turn } from '../waiting';
import findVoiceLanguage from './findVoiceLanguage';
import splitIntoParts from './splitIntoParts';
import utter from './utter';

/** iOS runs from 0 to 1, with normal speech at 0.5 and a steep upper half. */
function engineRate(rate: number): number {
  if (Platform.OS === 'android') return rate;
  return rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 6;
}

export default function createSpeech(locale: LocaleService): SpeechService {
  // The engine has one current language, and looking for a voice changes it.
  const inOrder = pLimit(1);
  let reading: Turn | undefined;

  function findVoice(lang: string): Promise<string | null> {
    return inOrder(async () => {
      await Tts.getInitStatus();
      return findVoiceLanguage(lang, locale.preferredLanguages());
    });
  }

  async function findVoiceOrPhonesOwn(lang: string): Promise<string> {
    for (const wanted of [lang, ...locale.preferredLanguages(), 'en']) {
      const found = await findVoice(wanted);
      if (found) return found;
    }
    throw new Error('The phone has no voice');
  }

  async function sayPart(
    part: string,
    language: string,
    turn: Turn,
  ): Promise<void> {
    let said: Promise<void> | undefined;
    // The queue is held until the engine has the text, not while it speaks.
    await inOrder(async () => {
      await Tts.setDefaultLanguage(language);
      if (!turn.isOver) said = utter(part, turn);
    });
    await said;
  }

  async function read(
    text: string,
    lang: string,
    rate: number,
    turn: Turn,
  ): Promise<void> {
    const language = await findVoiceOrPhonesOwn(lang);
    if (turn.isOver) return;
    // Without `true`, Android takes a rate of 1 for triple speed.
    await Tts.setDefaultRate(engineRate(rate), true);
    await Tts.setIgnoreSilentSwitch('ignore');
    for (const part of splitIntoParts(text)) {
      if (!turn.isOver) await sayPart(part, language, turn);
    }
  }

  async function stop(): Promise<void> {
    if (!reading) return;
    reading.end();
    reading = undefined;
    // It rejects when the engine is not ready, and then nothing is being said.
    await Tts.stop(false).catch(() => {});
  }

  return {
    hasVoice: lang => findVoice(lang).then(Boolean, () => false),
    stop,
    async speak(text, { lang, rate }) {
      const stopped = stop();
      const turn = createTurn();
      reading = turn;
      await stopped;
      await Promise.race([turn.over, read(text, lang, rate, turn)]);
    },
  };
}
