import { DeviceEventEmitter, Platform } from 'react-native';

import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';
import trackPromise from '@dev/libraryDoubles/trackPromise';
import resetTts, { endUtterance } from '@dev/libraryDoubles/tts';

import createSpeech from './createSpeech';

const sentence = `${'a'.repeat(2500)}.`;
const longText = `${sentence} ${sentence}`;
let engine, speech;

beforeEach(() => {
  jest.useFakeTimers();
  engine = resetTts();
  engine.voices = ['de-DE', 'fr-FR', 'nl-NL'].map(language => ({ language }));
  speech = createSpeech({ preferredLanguages: () => ['nl-NL'] }, log);
});

afterEach(async () => {
  await speech.stop();
  await settle();
});

const settle = () => jest.advanceTimersByTimeAsync(10);

async function speak(text, voice = {}) {
  const reading = trackPromise(
    speech.speak(text, { lang: 'de', rate: 1, ...voice }),
  );
  await settle();
  return reading;
}

async function end(event) {
  endUtterance(event);
  await settle();
}

test('a reading resolves when it is finished, not when it is queued', async () => {
  const reading = await speak('Hallo');
  expect(reading.state).toBe('pending');

  await end();

  expect(reading.value).toBe('finished');
});

test('a finished reading leaves no listener behind', async () => {
  await speak('Hallo');

  await end();

  expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
});

test('a new text replaces the one being said', async () => {
  const first = await speak('Eins');

  await speak('Zwei');

  expect(first.value).toBe('stopped');
  expect(engine.queue).toMatchObject([{ text: 'Zwei' }]);
});

test('a reading that the app stops resolves as stopped', async () => {
  const reading = await speak('Hallo');

  await speech.stop();
  await settle();

  expect(reading.value).toBe('stopped');
});

test('a reading that the system cancels resolves as interrupted', async () => {
  const reading = await speak('Enthält Nüsse.');

  await end('tts-cancel');

  expect(reading.value).toBe('interrupted');
});

test('a reading that is cancelled before its start is interrupted at once', async () => {
  engine.isBusy = true;
  const reading = await speak('Enthält Nüsse.');

  await end('tts-cancel');

  expect(reading.value).toBe('interrupted');
});

test('a replay is not ended by the cancel event of the reading before', async () => {
  await speak('Hallo');

  expect((await speak('Hallo')).state).toBe('pending');
});

test('a stop right after speak means that nothing is said', async () => {
  speech.speak('Hallo', { lang: 'de', rate: 1 });

  await speech.stop();
  await settle();

  expect(engine.spoken).toEqual([]);
});

test('a reading whose end is never reported does not count as heard', async () => {
  const reading = await speak('Hallo');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(reading.value).toBe('interrupted');
});

test.each([
  [0.5, { ios: 0.25, android: 0.5 }],
  [1, { ios: 0.5, android: 1 }],
  [1.5, { ios: 0.583, android: 1.5 }],
])('rate %d is given on the engine’s own scale', async (rate, expected) => {
  await speak('Hallo', { rate });

  expect(engine.spoken[0].rate).toBeCloseTo(Platform.select(expected));
});

describe('voices', () => {
  test.each([
    ['de-AT', true],
    ['el', false],
  ])('having one for %s is %s', async (lang, expected) => {
    expect(await speech.hasVoice(lang)).toBe(expected);
  });

  test('a text without one gets the phone’s voice, not the last one used', async () => {
    await speak('Hallo');

    await speak('Γεια', { lang: 'el' });

    expect(engine.spoken[1].language).toBe('nl-NL');
  });

  test('a phone with none cannot speak', async () => {
    engine.voices = [];

    expect((await speak('Hallo')).state).toBe('rejected');
  });
});

describe('a long text', () => {
  beforeEach(() => speak(longText));

  test('is said part after part', async () => {
    await end();

    expect(engine.spoken.map(({ text }) => text)).toEqual([sentence, sentence]);
  });

  test('keeps its language when another is looked up meanwhile', async () => {
    await speech.hasVoice('fr');

    await end();

    expect(engine.spoken[1].language).toBe('de-DE');
  });

  test.each([
    ['the app', () => speech.stop()],
    ['the system', () => endUtterance('tts-cancel')],
  ])('does not go on after %s stopped it', async (_who, stop) => {
    stop();
    await jest.runAllTimersAsync();

    expect(engine.spoken).toHaveLength(1);
  });
});

onlyOn('ios', () => {
  test('a reading that the system pauses resolves as interrupted', async () => {
    const reading = await speak('Hallo');

    await end('tts-pause');

    expect(reading.value).toBe('interrupted');
  });

  test('ducking stays off, because it would deactivate the audio session', async () => {
    await speak('Hallo');

    expect(engine.isDucking).toBe(false);
  });

  test('the silent switch does not mute speech', async () => {
    await speak('Hallo');

    expect(engine.silentSwitch).toBe('ignore');
  });
});

onlyOn('android', () => {
  test('speech ducks other apps', async () => {
    await speak('Hallo');

    expect(engine.isDucking).toBe(true);
  });

  test('a phone without an engine has no voice', async () => {
    engine.isInstalled = false;

    expect(await speech.hasVoice('de')).toBe(false);
  });

  test('a phone without an engine cannot speak', async () => {
    engine.isInstalled = false;

    expect((await speak('Hallo')).state).toBe('rejected');
  });

  test('an engine that fails midway makes the reading fail', async () => {
    const reading = await speak('Hallo');

    await end('tts-error');

    expect(reading.state).toBe('rejected');
  });
});
