import { screen } from '@testing-library/react-native';

import { act, press } from '@dev/testing/driveApp';
import {
  goHome,
  heard,
  lastAnnouncement,
  recordTake,
  scan,
} from '@dev/testing/journeys';
import { openAppWith, openMemo, PILLS, tagOf } from '@dev/testing/memos';

describe('the player', () => {
  /** On the screen of a memo that lasts a minute, 25 seconds into it. */
  async function playLongMemo() {
    const phone = await openMemo(PILLS);
    await press('Replace recording');
    await recordTake(phone, 'The whole leaflet', 60_000);
    await press('Save');
    await press('Play');
    await act(() => phone.playFor(25_000));
    return phone;
  }

  /** React hands a component new props whenever its parent renders. */
  function renderedProps() {
    return screen.UNSAFE_root.findAll(() => true).map(node => node.props);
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

  test('a playback tick draws only the progress bar again', async () => {
    const phone = await playLongMemo();
    const before = new Set(renderedProps());

    await act(() => phone.playFor(5000));

    const bar = screen.getByRole('progressbar');
    const redrawn = screen.UNSAFE_root.findAll(
      node => !before.has(node.props),
      { deep: false },
    );
    expect(bar).toHaveAccessibilityValue({ now: 50 });
    expect(redrawn.map(node => node.type.name)).toEqual(['ProgressBar']);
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
