import { screen } from '@testing-library/react-native';

import { button, heading, press } from '@dev/testing/driveApp';
import { heard } from '@dev/testing/journeys';
import { openMemo, PILLS, sharedOnline } from '@dev/testing/memos';

const EARLIER = {
  audioPath: 'earlier.m4a',
  durationMs: 5000,
  title: 'Sleeping pills',
  useBy: '2027-09-30',
  recordedAt: '2027-01-01T09:00:00.000Z',
};
const REPLACED = { ...PILLS, previous: EARLIER };

test('the Undo row says what it brings back', async () => {
  await openMemo(REPLACED);

  expect(screen.getByText('Back to “Sleeping pills”')).toBeOnTheScreen();
});

test('Undo plays the earlier recording', async () => {
  const phone = await openMemo(REPLACED);

  await press(/^Undo replace/);

  expect(heard(phone)).toEqual(['Played: Earlier Pills']);
});

test('Undo brings back the earlier title and date', async () => {
  await openMemo(REPLACED);

  await press(/^Undo replace/);

  expect(heading('Sleeping pills')).toBeOnTheScreen();
  expect(button('Use-by date, 30 September')).toBeOnTheScreen();
});

test('Undo can itself be undone', async () => {
  const phone = await openMemo(REPLACED);
  await press(/^Undo replace/);

  await press(/^Undo replace/);

  expect(heading('Pills')).toBeOnTheScreen();
  expect(phone.playback().words).toBe('Pills');
});

test('Undo says so if going back to typed words ends a share', async () => {
  const previous = { ...EARLIER, audioPath: null, text: 'One at night' };
  const phone = await openMemo(sharedOnline({ ...PILLS, previous }));

  await press(/^Undo replace/);

  expect(phone.alerts).toMatchObject([{ title: 'Go back and stop sharing?' }]);
});
