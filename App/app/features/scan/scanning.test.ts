import { fireEvent, screen } from '@testing-library/react-native';

import {
  blankTag,
  linkTag,
  lockedTag,
  tooSmallTag,
  unformattedTag,
  unsupportedTag,
} from '@dev/standIns/tags';
import {
  act,
  button,
  heading,
  hold,
  openTab,
  press,
} from '@dev/testing/driveApp';
import { heard, lastAnnouncement, openApp, scan } from '@dev/testing/journeys';
import { memoRows, openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';

describe('a memo’s tag', () => {
  test('it plays its own memo and shows it', async () => {
    const phone = await openAppWith([PILLS, SOUP]);

    await scan(phone, tagOf(PILLS));

    expect(heard(phone)).toEqual(['Played: Pills']);
    expect(heading('Pills')).toBeOnTheScreen();
  });

  test('its UID alone plays nothing', async () => {
    const phone = await openAppWith([PILLS]);

    await scan(phone, { ...blankTag(), uid: PILLS.tagUid });

    expect(heard(phone)).toEqual([]);
    expect(heading('New memo')).toBeOnTheScreen();
  });

  test('with auto-play off, its title is announced instead', async () => {
    const phone = await openAppWith([PILLS]);
    await openTab('Settings');
    await press('Auto-play on scan', 'switch');
    await openTab('My tags');

    await scan(phone, tagOf(PILLS));

    expect(heard(phone)).toEqual([]);
    expect(lastAnnouncement(phone)).toBe('Pills');
  });
});

describe('a tag with nothing to play', () => {
  test('an unformatted tag opens Record on a phone that can format it', async () => {
    const phone = await openApp({ reading: 'always' });

    await scan(phone, unformattedTag());

    expect(lastAnnouncement(phone)).toBe('Blank tag. Record a memo for it.');
  });

  test.each([
    [
      'an unsupported tag',
      unsupportedTag(),
      /^This tag can't be used\..* Tapeko can’t write/,
    ],
    ['a small tag', tooSmallTag(), /^This tag is too small/],
    [
      'a locked tag',
      lockedTag(linkTag('tel:112')),
      /is locked.*holds: a phone number/,
    ],
  ])('%s says why it cannot take a memo', async (_name, tag, words) => {
    const phone = await openApp();

    await scan(phone, tag);

    expect(lastAnnouncement(phone)).toMatch(words);
    expect(button(/Record/)).toBeNull();
  });
});

describe('a scan that finds no tag', () => {
  test('a failed read is shown and announced', async () => {
    const phone = await openApp();
    await press('Scan tag');

    await act(() => phone.failScan('readFailed'));

    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    expect(lastAnnouncement(phone)).toMatch(/could not be read/);
  });

  test('it gives the advice on metal', async () => {
    const phone = await openApp();
    await press('Scan tag');

    await act(() => phone.failScan('timeout'));

    expect(screen.getByText(/^No tag found.*metal/)).toBeOnTheScreen();
  });

  test('its message goes once a tag is found', async () => {
    const phone = await openAppWith([PILLS]);
    await press('Scan tag');
    await act(() => phone.failScan('timeout'));

    await hold(phone, tagOf(PILLS));
    await press('Back to My tags');

    expect(screen.queryByText(/^No tag found/)).toBeNull();
  });

  test('a cancelled scan returns to Home without complaint', async () => {
    const phone = await openApp();
    await press('Scan tag');

    await act(() => phone.failScan('cancelled'));

    expect(button('Scan tag')).toBeOnTheScreen();
    expect(phone.cues).toEqual([]);
  });

  test('it stops what was playing all the same', async () => {
    const phone = await openAppWith([PILLS]);
    await act(() => fireEvent(memoRows()[0], 'accessibilityAction'));

    await press('Scan tag');

    expect(heard(phone)).toEqual(['Played: Pills']);
    expect(phone.playback()).toBeNull();
  });
});

describe('without NFC', () => {
  test('a phone that has none explains it, with no Scan button', async () => {
    const phone = await openApp({ nfc: 'absent' });

    expect(lastAnnouncement(phone)).toMatch(/^This phone has no NFC/);
    expect(button(/Scan tag|Turn on NFC|Label several/)).toBeNull();
  });

  test('a phone that has it off leads to the NFC settings', async () => {
    const phone = await openApp({ nfc: 'off' });

    await press('Turn on NFC');

    expect(phone.output).toContain('Opened: NFC settings');
  });

  test('turning it on again clears the message of the scan it cut short', async () => {
    const phone = await openApp();
    await press('Scan tag');
    await act(() => phone.set({ nfc: 'off' }));

    await act(() => phone.set({ nfc: 'on' }));

    expect(button('Scan tag')).toBeOnTheScreen();
    expect(screen.queryByText(/NFC is off/)).toBeNull();
  });
});
