import { createTestPhone } from '@dev/standIns/createTestPhone';
import { createEmitter } from '@app/services/subscription';

import { createPlayback } from './createPlayback';

const WARNING = { text: 'Out of date', lang: 'en', rate: 1 };
const ASPIRIN = { audio: '/documents/aspirin.m4a' };
const SOUP = { audio: '/documents/soup.m4a' };
const MISSING = { audio: '/documents/missing.m4a' };

async function setUp(switches = {}) {
  const phone = createTestPhone(switches);
  await phone.services.files.writeText(ASPIRIN.audio, 'Aspirin');
  await phone.services.files.writeText(SOUP.audio, 'Soup');
  return { phone, playback: createPlayback(phone.services) };
}

function settle() {
  return new Promise(resolve => setImmediate(resolve));
}

test('parts sound one after another', async () => {
  const { phone, playback } = await setUp();
  playback.play('memo', [WARNING, ASPIRIN]);
  await settle();
  const first = [...phone.output];

  phone.finishSpeaking();
  await settle();

  expect(first).toEqual(['Spoke [en]: Out of date']);
  expect(phone.output).toEqual([...first, 'Played: Aspirin']);
});

test('a new sound drops the parts that the old one had left', async () => {
  const { phone, playback } = await setUp();
  playback.play('first', [WARNING, ASPIRIN]);

  playback.play('second', [SOUP]);
  await settle();

  expect(phone.output).toEqual(['Spoke [en]: Out of date', 'Played: Soup']);
});

test('a sound is gone once it has played out', async () => {
  const { phone, playback } = await setUp();
  playback.play('memo', [ASPIRIN]);
  await settle();

  phone.finishPlaying();
  await settle();

  expect(playback.getSound()).toBeNull();
});

test('a recording that cannot be played is marked as failed', async () => {
  const { playback } = await setUp();

  playback.play('memo', [MISSING]);
  await settle();

  expect(playback.getSound()).toMatchObject({ id: 'memo', status: 'failed' });
});

test('a recording that breaks off halfway is marked as failed', async () => {
  const { phone, playback } = await setUp();
  const breaks = createEmitter();
  phone.services.player.onError = breaks.subscribe;
  playback.play('memo', [ASPIRIN]);
  await settle();

  breaks.emit();
  await settle();

  expect(playback.getSound()).toMatchObject({ id: 'memo', status: 'failed' });
});

test('the late failure of an old sound does not mark the new one', async () => {
  const { playback } = await setUp();
  playback.play('first', [MISSING]);

  playback.play('second', [SOUP]);
  await settle();

  expect(playback.getSound()).toMatchObject({
    id: 'second',
    status: 'playing',
  });
});

test('the screen reader says a text that the phone cannot speak', async () => {
  const { phone, playback } = await setUp({ speechFails: true });

  playback.play('memo', [WARNING]);
  await settle();

  expect(phone.output).toEqual(['Announced: Out of date']);
});

test('a paused recording goes on from where it was', async () => {
  const { phone, playback } = await setUp();
  playback.play('memo', [ASPIRIN]);
  await settle();
  phone.playFor(3000);

  playback.pause();
  phone.playFor(1000);
  playback.resume();

  expect(phone.playback()).toMatchObject({ positionMs: 3000, paused: false });
});

test('pausing speech stops it', async () => {
  const { phone, playback } = await setUp();
  playback.play('memo', [WARNING]);

  playback.pause();

  expect(phone.isSpeaking()).toBe(false);
});

test('the signal aborts when anything is stopped', async () => {
  const { playback } = await setUp();
  const signal = playback.getSignal();

  playback.stop();

  expect(signal.aborted).toBe(true);
});

describe('a warning that the screen reader cancels', () => {
  async function cancelWarning() {
    const { phone, playback } = await setUp();
    playback.play('memo', [{ ...WARNING, isWarning: true }, ASPIRIN]);
    phone.interruptSpeaking();
    await settle();
    return { phone, playback };
  }

  test('is announced instead, and the memo waits', async () => {
    const { phone } = await cancelWarning();

    expect(phone.output).toEqual([
      'Spoke [en]: Out of date',
      'Announced: Out of date',
    ]);
  });

  test('is spoken again on resuming', async () => {
    const { phone, playback } = await cancelWarning();

    playback.resume();

    expect(phone.output.at(-1)).toBe('Spoke [en]: Out of date');
  });
});

test('a recording that the system interrupts is paused, not ended', async () => {
  const { phone, playback } = await setUp();
  playback.play('memo', [ASPIRIN]);
  await settle();

  phone.interruptPlaying();

  expect(playback.getSound()).toMatchObject({ id: 'memo', status: 'paused' });
});
