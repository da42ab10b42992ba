import type { CueSoundService } from '@app/services/audio';

import failed from '../../../assets/sounds/cue_failed.wav';
import found from '../../../assets/sounds/cue_found.wav';
import saved from '../../../assets/sounds/cue_saved.wav';
import started from '../../../assets/sounds/cue_started.wav';
import stopped from '../../../assets/sounds/cue_stopped.wav';

const SOUNDS = { failed, found, saved, started, stopped };

export const cueSounds: CueSoundService = {
  play: cue =>
    new Promise(resolve => {
      const audio = new Audio(SOUNDS[cue]);
      audio.addEventListener('ended', () => resolve());
      audio.addEventListener('error', () => resolve());
      audio.play().catch(error => {
        // A browser refuses to play before the first click, and the app can go on without a cue.
        console.warn('A cue was not played', error);
        resolve();
      });
    }),
};
