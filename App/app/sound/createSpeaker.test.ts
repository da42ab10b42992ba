import { createTestPhone } from '@dev/standIns/createTestPhone';

import { createSpeaker } from './createSpeaker';

const MEMO = [{ text: 'Aspirin', lang: 'en', rate: 1 }];

function setUp() {
  const phone = createTestPhone();
  return { phone, speaker: createSpeaker(phone.services) };
}

test('an announcement is held back while a memo sounds', () => {
  const { phone, speaker } = setUp();
  speaker.play('memo', MEMO);

  speaker.announce('Saved');

  expect(phone.output).toEqual(['Spoke [en]: Aspirin']);
});

test('an announcement that was held back follows the memo', async () => {
  const { phone, speaker } = setUp();
  speaker.play('memo', MEMO);
  speaker.announce('Saved');

  phone.finishSpeaking();
  await speaker.whenQuiet();

  expect(phone.output).toEqual(['Spoke [en]: Aspirin', 'Announced: Saved']);
});

test('silencing drops what was waiting to be announced', () => {
  const { phone, speaker } = setUp();
  speaker.play('memo', MEMO);
  speaker.announce('Saved');

  speaker.silence();

  expect(phone.output).toEqual(['Spoke [en]: Aspirin']);
});

test('whoever waits for quiet learns that the user cut in', async () => {
  const { speaker } = setUp();
  speaker.play('memo', MEMO);
  const quiet = speaker.whenQuiet();

  speaker.stop();

  expect(await quiet).toBe(false);
});

test('while muted, a warning is only felt', async () => {
  const { phone, speaker } = setUp();
  speaker.setMuted(true);

  speaker.announceError('Upload failed');

  expect(phone.vibrations).toEqual(['failed']);
  expect(phone.cues).toEqual([]);
  expect(phone.output).toEqual([]);
});

test('while muted, nothing can be played', async () => {
  const { phone, speaker } = setUp();
  speaker.setMuted(true);

  speaker.play('memo', MEMO);

  expect(phone.isSpeaking()).toBe(false);
});

test('unmuting announces what happened meanwhile', async () => {
  const { phone, speaker } = setUp();
  speaker.setMuted(true);
  speaker.announceError('Upload failed');

  speaker.setMuted(false);

  expect(phone.output.at(-1)).toBe('Announced: Upload failed');
});

test('the screen stays awake only while a memo sounds', async () => {
  const { phone, speaker } = setUp();
  speaker.play('memo', MEMO);
  const wasAwake = phone.isKeptAwake();

  phone.finishSpeaking();
  await speaker.whenQuiet();

  expect([wasAwake, phone.isKeptAwake()]).toEqual([true, false]);
});
