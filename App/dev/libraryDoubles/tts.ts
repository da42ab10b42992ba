import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { Voice } from 'react-native-tts';

import { isIos } from './platform';

type Utterance = {
  id: string | number;
  text: string;
  language: string;
  rate: number;
};

type Engine = {
  isInstalled: boolean;
  isReady: boolean;
  voices: Partial<Voice>[];
  /** Languages that the engine speaks but leaves out of its list. */
  unlisted: string[];
  language: string;
  rate: number;
  silentSwitch: string;
  isDucking: boolean;
  /** Queued utterances send no start event, as while TalkBack has the engine. */
  isBusy: boolean;
  spoken: Utterance[];
  queue: Utterance[];
};

let engine: Engine;

/** Ends what is being said with this event. */
export function endUtterance(event = 'tts-finish'): void {
  DeviceEventEmitter.emit(event, { utteranceId: engine.queue.shift()?.id });
}

function emitSoon(event: string, { id }: Utterance): void {
  setTimeout(() => DeviceEventEmitter.emit(event, { utteranceId: id }), 1);
}

function requireReady(): void {
  if (!engine.isReady) throw new Error('not_ready');
}

NativeModules.TextToSpeech = {
  addListener(event: string) {
    if (isIos && event === 'tts-error')
      throw new Error('Not a supported event');
  },
  removeListeners() {},
  async getInitStatus() {
    if (!engine.isInstalled) throw new Error('no_engine');
    engine.isReady = true;
  },
  async voices() {
    requireReady();
    return engine.voices;
  },
  async setDefaultLanguage(language: string) {
    requireReady();
    const isListed = engine.voices.some(
      voice => voice.language === language && !voice.notInstalled,
    );
    if (!isListed && !engine.unlisted.includes(language))
      throw new Error('not_found');
    engine.language = language;
  },
  async setDefaultRate(rate: number, skipTransform: boolean) {
    requireReady();
    if (isIos && rate >= 1) throw new Error('bad_rate');
    engine.rate = isIos || skipTransform ? rate : rate * 4 - 1;
  },
  async setIgnoreSilentSwitch(behaviour: string) {
    engine.silentSwitch = behaviour;
  },
  async setDucking(isDucking: boolean) {
    requireReady();
    engine.isDucking = isDucking;
  },
  async speak(text: string) {
    requireReady();
    if (!isIos && text.length >= 4000) throw new Error('lang_missing_data');
    const { language, rate, spoken, queue } = engine;
    const utterance = {
      // Our patch makes Android's ids unique too.
      id: isIos ? spoken.length : String(spoken.length),
      text,
      language,
      rate,
    };
    spoken.push(utterance);
    queue.push(utterance);
    if (!engine.isBusy) emitSoon('tts-start', utterance);
    return utterance.id;
  },
  async stop() {
    requireReady();
    engine.queue
      .splice(0)
      .forEach(utterance => emitSoon('tts-cancel', utterance));
  },
};

/** Replaces only the native half of react-native-tts. */
export default function resetTts(): Engine {
  engine = {
    isInstalled: true,
    isReady: isIos,
    voices: [],
    unlisted: [],
    language: 'en-US',
    rate: 0,
    silentSwitch: 'inherit',
    isDucking: false,
    isBusy: false,
    spoken: [],
    queue: [],
  };
  return engine;
}
