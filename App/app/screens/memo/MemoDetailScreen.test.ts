import { screen } from '@testing-library/react-native';

import { NO_CONTENT } from '@tapeko/data/memos/memo';

import { act, press } from '@dev/testing/driveApp';
import {
  goHome,
  heard,
  lastAnnouncement,
  recordTake,
  scan,
} from '@dev/testing/journeys';
import { openAppWith, openMemo, PILLS, SOUP, tagOf } from '@dev/testing/memos';

describe('the player', () => {
  /** On the screen of a memo that lasts a minute, 25 seconds into it. */
  async function playLongMemo() {
    const phone = await openMemo(PILLS);
    await press(/^Replace recording/);
    await recordTake(phone, 'The whole leaflet', 60_000);
    await press('Save');
    await press('Play');
    await act(() => phone.playFor(25_000));
    return phone;
  }

  test('Pause holds the position', async () => {
    const phone = await playLongMemo();

    await press('Pause');

    expect(phone.playback()).toMatchObject({
      paused: true,
      positionMs: 25_000,
    });
  });

  test('Play goes on from the pause', async () => {
    const phone = await playLongMemo();
    await press('Pause');

    await press('Play');

    expect(phone.playback()).toMatchObject({
      paused: false,
      positionMs: 25_000,
    });
  });

  test('each rewind goes back ten seconds', async () => {
    const phone = await playLongMemo();

    await press('Back 10 seconds');
    await press('Back 10 seconds');

    expect(phone.playback().positionMs).toBe(5000);
  });

  test('rewinding at the start of a second hearing skips nothing', async () => {
    const phone = await playLongMemo();
    await act(phone.finishPlaying);
    await press('Play');

    await press('Back 10 seconds');

    expect(phone.playback().positionMs).toBe(0);
  });

  test('rewinding after the end plays the memo again', async () => {
    const phone = await playLongMemo();
    await act(phone.finishPlaying);

    await press('Back 10 seconds');

    expect(phone.playback().words).toBe('The whole leaflet');
  });

  test('the speed steps through 1.25 to 0.75', async () => {
    const phone = await openMemo(PILLS);
    await press('Play');

    await press('Speed 1×');
    await press('Speed 1.25×');

    expect(phone.playback().speed).toBe(0.75);
  });

  test('the bar and the time follow the playback', async () => {
    const phone = await playLongMemo();

    await act(() => phone.playFor(5000));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 50,
    });
    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  test('a screen reader hears the length in words', async () => {
    await openMemo(PILLS);

    expect(screen.getByLabelText('10 seconds long')).toBeOnTheScreen();
  });

  test('leaving the screen stops the memo', async () => {
    const phone = await openMemo(PILLS);
    await press('Play');

    await goHome();

    expect(phone.playback()).toBeNull();
  });

  test('a recording whose file is gone says so', async () => {
    const phone = await openAppWith([PILLS]);
    const { files } = phone.services;
    await files.remove(`${files.documentsFolder}/audio/${PILLS.audioPath}`);

    await scan(phone, tagOf(PILLS));

    expect(lastAnnouncement(phone)).toBe('This recording can’t be played.');
  });
});

test('a typed memo is shown and spoken on a scan', async () => {
  const typed = {
    ...PILLS,
    audioPath: null,
    durationMs: 0,
    text: 'One at night',
  };
  const phone = await openAppWith([typed]);

  await scan(phone, tagOf(typed));

  expect(screen.getByText('One at night')).toBeOnTheScreen();
  expect(heard(phone)).toEqual(['Spoke [en]: One at night']);
});

test('a typed memo is spoken a paragraph at a time', async () => {
  const phone = await openMemo({
    ...PILLS,
    ...NO_CONTENT,
    text: 'One at night.\nTake with water.',
  });
  await press('Play');

  await act(phone.finishSpeaking);

  expect(heard(phone)).toEqual([
    'Spoke [en]: One at night.',
    'Spoke [en]: Take with water.',
  ]);
});

test.each([
  ['typed in German', 'Linsensuppe', 'de', 'de'],
  ['typed in Japanese while the app was English', 'カレーです', 'en', 'ja'],
  ['in Japanese whose language was never stored', 'カレーです', null, 'ja'],
])(
  'a memo %s gets a voice that can read it',
  async (_kind, text, textLang, voice) => {
    const phone = await openMemo({ ...SOUP, ...NO_CONTENT, text, textLang });

    await press('Play');

    expect(heard(phone)).toEqual([`Spoke [${voice}]: ${text}`]);
  },
);

test('a near date is warned of once on the screen', async () => {
  await openMemo({ ...SOUP, useBy: '2027-01-10' });

  expect(screen.getAllByText(/3 days/)).toHaveLength(1);
});

test('the date badge is current when the app comes back days later', async () => {
  const phone = await openMemo({ ...SOUP, useBy: '2027-01-16' });
  await act(() => phone.setAppState('background'));
  jest.setSystemTime(new Date(2027, 0, 17));

  await act(() => phone.setAppState('active'));

  expect(screen.getByText('Past its use-by date')).toBeOnTheScreen();
});

test('a memo that the family has changed says so once, also after Play', async () => {
  const phone = await openMemo({ ...PILLS, isOutdated: true });

  await press('Play');

  expect(screen.getAllByText(/changed on another phone/)).toHaveLength(1);
  expect(heard(phone)).toEqual([]);
});
