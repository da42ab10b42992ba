import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { press } from '@dev/testing/driveApp';
import { openMemo, PILLS, SOUP } from '@dev/testing/memos';
import { openShareScreen } from '@dev/testing/sharing';

test('Send audio file hands over an m4a named after the memo', async () => {
  const { phone } = await openShareScreen();

  await press('Send audio file');

  const [file] = phone.sentFiles;
  expect(file).toMatchObject({ name: 'One pill.m4a', mimeType: 'audio/mp4' });
  expect(strFromU8(file.bytes)).toBe('One pill');
});

test('an upload under way is shown and announced', async () => {
  const { server, phone } = await openShareScreen();
  server.hangNext('POST /shares');

  await press(/^Share online/);

  expect(
    screen.getByRole('progressbar', { name: 'Uploading…' }),
  ).toBeOnTheScreen();
  expect(phone.output).toContain('Announced: Uploading…');
});

test('a memo with a use-by date says that an online share lacks it', async () => {
  await openMemo({ ...SOUP, useBy: '2027-03-01' });

  await press('Share');

  expect(screen.getByText(/do not hear the use-by date/)).toBeOnTheScreen();
});

test('a typed memo is sent as text', async () => {
  const phone = await openMemo({
    ...PILLS,
    audioPath: null,
    text: 'One a day',
  });
  await press('Share');

  await press(/^Send text/);

  expect(phone.output.at(-1)).toBe('Sent: One a day');
});
