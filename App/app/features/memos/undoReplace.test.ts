import { act, hold, press } from '@dev/testing/driveApp';
import { heard } from '@dev/testing/journeys';
import { openMemo, PILLS, tagOf } from '@dev/testing/memos';

const REPLACED = {
  ...PILLS,
  previous: { audioPath: 'earlier.m4a', durationMs: 5000, text: null },
};

test('Undo replace brings the earlier recording back', async () => {
  const phone = await openMemo(REPLACED);

  await press('Undo replace');
  await press('Play');

  expect(heard(phone)).toEqual(['Played: Earlier Pills']);
});

test('Undo replace can itself be undone', async () => {
  const phone = await openMemo(REPLACED);
  await press('Undo replace');

  await press('Undo replace');
  await press('Play');

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('a version stops playing as soon as it is displaced', async () => {
  const phone = await openMemo(REPLACED);
  let answer;
  phone.answerAlerts(new Promise(resolve => (answer = resolve)));
  await press('Undo replace');
  await hold(phone, tagOf(REPLACED));

  await act(() => answer(true));

  expect(heard(phone)).toEqual(['Played: Pills']);
  expect(phone.playback()).toBeNull();
});
