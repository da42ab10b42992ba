import type { Synthesizer } from '@dev/standIns/speech';

import { previewSwitches } from '../state';
import { endlessSounds } from './endlessSounds';

const MS_PER_CHARACTER = 65;

let silentReading: ReturnType<typeof setTimeout> | undefined;

// Asking once makes the browser load its voices before they are needed.
speechSynthesis.getVoices();

/** A browser without voices stays silent for as long as reading would take. */
export const synthesizer: Synthesizer = {
  say(text, { lang, rate }, onEnd) {
    if (previewSwitches.get().endlessSounds) {
      endlessSounds.set({
        finishSpeech() {
          endlessSounds.set({ finishSpeech: null });
          onEnd('finished');
        },
      });
      return;
    }
    if (speechSynthesis.getVoices().length === 0) {
      silentReading = setTimeout(
        () => onEnd('finished'),
        (text.length * MS_PER_CHARACTER) / rate,
      );
      return;
    }
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = lang;
    utterance.rate = rate;
    utterance.addEventListener('end', () => onEnd('finished'));
    utterance.addEventListener('error', () => onEnd('finished'));
    speechSynthesis.speak(utterance);
  },
  stop() {
    endlessSounds.set({ finishSpeech: null });
    clearTimeout(silentReading);
    speechSynthesis.cancel();
  },
};
