import '@dev/libraryDoubles/fs';

import Share from 'react-native-share';

import { onlyOn } from '@dev/libraryDoubles/platform';

import shareSheet from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const link = 'https://tapeko.example/s/abc';

beforeEach(() => {
  Share.open.mockReset().mockResolvedValue({ success: true });
});

test('a file is sent by its encoded address, with its type', async () => {
  await shareSheet.sendFile('/cache/Box #2 50%.m4a', 'audio/mp4');

  expect(Share.open.mock.lastCall).toMatchObject([
    { url: 'file:///cache/Box%20%232%2050%25.m4a', type: 'audio/mp4' },
  ]);
});

test('a file outside the cache is refused instead of being sent empty', async () => {
  await expect(
    shareSheet.sendFile('/documents/memo.m4a', 'audio/mp4'),
  ).rejects.toThrow('cache');
});

test('a link handed to another app resolves true', async () => {
  expect(await shareSheet.sendText(link)).toBe(true);
});

test('text is sent as a message, so that it is never opened as a file', async () => {
  await shareSheet.sendText('file:///documents/memo.m4a');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'file:///documents/memo.m4a',
    failOnCancel: false,
  });
});

test('dismissing the sheet is no error', async () => {
  await shareSheet.sendText(link);

  expect(Share.open.mock.lastCall).toMatchObject([{ failOnCancel: false }]);
});

onlyOn('ios', () => {
  test('a dismissed sheet resolves false', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await shareSheet.sendText(link)).toBe(false);
  });
});

onlyOn('android', () => {
  test('a share to an app that gives no result resolves true', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await shareSheet.sendText(link)).toBe(true);
  });
});
