import { createTestPhone } from './createTestPhone';

async function record(phone, words) {
  const path = `/documents/${words}.m4a`;
  await phone.services.recorder.start(path);
  phone.speakIntoMicrophone(words, 3000);
  await phone.services.recorder.stop();
  return path;
}

test('a recording plays the words that were spoken', async () => {
  const phone = createTestPhone();
  const soup = await record(phone, 'Soup');

  await phone.services.player.play(soup);

  expect(phone.playback()).toMatchObject({ words: 'Soup', durationMs: 3000 });
});

test('a recording that is overtaken never sounds', async () => {
  const phone = createTestPhone();
  const { player } = phone.services;
  const soup = await record(phone, 'Soup');
  const pills = await record(phone, 'Pills');

  await Promise.all([player.play(soup), player.play(pills)]);

  expect(phone.output).toEqual(['Played: Pills']);
});

test('a recording ends once its length has been played', async () => {
  const phone = createTestPhone();
  const onEnd = jest.fn();
  phone.services.player.onEnd(onEnd);
  await phone.services.player.play(await record(phone, 'Soup'));

  phone.playFor(3000);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a missing file does not play', async () => {
  const { player } = createTestPhone().services;

  await expect(player.play('/documents/gone.m4a')).rejects.toThrow('ENOENT');
});
