import { type EmitterSubscription, Platform } from 'react-native';
import Tts, { type TtsEvent, type TtsEvents } from 'react-native-tts';

import { type Turn, waitAtMost } from '../waiting';

/** Far above the slowest voice. Only an engine that died takes this long. */
const DEADLINE_BASE_MS = 10_000;
const DEADLINE_MS_PER_CHARACTER = 500;

/** Says one short text. Ends `turn` if something else silences the engine. */
export default async function utter(text: string, turn: Turn): Promise<void> {
  const subscriptions: EmitterSubscription[] = [];

  const finished = new Promise<void>((resolve, reject) => {
    let hasStarted = false;

    function on(name: TtsEvents, handle: () => void): void {
      const subscription = Tts.addListener(name, (event: TtsEvent) => {
        queued.then(id => id === event.utteranceId && handle(), reject);
      });
      subscriptions.push(subscription);
    }

    on('tts-start', () => {
      hasStarted = true;
    });
    // Android's ids are hashes of the text, so on a replay the cancel event of
    // the last reading carries this one's id.
    on('tts-cancel', () => {
      if (hasStarted) turn.end();
    });
    on('tts-finish', resolve);
    // Subscribing to this event is an error on iOS.
    if (Platform.OS === 'android') {
      on('tts-error', () => reject(new Error('The speech engine failed')));
    }

    // Typed as an id, but it is a promise of one.
    const queued = Promise.resolve(Tts.speak(text));
    queued.catch(reject);
  });

  try {
    const deadlineMs =
      DEADLINE_BASE_MS + text.length * DEADLINE_MS_PER_CHARACTER;
    await waitAtMost(deadlineMs, Promise.race([turn.over, finished]));
  } finally {
    // The library's own `removeEventListener` throws.
    subscriptions.forEach(subscription => subscription.remove());
  }
}
