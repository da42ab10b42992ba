import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { blankTag } from '@dev/standIns/tags';
import { hold, press, type } from '@dev/testing/driveApp';
import { openApp, scan } from '@dev/testing/journeys';
import { openMemo, SOUP } from '@dev/testing/memos';
import {
  openOtherPhone,
  openShareScreen,
  shareMemo,
} from '@dev/testing/sharing';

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

test('an ended share’s link can be taken off the tag', async () => {
  const { server, phone, tag } = await shareMemo();
  await press('Stop sharing');

  await press(/^Take the old link off the tag/);
  await hold(phone, tag);
  await scan(await openOtherPhone(phone, { server }), tag);

  expect(screen.getByText(/belongs to another phone/)).toBeOnTheScreen();
});

test('a typed memo offers only to be sent nearby', async () => {
  const phone = await openApp();
  const tag = blankTag();
  await scan(phone, tag);
  await press('Type instead');
  await type('Memo text', 'One pill');
  await press('Save');
  await hold(phone, tag);

  await press('Share');

  expect(screen.getByText('Send to a nearby phone')).toBeOnTheScreen();
  expect(screen.queryByText('Share online')).toBeNull();
  expect(screen.queryByText('Send audio file')).toBeNull();
});

test('a memo with a use-by date says that an online share lacks it', async () => {
  await openMemo({ ...SOUP, useBy: '2027-03-01' });

  await press('Share');

  expect(screen.getByText(/do not hear the use-by date/)).toBeOnTheScreen();
});
