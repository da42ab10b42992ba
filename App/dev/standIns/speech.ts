import { closestLanguage, UI_LANGUAGES } from '@tapeko/data/languages';

import type { SpeechResult, SpeechService } from '@app/services/audio';

import type { Print } from './output';
import type { Switches } from './switches';

const VOICES = [...UI_LANGUAGES, 'ar', 'ko', 'ru', 'sv', 'tr', 'zh'];

/** What makes the sound. It calls `onEnd` unless it is stopped first. */
export type Synthesizer = {
  say(
    text: string,
    voice: { lang: string; rate: number },
    onEnd: (result: SpeechResult) => void,
  ): void;
  stop(): void;
};

export function createSpeech(
  synthesizer: Synthesizer,
  switches: Switches,
  print: Print,
): SpeechService {
  let endUtterance = (): void => {};

  function hasVoice(lang: string): boolean {
    const { noVoice, speechFails } = switches.get();
    return !noVoice && !speechFails && Boolean(closestLanguage(lang, VOICES));
  }

  function stop(): void {
    synthesizer.stop();
    endUtterance();
  }

  return {
    hasVoice: async lang => hasVoice(lang),
    async speak(text, voice) {
      stop();
      if (switches.get().speechFails) throw new Error('No speech engine');
      const lang = hasVoice(voice.lang) ? voice.lang : 'default';
      print(`Spoke [${lang}]: ${text}`);
      return new Promise<SpeechResult>(resolve => {
        endUtterance = () => resolve('stopped');
        synthesizer.say(text, { ...voice, lang }, resolve);
      });
    },
    stop: async () => stop(),
  };
}
